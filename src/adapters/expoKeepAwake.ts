import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../services/device';

export function createExpoKeepAwake(): KeepAwake {
  let createdLockCount = 0;
  return {
    acquireLock() {
      createdLockCount += 1;
      const tag = `lock-${createdLockCount}`;
      // Both calls reject on Android when there is no activity, and then there is no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        deactivateKeepAwake(tag).catch(() => undefined);
      };
    },
  };
}
