/** A firmware file is a header, an Ed25519 signature over that header, and the payload. See docs/bridge.md. */

export const MAX_FIRMWARE_FILE_BYTES = 16 * 1024 * 1024;

/** "EIBF" in ASCII. */
const MAGIC_NUMBER = 0x45494246;
const FORMAT_VERSION = 1;

/** Byte offset of each field. Integers are unsigned and big-endian. */
const OFFSETS = {
  magicNumber: 0,
  formatVersion: 4,
  /** Major, minor and patch, 16 bits each. */
  versionParts: [6, 8, 10],
  payloadLength: 12,
  payloadSha256: 16,
  signature: 48,
  payload: 112,
} as const;

export interface Firmware {
  /** Such as `1.2.0`. */
  version: string;
  /** The signed bytes. */
  header: Uint8Array;
  signature: Uint8Array;
  payload: Uint8Array;
  /** The digest that the header states. */
  payloadSha256: Uint8Array;
}

export type FirmwareFileError = 'tooLarge' | 'invalidHeader' | 'unsupportedFormat' | 'lengthMismatch';

export type FirmwareParseResult = { ok: true; firmware: Firmware } | { ok: false; error: FirmwareFileError };

/** Checks the structure only. The caller checks the digest with `matchesFirmwareDigest`. */
export function parseFirmwareFile(file: Uint8Array): FirmwareParseResult {
  if (file.length > MAX_FIRMWARE_FILE_BYTES) {
    return { ok: false, error: 'tooLarge' };
  }
  const view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  if (file.length < OFFSETS.payload || view.getUint32(OFFSETS.magicNumber) !== MAGIC_NUMBER) {
    return { ok: false, error: 'invalidHeader' };
  }
  if (view.getUint16(OFFSETS.formatVersion) !== FORMAT_VERSION) {
    return { ok: false, error: 'unsupportedFormat' };
  }
  if (view.getUint32(OFFSETS.payloadLength) !== file.length - OFFSETS.payload) {
    return { ok: false, error: 'lengthMismatch' };
  }
  return {
    ok: true,
    firmware: {
      version: OFFSETS.versionParts.map((offset) => view.getUint16(offset)).join('.'),
      header: file.subarray(0, OFFSETS.signature),
      signature: file.subarray(OFFSETS.signature, OFFSETS.payload),
      payload: file.subarray(OFFSETS.payload),
      payloadSha256: file.subarray(OFFSETS.payloadSha256, OFFSETS.signature),
    },
  };
}

/** `calculatedSha256` is the SHA-256 of `firmware.payload`. */
export function matchesFirmwareDigest(firmware: Firmware, calculatedSha256: Uint8Array): boolean {
  return firmware.payloadSha256.every((byte, index) => byte === calculatedSha256[index]);
}

export function encodeFirmwareHeader(
  version: string,
  payloadLength: number,
  payloadSha256: Uint8Array,
): Uint8Array {
  const versionParts = Uint16Array.from(version.split('.'), Number);
  if (versionParts.length !== OFFSETS.versionParts.length || versionParts.join('.') !== version) {
    throw new RangeError(`version must be major.minor.patch with parts from 0 to 65535, got "${version}"`);
  }
  const header = new Uint8Array(OFFSETS.signature);
  const view = new DataView(header.buffer);
  view.setUint32(OFFSETS.magicNumber, MAGIC_NUMBER);
  view.setUint16(OFFSETS.formatVersion, FORMAT_VERSION);
  OFFSETS.versionParts.forEach((offset, index) => view.setUint16(offset, versionParts[index] ?? 0));
  view.setUint32(OFFSETS.payloadLength, payloadLength);
  header.set(payloadSha256, OFFSETS.payloadSha256);
  return header;
}
