import { type BridgeStatus, CHUNK_CHARACTER_COUNT, type TypeRequest } from '../../../protocol/bridgeApi';
import { countHidReports, type KeyboardTarget } from '../../../protocol/keyboardLayouts';

/** What a job types. Every typeable character is one UTF-16 code unit, so string indexes are offsets. */
export interface SendContent {
  /** Has the line endings of `target`. */
  text: string;
  target: KeyboardTarget;
}

export interface SendJob extends SendContent, Pick<BridgeStatus, 'bridgeName' | 'bootId'> {
  id: string;
  attempt: number;
  /** The index in `text` that the bridge knows as offset 0 of job `id`. */
  baseOffset: number;
}

/** A range of a job's text. */
export interface Chunk {
  startOffset: number;
  endOffset: number;
}

export function createSendContent(typeableText: string, target: KeyboardTarget): SendContent {
  return { text: target.os === 'windows' ? typeableText.replaceAll('\n', '\r\n') : typeableText, target };
}

export function isSameContent(first: SendContent, second: SendContent): boolean {
  return (
    first.text === second.text &&
    first.target.os === second.target.os &&
    first.target.swapIsoKeys === second.target.swapIsoKeys
  );
}

/** Whether the bridge is known to count what each job has typed, and to answer other requests while it types. */
export function tracksJobs({ bootId, job }: BridgeStatus): boolean {
  return bootId !== undefined || job !== undefined;
}

/** Whether the bridge has provably not restarted since `job` began, and so has lost no count. */
export function isSameBoot(job: SendJob, { bootId }: BridgeStatus): boolean {
  return bootId !== undefined && bootId === job.bootId;
}

/** `baseOffset` is above 0 where the job types the rest of an earlier one. */
export function createSendJob(
  id: string,
  { text, target }: SendContent,
  { bridgeName, bootId }: BridgeStatus,
  baseOffset = 0,
): SendJob {
  return { id, text, target, bridgeName, bootId, attempt: 0, baseOffset };
}

export function getChunkAt({ text }: SendContent, startOffset: number): Chunk {
  return { startOffset, endOffset: Math.min(text.length, startOffset + CHUNK_CHARACTER_COUNT) };
}

export function createTypeRequest(job: SendJob, chunk: Chunk, delayMs: number): TypeRequest {
  return {
    ...job.target,
    layout: 'de',
    delayMs,
    offset: chunk.startOffset - job.baseOffset,
    text: job.text.slice(chunk.startOffset, chunk.endOffset),
    jobId: job.id,
    attempt: job.attempt,
    bootId: job.bootId,
  };
}

export function calculateTypingMs({ text, target }: SendContent, delayMs: number): number {
  return countHidReports(text, target) * delayMs;
}

/** Returns the job's offset according to `status`, or undefined if it is not the bridge's latest job. */
export function findReportedOffset(job: SendJob, status: BridgeStatus): number | undefined {
  return status.bootId === job.bootId && status.job?.id === job.id
    ? job.baseOffset + status.job.typedCharacterCount
    : undefined;
}
