const BRIDGE_ERRORS = [
  'tooLarge',
  'invalidHeader',
  'unsupportedFormat',
  'lengthMismatch',
  'digestMismatch',
  'invalidSignature',
  'busy',
] as const;

export type FirmwareFailure =
  | (typeof BRIDGE_ERRORS)[number]
  | 'unreadableFile'
  | 'unreachable'
  | 'bridgeChanged'
  | 'uploadInterrupted'
  | 'rejected'
  | 'rolledBack'
  | 'restartTimeout';

/** Maps the `error` of a failed `POST /firmware`. */
export function classifyFirmwareError(error: string): FirmwareFailure {
  return BRIDGE_ERRORS.find((knownError) => knownError === error) ?? 'rejected';
}
