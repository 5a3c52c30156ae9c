import type { BridgeErrorCode, CancelRequest, JobProgress, TypeRequest } from '../../protocol/bridgeApi';
import { getKeyboardLayout, type Keystroke } from '../../protocol/keyboardLayouts';
import { BridgeError } from '../bridgeError';
import { type Job, JobRegistry } from './jobRegistry';
import type { Keyboard } from './keyboard';

export type TypeResult = { ok: true; typed: number } | { ok: false; error: BridgeErrorCode; typed: number };

interface PendingChunk {
  job: Job;
  request: TypeRequest;
  characters: (readonly Keystroke[])[];
  abortController: AbortController;
}

function getKeystrokesOfCharacters(request: TypeRequest): (readonly Keystroke[])[] {
  const layout = getKeyboardLayout(request);
  return [...request.text].map((character) => {
    const keystrokes = layout.get(character);
    if (!keystrokes) {
      throw new BridgeError('untypeableCharacter');
    }
    return keystrokes;
  });
}

/** Types the chunks of one job at a time, in order of arrival. See protocol/bridgeApi.ts for the rules. */
export class TypingQueue {
  private readonly jobs = new JobRegistry();
  private readonly pendingChunks = new Set<PendingChunk>();
  /** Resolves when every chunk queued so far has ended. */
  private tail: Promise<unknown> = Promise.resolve();

  constructor(private readonly keyboard: Keyboard) {}

  get isTyping(): boolean {
    return this.pendingChunks.size > 0;
  }

  getLatestProgress(): JobProgress | undefined {
    return this.jobs.getProgress();
  }

  async typeChunk(request: TypeRequest): Promise<TypeResult> {
    const characters = getKeystrokesOfCharacters(request);
    let job: Job | undefined = request.jobId === undefined ? undefined : this.jobs.getProgress(request.jobId);
    try {
      this.assertNoOtherJobIsTyping(request.jobId);
      job = this.jobs.admitChunk(request);
      await this.enqueueChunk({ job, request, characters, abortController: new AbortController() });
      return { ok: true, typed: characters.length };
    } catch (error) {
      if (!(error instanceof BridgeError)) {
        throw error;
      }
      const typedBeyondOffset = Math.max(0, (job?.typedCharacterCount ?? 0) - request.offset);
      return { ok: false, error: error.code, typed: Math.min(typedBeyondOffset, characters.length) };
    }
  }

  /** Resolves when typing has stopped, with the final progress. */
  async cancelJob({ jobId, attempt }: CancelRequest): Promise<JobProgress | undefined> {
    if (jobId !== undefined && attempt !== undefined) {
      this.jobs.cancelAttempt(jobId, attempt);
    }
    // A cancel that was delayed on the network must not stop a later attempt.
    const cancelledChunks = [...this.pendingChunks].filter(
      ({ request }) =>
        (jobId === undefined || request.jobId === jobId) && (request.attempt ?? 0) <= (attempt ?? Infinity),
    );
    if (cancelledChunks.length > 0) {
      cancelledChunks.forEach((chunk) => chunk.abortController.abort());
      await this.tail;
    }
    return this.jobs.getProgress(jobId);
  }

  private assertNoOtherJobIsTyping(jobId: string | undefined): void {
    const [activeChunk] = this.pendingChunks;
    if (activeChunk && (jobId === undefined || jobId !== activeChunk.job.id)) {
      throw new BridgeError('busy');
    }
  }

  private enqueueChunk(chunk: PendingChunk): Promise<void> {
    this.pendingChunks.add(chunk);
    const completion = this.tail
      .then(() => this.typeRemainder(chunk))
      .finally(() => this.pendingChunks.delete(chunk));
    this.tail = Promise.allSettled([completion]);
    return completion;
  }

  private async typeRemainder({ job, request, characters, abortController }: PendingChunk): Promise<void> {
    if (abortController.signal.aborted) {
      throw new BridgeError('cancelled');
    }
    if (request.offset > job.typedCharacterCount) {
      throw new BridgeError('offsetGap');
    }
    const startCount = job.typedCharacterCount;
    try {
      await this.keyboard.typeCharacters(characters.slice(startCount - request.offset), {
        delayMs: request.delayMs,
        signal: abortController.signal,
        onCharacterTyped: () => {
          job.typedCharacterCount += 1;
          job.isLastCharacterUncertain = undefined;
        },
      });
    } catch (error) {
      const isUnplugged = error instanceof BridgeError && error.code === 'usbDisconnected';
      if (isUnplugged && job.typedCharacterCount > startCount) {
        job.isLastCharacterUncertain = true;
      }
      throw error;
    }
  }
}
