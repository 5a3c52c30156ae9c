import { useEffect } from 'react';
import { useServices } from './appContext';

/** Blocks screenshots and the app switcher's snapshot while the calling component is mounted. */
export function useScreenCaptureBlock(): void {
  const { screenCapture } = useServices();
  useEffect(() => screenCapture.blockCapture(), [screenCapture]);
}
