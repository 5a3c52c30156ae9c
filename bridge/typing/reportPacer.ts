import { waitForDuration } from '../waitForDuration';

/** Time lost beyond this is not made up. */
const MAX_LAG_MS = 100;

/** Paces by deadline, so that timer latency does not add up. Catching up at most halves an interval. */
export class ReportPacer {
  private intervalMs = 0;
  private deadlineMs = 0;
  private lastReportTimeMs = -Infinity;

  startSchedule(intervalMs: number): void {
    this.intervalMs = intervalMs;
    this.deadlineMs = Math.max(performance.now(), this.lastReportTimeMs + intervalMs);
  }

  async waitForNextReport(): Promise<void> {
    const earliestTimeMs = this.lastReportTimeMs + this.intervalMs / 2;
    await waitForDuration(Math.max(this.deadlineMs, earliestTimeMs) - performance.now());
    this.lastReportTimeMs = performance.now();
    this.deadlineMs = Math.max(this.deadlineMs, this.lastReportTimeMs - MAX_LAG_MS) + this.intervalMs;
  }
}
