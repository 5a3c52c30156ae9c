import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

/** Returns whether the window, measured in units of the current text size, is that of a small phone. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.tallWindowMinHeight;
}
