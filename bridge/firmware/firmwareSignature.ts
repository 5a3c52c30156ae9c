import { createHash, type KeyObject, sign, verify } from 'node:crypto';
import type { BridgeErrorCode } from '../../protocol/bridgeApi';
import {
  encodeFirmwareHeader,
  type Firmware,
  matchesFirmwareDigest,
  parseFirmwareFile,
} from '../../protocol/firmware';

export type VerificationResult = { ok: true; firmware: Firmware } | { ok: false; error: BridgeErrorCode };

function calculateSha256(bytes: Uint8Array): Uint8Array {
  return createHash('sha256').update(bytes).digest();
}

export function signFirmware(version: string, payload: Uint8Array, privateKey: KeyObject): Buffer {
  if (privateKey.asymmetricKeyType !== 'ed25519') {
    throw new TypeError(`privateKey must be an Ed25519 key, got ${privateKey.asymmetricKeyType}`);
  }
  const header = encodeFirmwareHeader(version, payload.length, calculateSha256(payload));
  return Buffer.concat([header, sign(null, header, privateKey), payload]);
}

export function verifyFirmwareFile(file: Uint8Array, publicKey: KeyObject): VerificationResult {
  const result = parseFirmwareFile(file);
  if (!result.ok) {
    return result;
  }
  const { firmware } = result;
  if (!verify(null, firmware.header, publicKey, firmware.signature)) {
    return { ok: false, error: 'invalidSignature' };
  }
  if (!matchesFirmwareDigest(firmware, calculateSha256(firmware.payload))) {
    return { ok: false, error: 'digestMismatch' };
  }
  return result;
}
