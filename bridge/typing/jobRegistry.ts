import type { JobProgress, TypeRequest } from '../../protocol/bridgeApi';
import { BridgeError } from '../bridgeError';

/** Far more jobs than can start while one request is delayed on the network. */
const MAX_JOB_COUNT = 256;

/** A chunk without `jobId` is a job of its own, with no `id`. */
export interface Job {
  readonly id: string | undefined;
  typedCharacterCount: number;
  isLastCharacterUncertain?: boolean;
}

function setAndEvictOldest<Value>(map: Map<string, Value>, jobId: string, value: Value): void {
  map.set(jobId, value);
  const [oldestJobId = jobId] = map.keys();
  if (map.size > MAX_JOB_COUNT) {
    map.delete(oldestJobId);
  }
}

/** Keeps the progress of recent jobs, but none of their text. */
export class JobRegistry {
  private readonly jobsById = new Map<string, Job>();
  private readonly cancelledAttemptsByJobId = new Map<string, number>();
  private latestJob: Job | undefined;

  /** Returns the job that a chunk continues or starts. Throws a BridgeError if the chunk is outdated. */
  admitChunk({ jobId, attempt, offset }: TypeRequest): Job {
    if (jobId === undefined) {
      this.latestJob = { id: undefined, typedCharacterCount: offset };
      return this.latestJob;
    }
    if (attempt !== undefined && attempt <= this.getCancelledAttempt(jobId)) {
      throw new BridgeError('cancelled');
    }
    if (this.latestJob?.id === jobId) {
      return this.latestJob;
    }
    if (this.jobsById.has(jobId)) {
      throw new BridgeError('superseded');
    }
    if (offset > 0) {
      throw new BridgeError('unknownJob');
    }
    this.latestJob = { id: jobId, typedCharacterCount: 0 };
    setAndEvictOldest(this.jobsById, jobId, this.latestJob);
    return this.latestJob;
  }

  cancelAttempt(jobId: string, attempt: number): void {
    setAndEvictOldest(
      this.cancelledAttemptsByJobId,
      jobId,
      Math.max(attempt, this.getCancelledAttempt(jobId)),
    );
  }

  /** `jobId` defaults to that of the latest job. */
  getProgress(jobId = this.latestJob?.id): JobProgress | undefined {
    if (jobId === undefined) {
      return undefined;
    }
    const job = this.jobsById.get(jobId);
    return job && { ...job, id: jobId };
  }

  private getCancelledAttempt(jobId: string): number {
    return this.cancelledAttemptsByJobId.get(jobId) ?? -1;
  }
}
