import { advanceIdleTime, formatCountdown, startIdleTime } from './draftLifetime';

const START = startIdleTime({ wallClockMs: 1_000_000, monotonicMs: 500 });

test('counts sleep, during which the monotonic clock stops', () => {
  expect(advanceIdleTime(START, { wallClockMs: 1_060_000, monotonicMs: 500 }).elapsedMs).toBe(60_000);
});

test('counts monotonic time when the wall clock is set back', () => {
  expect(advanceIdleTime(START, { wallClockMs: 0, monotonicMs: 60_500 }).elapsedMs).toBe(60_000);
});

test('keeps counted sleep when the wall clock is set back afterwards', () => {
  const afterSleep = advanceIdleTime(START, { wallClockMs: 1_060_000, monotonicMs: 500 });

  expect(advanceIdleTime(afterSleep, { wallClockMs: 0, monotonicMs: 1500 }).elapsedMs).toBe(61_000);
});

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [119_000, '1:59'],
  [1_800_000, '30:00'],
  [3_600_000, '1:00:00'],
])('formats %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
