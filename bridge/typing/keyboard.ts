import { type Keystroke, SHIFT, SPACE } from '../../protocol/keyboardLayouts';
import { BridgeError } from '../bridgeError';
import { BACKSPACE, CAPS_LOCK, encodeHidReport, type HidDevice, NO_KEY } from '../usb/hidDevice';
import { waitForDuration } from '../waitForDuration';
import { ReportPacer } from './reportPacer';

/**
 * Tried in order until the LED is off. Windows can be set to end Caps Lock with Shift only. The last key undoes
 * the first when the LED state came from a previous host.
 */
const CAPS_LOCK_OFF_KEYS = [CAPS_LOCK, { ...NO_KEY, modifiers: SHIFT }, CAPS_LOCK];
/** macOS ignores a brief press of Caps Lock. */
const CAPS_LOCK_HOLD_MS = 150;
const LED_UPDATE_DELAY_MS = 200;

/** Space prints one character whether or not a USB failure left a dead key pending; Backspace deletes it. */
const DEAD_KEY_RECOVERY_KEYS = [SPACE, BACKSPACE];

interface TypingOptions {
  delayMs: number;
  signal: AbortSignal;
  onCharacterTyped: () => void;
}

/** Turns keystrokes into paced HID reports. */
export class Keyboard {
  private readonly pacer = new ReportPacer();
  private lastReport = NO_KEY;
  private isTyping = false;
  /** What must be typed before any further text. */
  private recoveryKeys: Keystroke[] = [];

  constructor(private readonly device: HidDevice) {}

  async isHostConnected(): Promise<boolean> {
    return this.isTyping || this.device.isHostConnected();
  }

  /** `characters` holds the keystrokes of each character. Calls must not overlap. */
  async typeCharacters(
    characters: readonly (readonly Keystroke[])[],
    { delayMs, signal, onCharacterTyped }: TypingOptions,
  ): Promise<void> {
    await this.assertHostIsConnected();
    this.isTyping = true;
    this.pacer.startSchedule(delayMs);
    try {
      await this.releaseKeys();
      await this.clearPendingDeadKey();
      for (const keystrokes of characters) {
        await this.turnCapsLockOff();
        if (signal.aborted) {
          throw new BridgeError('cancelled');
        }
        await this.typeCharacter(keystrokes, onCharacterTyped);
      }
    } finally {
      this.isTyping = false;
      await this.releaseKeys();
    }
    // A write only queues its report, so the last ones may have had no reader.
    await this.assertHostIsConnected();
  }

  private async assertHostIsConnected(): Promise<void> {
    if (!(await this.device.isHostConnected())) {
      throw new BridgeError('usbDisconnected');
    }
  }

  private async typeCharacter(keystrokes: readonly Keystroke[], onTyped: () => void): Promise<void> {
    for (const deadKey of keystrokes.slice(0, -1)) {
      this.recoveryKeys = [...DEAD_KEY_RECOVERY_KEYS];
      await this.tapKey(deadKey);
    }
    const finalKey = keystrokes.at(-1);
    if (finalKey) {
      // The host prints on the press, so the character counts even if the release fails.
      await this.tapKey(finalKey, onTyped);
    } else {
      onTyped();
    }
    this.recoveryKeys = [];
  }

  private async tapKey(keystroke: Keystroke, onPressed?: () => void): Promise<void> {
    const modifiersOnly = { ...NO_KEY, modifiers: keystroke.modifiers };
    // Remote desktops lose a modifier that changes in the same report as a key.
    if (keystroke.modifiers !== this.lastReport.modifiers) {
      await this.writeReport(modifiersOnly);
    }
    await this.writeReport(keystroke);
    onPressed?.();
    await this.writeReport(modifiersOnly);
  }

  private async clearPendingDeadKey(): Promise<void> {
    for (const keystroke of [...this.recoveryKeys]) {
      await this.tapKey(keystroke, () => this.recoveryKeys.shift());
    }
  }

  private async turnCapsLockOff(): Promise<void> {
    for (let keyIndex = 0; this.device.readLeds().isCapsLockOn; keyIndex++) {
      const keystroke = CAPS_LOCK_OFF_KEYS[keyIndex];
      if (!keystroke) {
        throw new BridgeError('capsLockOn');
      }
      await this.releaseKeys();
      await this.writeReport(keystroke);
      await waitForDuration(CAPS_LOCK_HOLD_MS);
      await this.releaseKeys();
      await waitForDuration(LED_UPDATE_DELAY_MS);
    }
  }

  private async releaseKeys(): Promise<void> {
    if (this.lastReport.modifiers !== 0 || this.lastReport.usage !== 0) {
      await this.writeReport(NO_KEY);
    }
  }

  private async writeReport(report: Keystroke): Promise<void> {
    await this.pacer.waitForNextReport();
    await this.device.writeReport(encodeHidReport(report));
    this.lastReport = report;
  }
}
