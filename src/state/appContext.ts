import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { LibraryEntry } from '../domain/library/libraryEntry';
import type { Services } from '../services/services';
import { createDatabase, type Database } from '../services/storage/database';
import { type BridgeStores, createBridgeStores } from './bridge/bridgeStores';
import { type CalculatorStore, createCalculatorStore } from './calculators/calculatorStore';
import { createPatientDataStore, type PatientDataStore } from './run/patientDataStore';
import { createRunStore, type RunStore } from './run/runStore';
import { createScanStore, type ScanStore } from './scanner/scanStore';

/** The objects that live as long as the app process. */
export interface AppContextValue {
  services: Services;
  database: Database;
  /** Caches stored data only. Patient data never enters it. */
  queryClient: QueryClient;
  runStore: RunStore;
  calculatorStore: CalculatorStore;
  scanStore: ScanStore;
  /** The entries that are checked for insertion into the run. */
  librarySelectionStore: PatientDataStore<LibraryEntry[]>;
  bridgeStores: BridgeStores;
}

export function createAppContextValue(services: Services): AppContextValue {
  const runStore = createRunStore(services);
  return {
    services,
    database: createDatabase(services.openSqlConnection),
    queryClient: new QueryClient({
      // The data is local and changes only through this app's mutations.
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, staleTime: Infinity },
        mutations: { networkMode: 'always' },
      },
    }),
    runStore,
    calculatorStore: createCalculatorStore({ services, runStore }),
    scanStore: createScanStore({ services, runStore }),
    librarySelectionStore: createPatientDataStore<LibraryEntry[]>({ services, runStore }, []),
    bridgeStores: createBridgeStores({ services, runStore }),
  };
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('useAppContext was called outside AppProviders');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}
