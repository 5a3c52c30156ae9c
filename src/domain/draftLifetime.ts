export const MS_PER_MINUTE = 60_000;

/** The app warns when this much of the lifetime, or less, remains. */
export const EXPIRY_WARNING_MS = 2 * MS_PER_MINUTE;

export interface Timestamp {
  wallClockMs: number;
  monotonicMs: number;
}

/** The time since the last edit, as measured at `measuredAt`. */
export interface IdleTime {
  elapsedMs: number;
  measuredAt: Timestamp;
}

export function startIdleTime(now: Timestamp): IdleTime {
  return { elapsedMs: 0, measuredAt: now };
}

/**
 * The monotonic clock can stop during sleep and the wall clock can be set back, so the larger difference
 * counts. Time that was once counted stays counted.
 */
export function advanceIdleTime({ elapsedMs, measuredAt }: IdleTime, now: Timestamp): IdleTime {
  const differenceMs = Math.max(
    now.wallClockMs - measuredAt.wallClockMs,
    now.monotonicMs - measuredAt.monotonicMs,
  );
  return { elapsedMs: elapsedMs + differenceMs, measuredAt: now };
}

export function getRemainingMs(idleTime: IdleTime, draftTtlMin: number): number {
  return Math.max(0, draftTtlMin * MS_PER_MINUTE - idleTime.elapsedMs);
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
