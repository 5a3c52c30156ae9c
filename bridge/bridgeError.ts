import type { BridgeErrorCode } from '../protocol/bridgeApi';

/** A failure that the client is told about by its code. It never holds request text. */
export class BridgeError extends Error {
  constructor(readonly code: BridgeErrorCode) {
    super(code);
  }
}
