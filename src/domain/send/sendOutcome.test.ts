import { createSendJob, getChunkAt } from './sendJob';
import { findChunkFailure } from './sendOutcome';

/** 13 characters, of which 2 are CR. */
const JOB = createSendJob(
  'job',
  { text: 'A\r\nB\r\nRR: 120', target: { os: 'windows' } },
  { fw: '1.2.0', state: 'idle' },
);
const CHUNK = getChunkAt(JOB, 0);

describe('findChunkFailure', () => {
  test('accepts the full count', () => {
    expect(findChunkFailure(JOB, CHUNK, { ok: true, typed: 13 })).toBeUndefined();
  });

  test('interrupts at a count that is one short', () => {
    expect(findChunkFailure(JOB, CHUNK, { ok: true, typed: 12 })).toMatchObject({
      minOffset: 12,
      maxOffset: 12,
    });
  });

  test('leaves the end uncertain when the count is short by exactly the CRs', () => {
    expect(findChunkFailure(JOB, CHUNK, { ok: true, typed: 11 })).toMatchObject({
      minOffset: 11,
      maxOffset: 13,
    });
  });

  test.each([undefined, 40])('leaves the chunk uncertain after an error with the count %s', (typed) => {
    expect(findChunkFailure(JOB, CHUNK, { ok: false, error: 'hid', typed })).toMatchObject({
      minOffset: 0,
      maxOffset: 13,
    });
  });
});
