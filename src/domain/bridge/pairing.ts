import { type } from 'arktype';
import type { BridgeStatus } from '../../../protocol/bridgeApi';

/** The limits of IEEE 802.11 for a network name and a WPA passphrase. */
export const ssidSchema = type('string > 0').narrow((ssid) => new TextEncoder().encode(ssid).length <= 32);
export const passwordSchema = type(/^[ -~]{8,63}$/);

export const credentialsSchema = type({ ssid: ssidSchema, password: passwordSchema });

/** `bridgeName` is absent for a bridge whose status has no name. */
export const pairingSchema = credentialsSchema.and({ 'bridgeName?': 'string' });

export type Pairing = typeof pairingSchema.infer;
export type BridgeIdentity = Pick<BridgeStatus, 'bridgeName'>;
type Credentials = typeof credentialsSchema.infer;

/** A bridge that reports a name has the name of its network. */
export function createPairing(credentials: Credentials, { bridgeName }: BridgeIdentity): Pairing {
  return bridgeName === undefined ? credentials : { ...credentials, bridgeName: credentials.ssid };
}

/** Without a pairing, the user chose the network in the system settings, and no bridge counts as another. */
export function isOtherBridge(bridge: BridgeIdentity, pairing: Pairing | null): boolean {
  return pairing !== null && bridge.bridgeName !== pairing.bridgeName;
}

const LABEL_PREFIX = 'WIFI:';
const LABEL_FIELD_PATTERN = /([^:;]+):((?:\\.|[^\\;])*)/g;

/** Parses the standard Wi-Fi QR payload, `WIFI:T:WPA;S:name;P:password;;`, in which a backslash escapes. */
export function parseWifiLabel(payload: string): Credentials | undefined {
  if (!payload.startsWith(LABEL_PREFIX)) {
    return undefined;
  }
  const fields = new Map(
    Array.from(payload.slice(LABEL_PREFIX.length).matchAll(LABEL_FIELD_PATTERN), ([, name, value]) => [
      name,
      value?.replace(/\\(.)/g, '$1'),
    ]),
  );
  const credentials = { ssid: fields.get('S'), password: fields.get('P') };
  return credentialsSchema.allows(credentials) ? credentials : undefined;
}
