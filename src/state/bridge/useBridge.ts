import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { BridgeStatus } from '../../../protocol/bridgeApi';
import type { Pairing } from '../../domain/bridge/pairing';
import { loadPairing, savePairing } from '../../services/bridge/pairingRepository';
import { useAppContext } from '../appContext';
import type { ConnectionState } from './connectionStore';

const PAIRING_QUERY_KEY = ['pairing'];

export function useConnection(): ConnectionState {
  return useStore(useAppContext().bridgeStores.connectionStore);
}

/** Returns undefined while no bridge answers. */
export function useBridgeStatus(): BridgeStatus | undefined {
  const { link } = useConnection();
  return link.kind === 'reachable' ? link.status : undefined;
}

export function usePairingQuery(): UseQueryResult<Pairing | null> {
  const { secureStore } = useAppContext().services;
  return useQuery({ queryKey: PAIRING_QUERY_KEY, queryFn: () => loadPairing(secureStore) });
}

export function useSavePairing(): UseMutationResult<void, Error, Pairing | null> {
  const { services, queryClient } = useAppContext();
  return useMutation({
    mutationFn: (pairing) => savePairing(services.secureStore, pairing),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PAIRING_QUERY_KEY }),
  });
}

/** Joins the paired Wi-Fi the first time that the calling screen finds the bridge unreachable. */
export function useAutomaticJoin(): void {
  const { connectionStore } = useAppContext().bridgeStores;
  const pairing = usePairingQuery().data;
  useEffect(() => {
    if (!pairing) {
      return;
    }
    const unsubscribe = connectionStore.subscribe(({ link, activity, actions }) => {
      if (link.kind === 'unreachable' && activity === 'idle') {
        unsubscribe();
        void actions.rejoinBridge(pairing);
      }
    });
    return unsubscribe;
  }, [connectionStore, pairing]);
}
