import type { BridgeStatus } from '../../../protocol/bridgeApi';
import {
  calculateTypingMs,
  type Chunk,
  createTypeRequest,
  findReportedOffset,
  getChunkAt,
  isSameBoot,
  type SendJob,
} from '../../domain/send/sendJob';
import {
  createOutcomeAt,
  createUncertainOutcome,
  findChunkFailure,
  type Interruption,
  type SendOutcome,
} from '../../domain/send/sendOutcome';
import type { Clock } from '../device';
import type { BridgeClient } from './bridgeClient';

/** A response that is handled this late was held while the system suspended the app. */
const SUSPENSION_THRESHOLD_MS = 30_000;

interface TypeJobOptions {
  client: BridgeClient;
  clock: Clock;
  delayMs: number;
  startOffset?: number;
  /** Whether the user has asked to stop. `cancelJob` stops the chunk in flight. */
  shouldStop?: () => boolean;
  onChunkStart?: (chunk: Chunk) => void;
}

/** Sends the job's chunks in order, and ends at the first one that fails. No chunk is sent twice. */
export function typeJob(job: SendJob, options: TypeJobOptions): Promise<SendOutcome> {
  const { client } = options;
  return client.runWhileBound(async () => {
    const outcome = await typeChunks(job, options);
    if (outcome.phase === 'done' || !outcome.awaitsBridge) {
      return outcome;
    }
    const status = await client.getStatus();
    return status ? resolveInterruption(client, outcome, status) : outcome;
  });
}

async function typeChunks(
  job: SendJob,
  { client, clock, delayMs, startOffset = 0, shouldStop, onChunkStart }: TypeJobOptions,
): Promise<SendOutcome> {
  let offset = startOffset;
  while (offset < job.text.length && !shouldStop?.()) {
    const chunk = getChunkAt(job, offset);
    const request = createTypeRequest(job, chunk, delayMs);
    const typingMs = calculateTypingMs({ text: request.text, target: job.target }, delayMs);
    const expectedEndMs = clock.getTimestamp().wallClockMs + typingMs;
    onChunkStart?.(chunk);

    const result = await client.typeChunk(request);
    if (result.kind !== 'response') {
      return createUncertainOutcome(job, result.kind === 'invalidResponse' ? 'rejected' : result.kind, chunk);
    }
    const failure = findChunkFailure(job, chunk, result.body);
    if (failure) {
      // Another maker's bridge may answer a cancelled chunk with any error, or with a short count.
      const isStopped = failure.phase === 'interrupted' && failure.cause === 'rejected' && shouldStop?.();
      return isStopped ? { ...failure, cause: 'stopped' } : failure;
    }
    offset = chunk.endOffset;
    // After a long pause the cursor on the target may be elsewhere.
    if (clock.getTimestamp().wallClockMs > expectedEndMs + SUSPENSION_THRESHOLD_MS) {
      return createOutcomeAt(job, 'suspended', offset);
    }
  }
  return createOutcomeAt(job, 'stopped', offset);
}

/** Stops the job's current attempt, including a chunk of it that is still on the network. */
export function cancelJob(client: BridgeClient, job: SendJob): ReturnType<BridgeClient['cancelJob']> {
  return client.cancelJob({ jobId: job.id, attempt: job.attempt });
}

/** Stops the job and returns the status after that, or undefined while the job may still be typing. */
async function stopJob(
  client: BridgeClient,
  job: SendJob,
  status: BridgeStatus,
): Promise<BridgeStatus | undefined> {
  const result = await cancelJob(client, job);
  if (result.kind === 'timeout' || result.kind === 'connectionLost') {
    return undefined;
  }
  if (result.kind === 'response' && result.body.ok && result.body.job) {
    return { ...status, job: result.body.job };
  }
  // `POST /cancel` and the count in its response are both optional.
  const laterStatus = await client.getStatus();
  const isStillTyping = laterStatus?.job?.id === job.id && laterStatus.state !== 'idle';
  return isStillTyping ? undefined : laterStatus;
}

/** Stops the job on the bridge that `status` came from, and asks it for the exact offset. */
export async function resolveInterruption(
  client: BridgeClient,
  interruption: Interruption,
  status: BridgeStatus,
): Promise<SendOutcome> {
  const { job, minOffset } = interruption;
  const canGiveOffset = isSameBoot(job, status) || findReportedOffset(job, status) !== undefined;
  const finalStatus = canGiveOffset ? await stopJob(client, job, status) : status;
  if (!finalStatus) {
    return interruption;
  }
  const wasUnplugged = finalStatus.usbConnected === false || finalStatus.job?.isLastCharacterUncertain;
  const cause = wasUnplugged ? 'usbDisconnected' : interruption.cause;
  const reportedOffset = findReportedOffset(job, finalStatus);
  if (reportedOffset !== undefined) {
    return createOutcomeAt(job, cause, reportedOffset);
  }
  const hasNeverStarted = isSameBoot(job, finalStatus) && minOffset === job.baseOffset;
  return hasNeverStarted
    ? createOutcomeAt(job, interruption.cause, minOffset)
    : { ...interruption, awaitsBridge: false };
}
