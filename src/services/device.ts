import type { Timestamp } from '../domain/draftLifetime';

export interface Clock {
  getTimestamp(): Timestamp;
}

export const systemClock: Clock = {
  getTimestamp: () => ({ wallClockMs: Date.now(), monotonicMs: performance.now() }),
};

export type HapticEffect = 'selection' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  acquireLock(): () => void;
}

export interface ScreenCapture {
  /** Blocks screenshots and the app switcher's snapshot until the returned function is called. Calls may overlap. */
  blockCapture(): () => void;
}

export interface SecureStore {
  getValue(key: string): Promise<string | undefined>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

export interface SystemService {
  /** Returns the phone's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
  openAppSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  readClipboardText(): Promise<string>;
  /** Opens the system share sheet with `text`. */
  shareText(text: string): Promise<void>;
}
