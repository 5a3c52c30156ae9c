import type { TypeResponse } from '../../../protocol/bridgeApi';
import { type BridgeFailure, classifyTypeError } from '../bridge/bridgeFailure';
import { removeCarriageReturns } from './excerpts';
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

/** Returns the outcome of a chunk that the bridge reported as a success with too low a count. */
function createShortCountOutcome(job: SendJob, chunk: Chunk, typedCount: number): SendOutcome {
  const offset = chunk.startOffset + typedCount;
  // A bridge that wrongly leaves CR out of its count gives this count for a complete chunk too.
  const countWithoutCr = removeCarriageReturns(job.text.slice(chunk.startOffset, chunk.endOffset)).length;
  return typedCount === countWithoutCr
    ? createUncertainOutcome(job, 'rejected', { ...chunk, startOffset: offset })
    : createOutcomeAt(job, 'rejected', offset);
}

/** Returns the outcome that `response` ends the job with, or undefined if `chunk` was typed in full. */
export function findChunkFailure(
  job: SendJob,
  chunk: Chunk,
  response: TypeResponse,
): SendOutcome | undefined {
  const chunkLength = chunk.endOffset - chunk.startOffset;
  if (response.ok) {
    return response.typed < chunkLength ? createShortCountOutcome(job, chunk, response.typed) : undefined;
  }
  const cause = classifyTypeError(response.error);
  const typedCount = response.typed ?? (cause === 'busy' ? 0 : undefined);
  // A restarted bridge has lost its count, and Android may have delivered this request once before.
  return typedCount === undefined || typedCount > chunkLength || cause === 'restarted'
    ? createUncertainOutcome(job, cause, chunk)
    : createOutcomeAt(job, cause, chunk.startOffset + typedCount);
}
