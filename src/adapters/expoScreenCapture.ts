import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenCapture } from '../services/device';

const MAX_BLUR_INTENSITY = 1;

/** On Android, FLAG_SECURE also covers the app switcher, and the app switcher functions do not exist. */
const NEEDS_APP_SWITCHER_BLUR = Platform.OS === 'ios';

/** The native calls reject when the app has no window, and then nothing is on screen. */
export function createExpoScreenCapture(): ScreenCapture {
  const activeBlocks = new Set<symbol>();
  return {
    blockCapture() {
      const block = Symbol();
      activeBlocks.add(block);
      // The library ignores this call while capture is blocked, and repeats an attempt that failed.
      preventScreenCaptureAsync().catch(() => undefined);
      if (NEEDS_APP_SWITCHER_BLUR && activeBlocks.size === 1) {
        enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY).catch(() => undefined);
      }

      return () => {
        activeBlocks.delete(block);
        if (activeBlocks.size > 0) {
          return;
        }
        allowScreenCaptureAsync().catch(() => undefined);
        if (NEEDS_APP_SWITCHER_BLUR) {
          disableAppSwitcherProtectionAsync().catch(() => undefined);
        }
      };
    },
  };
}
