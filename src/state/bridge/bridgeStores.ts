import type { Substitutes } from '../../domain/send/typeableText';
import { type BridgeClient, createBridgeClient } from '../../services/bridge/bridgeClient';
import { createPatientDataStore, type PatientDataStore } from '../run/patientDataStore';
import type { StoreDependencies } from '../storeDependencies';
import { type ConnectionStore, createConnectionStore } from './connectionStore';
import { createFirmwareStore, type FirmwareStore } from './firmwareStore';
import { createSendStore, type SendStore } from './sendStore';

/** These outlive the screens, so that a send or an update continues when the user navigates away. */
export interface BridgeStores {
  client: BridgeClient;
  connectionStore: ConnectionStore;
  sendStore: SendStore;
  substituteStore: PatientDataStore<Substitutes>;
  firmwareStore: FirmwareStore;
}

export function createBridgeStores(dependencies: StoreDependencies): BridgeStores {
  const { services } = dependencies;
  const client = createBridgeClient(services);
  const connectionStore = createConnectionStore(services, client);
  return {
    client,
    connectionStore,
    sendStore: createSendStore(dependencies, client, connectionStore),
    substituteStore: createPatientDataStore<Substitutes>(dependencies, {}),
    firmwareStore: createFirmwareStore(services, client, connectionStore),
  };
}
