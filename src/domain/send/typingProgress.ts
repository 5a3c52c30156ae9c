/** The latest known position of a job that is typing. */
export interface TypingPosition {
  offset: number;
  /** Monotonic time at which `offset` was known. */
  measuredAtMs: number;
  /** The end of the chunk in flight, beyond which the bridge cannot be. */
  limitOffset: number;
  msPerCharacter: number;
}

/** Extrapolates between the bridge's answers, which can be a whole chunk apart. */
export function estimateOffset(position: TypingPosition, nowMs: number): number {
  const typedCount = Math.floor((nowMs - position.measuredAtMs) / position.msPerCharacter);
  return Math.min(position.limitOffset, position.offset + typedCount);
}
