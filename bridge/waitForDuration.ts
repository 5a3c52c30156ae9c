/** Uses the global `setTimeout`, which fake timers control, unlike that of `node:timers/promises`. */
export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, Math.max(0, Math.round(durationMs))));
}
