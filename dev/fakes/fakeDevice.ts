import type { HapticEffect, Haptics, KeepAwake, ScreenCapture, SecureStore } from '../../src/services/device';

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class FakeKeepAwake implements KeepAwake {
  lockCount = 0;

  acquireLock(): () => void {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}

export class FakeScreenCapture implements ScreenCapture {
  blockCount = 0;

  blockCapture(): () => void {
    this.blockCount += 1;
    return () => {
      this.blockCount -= 1;
    };
  }
}

export class InMemorySecureStore implements SecureStore {
  readonly values = new Map<string, string>();

  async getValue(key: string): Promise<string | undefined> {
    return this.values.get(key);
  }

  async setValue(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async deleteValue(key: string): Promise<void> {
    this.values.delete(key);
  }
}
