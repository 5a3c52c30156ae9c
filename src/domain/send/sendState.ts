import type { BridgeStatus } from '../../../protocol/bridgeApi';
import type { BridgeFailure } from '../bridge/bridgeFailure';
import type { BridgeIdentity } from '../bridge/pairing';
import { calculateTypingMs, type Chunk, findReportedOffset, type SendContent, type SendJob } from './sendJob';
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

export function createTypingState(job: SendJob, chunk: Chunk, delayMs: number, nowMs: number): SendState {
  const position = {
    offset: chunk.startOffset,
    measuredAtMs: nowMs,
    limitOffset: chunk.endOffset,
    msPerCharacter: calculateTypingMs(job, delayMs) / job.text.length,
  };
  return { progress: { phase: 'typing', job, position, isStopping: false }, preflight: { kind: 'none' } };
}

/** Moves the position to the offset in `status`, unless that is outdated. */
export function advanceTyping(typing: Typing, status: BridgeStatus, nowMs: number): Typing {
  const offset = findReportedOffset(typing.job, status);
  return offset === undefined || offset < typing.position.offset
    ? typing
    : { ...typing, position: { ...typing.position, offset, measuredAtMs: nowMs } };
}

/** With nothing on the target, there is nothing to continue or to delete. */
export function getProgressAfter(outcome: SendOutcome): SendProgress {
  return outcome.phase === 'interrupted' && outcome.maxOffset === 0 ? { phase: 'ready' } : outcome;
}

export function getStateAfterTyping(outcome: SendOutcome, lastProgress: SendProgress): SendState {
  const progress = getProgressAfter(outcome);
  if (outcome.phase === 'interrupted' && progress.phase === 'ready') {
    return { progress, preflight: { kind: 'failed', failure: outcome.cause } };
  }
  if (progress.phase === 'interrupted' && progress.awaitsBridge && lastProgress.phase === 'typing') {
    // What the bridge reported while it typed shortens the uncertain passage.
    const deliveredOffset = getDeliveredOffset(progress.job, lastProgress.position.offset);
    const minOffset = Math.max(progress.minOffset, deliveredOffset);
    return { progress: { ...progress, minOffset }, preflight: { kind: 'none' } };
  }
  return { progress, preflight: { kind: 'none' } };
}
