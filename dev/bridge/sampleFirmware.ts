import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { signFirmware } from '../../bridge/firmware/firmwareSignature';

const WORKING_SOURCE = 'exports.startBridge = async () => {};';
const CRASHING_SOURCE = 'throw new Error("The sample firmware crashes at start");';

export interface SampleFirmwareOptions {
  version?: string;
  crashesAtStart?: boolean;
  hasForeignSignature?: boolean;
}

/** The payload only starts or crashes, since the dev bridge keeps its own server across an update. */
export function createSampleFirmware(
  privateKey: KeyObject,
  { version = '1.3.0', crashesAtStart = false, hasForeignSignature = false }: SampleFirmwareOptions = {},
): Uint8Array {
  const payload = Buffer.from(crashesAtStart ? CRASHING_SOURCE : WORKING_SOURCE);
  const signingKey = hasForeignSignature ? generateKeyPairSync('ed25519').privateKey : privateKey;
  return new Uint8Array(signFirmware(version, payload, signingKey));
}
