/** Why the bridge did not type, or stopped typing. */
export type BridgeFailure =
  | 'unreachable'
  | 'timeout'
  | 'connectionLost'
  | 'restarted'
  | 'busy'
  | 'usbDisconnected'
  | 'capsLockOn'
  | 'stopped'
  | 'suspended'
  | 'rejected';

/** Maps the `error` of a failed `POST /type`. */
export function classifyTypeError(error: string): BridgeFailure {
  switch (error) {
    case 'busy':
    case 'superseded':
      return 'busy';
    case 'cancelled':
      return 'stopped';
    case 'unknownJob':
      return 'restarted';
    case 'usbDisconnected':
    case 'capsLockOn':
      return error;
    default:
      return 'rejected';
  }
}
