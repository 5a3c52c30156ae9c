import type { TypeResponse } from '../../../protocol/bridgeApi';
import { type BridgeFailure, classifyTypeError } from '../bridge/bridgeFailure';
import type { Chunk, SendJob } from './sendJob';

/** The text before `minOffset` is on the target. The passage from there to `maxOffset` may be. */
export interface Interruption {
  phase: 'interrupted';
  job: SendJob;
  cause: BridgeFailure;
  minOffset: number;
  maxOffset: number;
  /** Whether the bridge has yet to be asked for the exact offset. */
  awaitsBridge: boolean;
}

export type SendOutcome = { phase: 'done'; job: SendJob } | Interruption;

export function isUncertain({ minOffset, maxOffset }: Interruption): boolean {
  return minOffset < maxOffset;
}

/** Returns the outcome of a job that the bridge has typed up to `offset`. */
export function createOutcomeAt(job: SendJob, cause: BridgeFailure, offset: number): SendOutcome {
  const minOffset = cause === 'usbDisconnected' ? getDeliveredOffset(job, offset) : offset;
  return minOffset >= job.text.length
    ? { phase: 'done', job }
    : { phase: 'interrupted', job, cause, minOffset, maxOffset: offset, awaitsBridge: false };
}

/** The bridge counts a keystroke once it is queued, so unplugging can lose the last one before `offset`. */
export function getDeliveredOffset({ text }: SendJob, offset: number): number {
  return Math.max(0, text[offset - 1] === '\r' ? offset - 2 : offset - 1);
}

/** Returns the outcome of a job of whose `chunk` any part may have been typed. */
export function createUncertainOutcome(job: SendJob, cause: BridgeFailure, chunk: Chunk): Interruption {
  const { startOffset: minOffset, endOffset: maxOffset } = chunk;
  return { phase: 'interrupted', job, cause, minOffset, maxOffset, awaitsBridge: true };
}

/** Returns the outcome that `response` ends the job with, or undefined if `chunk` was typed in full. */
export function findChunkFailure(
  job: SendJob,
  chunk: Chunk,
  response: TypeResponse,
): SendOutcome | undefined {
  if (response.ok) {
    // Another maker's bridge may not count CR, which types nothing.
    const keystrokeCount = job.text.slice(chunk.startOffset, chunk.endOffset).replaceAll('\r', '').length;
    return response.typed >= keystrokeCount
      ? undefined
      : createOutcomeAt(job, 'rejected', chunk.startOffset + response.typed);
  }
  const cause = classifyTypeError(response.error);
  const typedCount = response.typed ?? (cause === 'busy' ? 0 : undefined);
  // A restarted bridge has lost its count, and Android may have delivered this request once before.
  return typedCount === undefined || cause === 'restarted'
    ? createUncertainOutcome(job, cause, chunk)
    : createOutcomeAt(job, cause, chunk.startOffset + typedCount);
}
