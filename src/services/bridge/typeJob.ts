import type { BridgeStatus } from '../../../protocol/bridgeApi';
import {
  calculateTypingMs,
  type Chunk,
  createTypeRequest,
  findReportedOffset,
  getChunkAt,
  type SendJob,
  tracksJobs,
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
      return failure;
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

/** Stops the job on the bridge that `status` came from, and asks it for the exact offset. */
export async function resolveInterruption(
  client: BridgeClient,
  interruption: Interruption,
  status: BridgeStatus,
): Promise<SendOutcome> {
  const { job, minOffset } = interruption;
  const isSameBoot = tracksJobs(job) && status.bootId === job.bootId;
  if (!isSameBoot && findReportedOffset(job, status) === undefined) {
    return { ...interruption, awaitsBridge: false };
  }
  const result = await cancelJob(client, job);
  if (result.kind === 'timeout' || result.kind === 'connectionLost') {
    return interruption;
  }
  if (result.kind !== 'response' || !result.body.ok) {
    return { ...interruption, awaitsBridge: false };
  }
  const offset = findReportedOffset(job, { ...status, job: result.body.job }) ?? minOffset;
  return createOutcomeAt(job, status.usbConnected === false ? 'usbDisconnected' : interruption.cause, offset);
}
