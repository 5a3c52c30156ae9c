import type { BridgeFailure } from '../bridge/bridgeFailure';
import type { BridgeIdentity } from '../bridge/pairing';
import type { SendContent, SendJob } from './sendJob';
import { getDeliveredOffset, type SendOutcome } from './sendOutcome';
import type { TypingPosition } from './typingProgress';

export type SendRequest =
  | { kind: 'whole'; content: SendContent; delayMs: number }
  /** `confirmedOffset` is where the user saw the text on the target end. */
  | { kind: 'rest'; confirmedOffset?: number; delayMs: number };

export interface Typing {
  phase: 'typing';
  job: SendJob;
  position: TypingPosition;
  isStopping: boolean;
}

/** What is on the target. */
export type SendProgress = { phase: 'ready' } | Typing | SendOutcome;

/** What stands between a tap on a send button and the first keystroke. */
export type SendPreflight =
  | { kind: 'none' }
  | { kind: 'connecting' }
  | { kind: 'failed'; failure: BridgeFailure }
  | { kind: 'otherBridge'; bridge: BridgeIdentity; request: SendRequest }
  | { kind: 'endingCheck'; bridge: BridgeIdentity };

export interface SendState {
  progress: SendProgress;
  preflight: SendPreflight;
}

export const INITIAL_SEND_STATE: SendState = { progress: { phase: 'ready' }, preflight: { kind: 'none' } };

/** `reportedOffset` is the last offset that the bridge reported while it typed. */
export function getStateAfter(outcome: SendOutcome, reportedOffset: number): SendState {
  const preflight: SendPreflight = { kind: 'none' };
  if (outcome.phase === 'done') {
    return { progress: outcome, preflight };
  }
  // With nothing on the target, there is nothing to continue or delete.
  if (outcome.maxOffset === 0) {
    return { progress: { phase: 'ready' }, preflight: { kind: 'failed', failure: outcome.cause } };
  }
  const deliveredOffset = outcome.awaitsBridge ? getDeliveredOffset(outcome.job, reportedOffset) : 0;
  const minOffset = Math.max(outcome.minOffset, deliveredOffset);
  return { progress: { ...outcome, minOffset }, preflight };
}
