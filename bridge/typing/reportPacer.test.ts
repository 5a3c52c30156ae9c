import { runTimersAndAwait } from '../../test/typingFixture';
import { ReportPacer } from './reportPacer';

jest.useFakeTimers();

test('returns to its schedule after a stall, at no less than half the interval', async () => {
  const pacer = new ReportPacer();
  const startMs = performance.now();
  const reportTimesMs: number[] = [];
  pacer.startSchedule(8);

  jest.advanceTimersByTime(12);
  for (let index = 0; index < 6; index++) {
    await runTimersAndAwait(pacer.waitForNextReport());
    reportTimesMs.push(performance.now() - startMs);
  }

  expect(reportTimesMs).toEqual([12, 16, 20, 24, 32, 40]);
});
