const TIME_PATTERN = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

function formatHoursAndMinutes(hours: number, minutes: number): string {
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

/** Returns `HH:MM` for input such as "9:05", "09.05" or "905", or undefined. */
export function parseTimeInput(text: string): string | undefined {
  const match = TIME_PATTERN.exec(text.trim());
  return match ? formatHoursAndMinutes(Number(match[1]), Number(match[2])) : undefined;
}

export function formatLocalTime(wallClockMs: number): string {
  const date = new Date(wallClockMs);
  return formatHoursAndMinutes(date.getHours(), date.getMinutes());
}
