import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** Is false just after mounting, so that the second tap of a double tap misses a button that replaced the first. */
export function useIsDoubleTapOver(): boolean {
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver;
}
