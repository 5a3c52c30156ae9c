import { useDeferredValue } from 'react';

/** FlashList's default on a phone, in points. */
const DRAW_DISTANCE = 250;

/** Returns a FlashList `drawDistance` with which the first frame holds only the visible rows. */
export function useDrawDistance(): number {
  return useDeferredValue(DRAW_DISTANCE, 0);
}
