import type { BridgeStatus } from '../../../protocol/bridgeApi';
import { createSendJob, findReportedOffset, type SendJob, tracksJobs } from './sendJob';
import { type Interruption, isUncertain } from './sendOutcome';
import type { SendPreflight, SendProgress, SendRequest } from './sendState';

type SendPlan = { kind: 'type'; job: SendJob; startOffset: number } | SendPreflight;

/**
 * Whether the user must look at the target before the rest is sent: the offset is uncertain, or the bridge has
 * restarted or typed something else since.
 */
function needsEndingCheck(interruption: Interruption, status: BridgeStatus): boolean {
  const { job } = interruption;
  const hasRestarted = status.bootId !== job.bootId;
  const hasLostJob = tracksJobs(status) && findReportedOffset(job, status) === undefined;
  return isUncertain(interruption) || hasRestarted || hasLostJob;
}

/** Decides what `request` types, now that the bridge has answered with `status`. */
export function planSend(
  request: SendRequest,
  progress: SendProgress,
  status: BridgeStatus,
  newJobId: string,
): SendPlan {
  const planNewJob = (startOffset: number): SendPlan => ({
    kind: 'type',
    job: createSendJob(newJobId, request.content, status, startOffset),
    startOffset,
  });

  // The bridge's answer may have shown that an uncertain job typed nothing, or everything.
  if (request.kind === 'whole' || progress.phase === 'ready') {
    return planNewJob(0);
  }
  if (progress.phase !== 'interrupted') {
    return { kind: 'none' };
  }
  if (progress.awaitsBridge) {
    return { kind: 'failed', failure: status.state === 'idle' ? 'connectionLost' : 'busy' };
  }
  if (request.confirmedOffset !== undefined) {
    return planNewJob(request.confirmedOffset);
  }
  if (needsEndingCheck(progress, status)) {
    return { kind: 'endingCheck', bridge: { bridgeName: status.bridgeName } };
  }
  const { job, minOffset } = progress;
  return { kind: 'type', job: { ...job, attempt: job.attempt + 1 }, startOffset: minOffset };
}
