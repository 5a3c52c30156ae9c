import type { BridgeFailure } from '../bridge/bridgeFailure';
import type { BridgeIdentity } from '../bridge/pairing';
import type { SendContent, SendJob } from './sendJob';
import { getDeliveredOffset, type SendOutcome } from './sendOutcome';
import type { TypingPosition } from './typingProgress';

export type SendRequest = { content: SendContent; delayMs: number } & (
  | { kind: 'whole' }
  /** `confirmedOffset` is where the user saw the text on the target end. */
  | { kind: 'rest'; confirmedOffset?: number }
);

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

export function isSendActive({ progress, preflight }: SendState): boolean {
  return progress.phase === 'typing' || preflight.kind === 'connecting';
}

/** With nothing on the target, there is nothing to continue or to delete. */
export function getProgressAfter(outcome: SendOutcome): SendProgress {
  return outcome.phase === 'interrupted' && outcome.maxOffset === 0 ? { phase: 'ready' } : outcome;
}

/** `reportedOffset` is the last offset that the bridge reported while it typed. */
export function getStateAfterTyping(outcome: SendOutcome, reportedOffset: number): SendState {
  const progress = getProgressAfter(outcome);
  if (progress.phase === 'interrupted' && progress.awaitsBridge) {
    const minOffset = Math.max(progress.minOffset, getDeliveredOffset(progress.job, reportedOffset));
    return { progress: { ...progress, minOffset }, preflight: { kind: 'none' } };
  }
  const hasTypedNothing = outcome.phase === 'interrupted' && progress.phase === 'ready';
  return {
    progress,
    preflight: hasTypedNothing ? { kind: 'failed', failure: outcome.cause } : { kind: 'none' },
  };
}
