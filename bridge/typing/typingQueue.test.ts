import * as fc from 'fast-check';
import { createTypingFixture, runTimersAndAwait } from '../../test/typingFixture';

jest.useFakeTimers();

describe('a chunk of a job', () => {
  test('succeeds without typing when it is repeated', async () => {
    const { host, typeChunk } = createTypingFixture();
    await typeChunk({ jobId: 'job', text: 'abc' });

    expect(await typeChunk({ jobId: 'job', text: 'abc' })).toEqual({ ok: true, typed: 3 });
    expect(host.text).toBe('abc');
  });

  test('is typed once when its repeat arrives while it is typing', async () => {
    const { host, startChunk, typeChunk } = createTypingFixture();
    void startChunk({ jobId: 'job', text: 'abc' });
    await jest.advanceTimersByTimeAsync(10);

    expect(await typeChunk({ jobId: 'job', text: 'abc' })).toEqual({ ok: true, typed: 3 });
    expect(host.text).toBe('abc');
  });

  test('types only the part beyond an overlap', async () => {
    const { host, typeChunk } = createTypingFixture();
    await typeChunk({ jobId: 'job', text: 'abc' });

    expect(await typeChunk({ jobId: 'job', offset: 1, text: 'bcde' })).toEqual({ ok: true, typed: 4 });
    expect(host.text).toBe('abcde');
  });

  test('is refused when it leaves a gap', async () => {
    const { host, typeChunk } = createTypingFixture();
    await typeChunk({ jobId: 'job', text: 'abc' });

    expect(await typeChunk({ jobId: 'job', offset: 4, text: 'e' })).toMatchObject({ error: 'offsetGap' });
    expect(host.text).toBe('abc');
  });

  test('is refused when it continues a job that the bridge does not know', async () => {
    const { typeChunk } = createTypingFixture();

    expect(await typeChunk({ jobId: 'job', offset: 512 })).toEqual({
      ok: false,
      error: 'unknownJob',
      typed: 0,
    });
  });

  test('is refused while another job is typing', async () => {
    const { host, startChunk, typeChunk } = createTypingFixture();
    void startChunk({ jobId: 'first', text: 'abc' });

    expect(await typeChunk({ jobId: 'second', text: 'x' })).toEqual({ ok: false, error: 'busy', typed: 0 });
    expect(host.text).toBe('abc');
  });

  test.each(['newer', undefined])('is refused after a newer job with jobId %s', async (newerJobId) => {
    const { host, typeChunk } = createTypingFixture();
    await typeChunk({ jobId: 'older', text: 'a' });
    await typeChunk({ jobId: newerJobId, text: 'x' });

    expect(await typeChunk({ jobId: 'older', text: 'ab' })).toEqual({
      ok: false,
      error: 'superseded',
      typed: 1,
    });
    expect(host.text).toBe('ax');
  });
});

describe('a chunk without jobId', () => {
  test('is typed in full each time, whatever its offset', async () => {
    const { host, typeChunk } = createTypingFixture();

    await typeChunk({ offset: 512, text: 'ab' });
    await typeChunk({ offset: 512, text: 'ab' });

    expect(host.text).toBe('abab');
  });

  test('is refused while another is typing', async () => {
    const { startChunk, typeChunk } = createTypingFixture();
    void startChunk({ text: 'abc' });

    expect(await typeChunk({ text: 'abc' })).toEqual({ ok: false, error: 'busy', typed: 0 });
  });
});

describe('a cancel', () => {
  async function startJob(attempt?: number) {
    const fixture = createTypingFixture();
    const typing = fixture.startChunk({ jobId: 'job', attempt, text: 'abcdef' });
    await jest.advanceTimersByTimeAsync(20);
    return { ...fixture, typing };
  }

  test('answers with the final count', async () => {
    const { host, queue } = await startJob();

    expect(await runTimersAndAwait(queue.cancelJob({}))).toEqual({ id: 'job', typedCharacterCount: 2 });
    expect(host.text).toBe('ab');
  });

  test('also stops a repeat that is waiting', async () => {
    const { host, queue, startChunk } = await startJob();
    const repeat = startChunk({ jobId: 'job', text: 'abcdef' });

    await runTimersAndAwait(queue.cancelJob({ jobId: 'job' }));

    expect(await repeat).toEqual({ ok: false, error: 'cancelled', typed: 2 });
    expect(host.text).toBe('ab');
  });

  test('refuses a chunk of its attempt that arrives later', async () => {
    const { host, queue, typeChunk } = createTypingFixture();
    await queue.cancelJob({ jobId: 'job', attempt: 0 });

    expect(await typeChunk({ jobId: 'job', attempt: 0 })).toMatchObject({ error: 'cancelled' });
    expect(host.text).toBe('');
  });

  test.each([
    [0, 1],
    [undefined, undefined],
  ])('of attempt %s lets attempt %s resume the job', async (attempt, nextAttempt) => {
    const { host, queue, typeChunk } = await startJob(attempt);
    await runTimersAndAwait(queue.cancelJob({ jobId: 'job', attempt }));

    await typeChunk({ jobId: 'job', attempt: nextAttempt, offset: 2, text: 'cdef' });

    expect(host.text).toBe('abcdef');
  });

  test.each([
    ['another job', { jobId: 'other' }],
    ['an earlier attempt', { jobId: 'job', attempt: 0 }],
  ])('of %s does not stop typing', async (_description, cancelRequest) => {
    const { queue, typing } = await startJob(1);

    await runTimersAndAwait(queue.cancelJob(cancelRequest));

    expect(await typing).toEqual({ ok: true, typed: 6 });
  });
});

test('a job ends with the exact text after any order of chunks, cancels and unplugging', async () => {
  const text = 'Café RR 120';
  const indexArbitrary = fc.nat(text.length);
  const stepArbitrary = fc.record({
    action: fc.constantFrom('type', 'type', 'type', 'cancel', 'toggleCable'),
    range: fc.tuple(fc.oneof(fc.constant(0), indexArbitrary), indexArbitrary),
    pauseMs: fc.nat(60),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
      const { host, queue, startChunk, typeChunk } = createTypingFixture();
      for (const { action, range, pauseMs } of steps) {
        if (action === 'type') {
          void startChunk({ jobId: 'job', offset: range[0], text: text.slice(...range) });
        } else if (action === 'cancel') {
          void queue.cancelJob({ jobId: 'job' });
        } else {
          host.isPluggedIn = !host.isPluggedIn;
        }
        await jest.advanceTimersByTimeAsync(pauseMs);
      }
      host.isPluggedIn = true;
      await typeChunk({ jobId: 'job', text });

      expect(host.text).toBe(text);
    }),
    { seed: 1, numRuns: 60 },
  );
});
