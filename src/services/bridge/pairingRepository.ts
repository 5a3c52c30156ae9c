import { type Pairing, pairingSchema } from '../../domain/bridge/pairing';
import type { SecureStore } from '../device';

const PAIRING_KEY = 'bridgePairing';

export async function loadPairing(secureStore: SecureStore): Promise<Pairing | null> {
  const json = await secureStore.getValue(PAIRING_KEY);
  return json === undefined ? null : pairingSchema.assert(JSON.parse(json));
}

/** With null, deletes the stored pairing. */
export function savePairing(secureStore: SecureStore, pairing: Pairing | null): Promise<void> {
  return pairing
    ? secureStore.setValue(PAIRING_KEY, JSON.stringify(pairing))
    : secureStore.deleteValue(PAIRING_KEY);
}
