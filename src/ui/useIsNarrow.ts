import { useWindowDimensions } from 'react-native';

/** Returns whether the window, measured in units of the current text size, is narrower than `minWidth`. */
export function useIsNarrow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
