import { BridgeError } from '../../bridge/bridgeError';
import { BACKSPACE, CAPS_LOCK, type HidDevice } from '../../bridge/usb/hidDevice';
import {
  getKeyboardLayout,
  type KeyboardTarget,
  type Keystroke,
  SHIFT,
} from '../../protocol/keyboardLayouts';

const REPLACEMENT_CHARACTER = '\uFFFD';

function startsWithKeystrokes(keystrokes: readonly Keystroke[], prefix: readonly Keystroke[]): boolean {
  return prefix.every(
    ({ modifiers, usage }, index) =>
      keystrokes[index]?.modifiers === modifiers && keystrokes[index].usage === usage,
  );
}

/** A computer with a German keyboard layout and one text field, in place of `/dev/hidg0`. */
export class VirtualHost implements HidDevice {
  target: KeyboardTarget = { os: 'windows' };
  isPluggedIn = true;
  isCapsLockOn = false;
  text = '';
  /** Each received report in hexadecimal. */
  hidReports: string[] = [];
  /** Called after each report, so that a test can act at an exact position in the text. */
  onReport: (() => void) | undefined;

  private pressedUsage = 0;
  private pendingKeystrokes: Keystroke[] = [];

  async writeReport(report: Uint8Array): Promise<void> {
    if (!this.isPluggedIn) {
      throw new BridgeError('usbDisconnected');
    }
    this.hidReports.push(Buffer.from(report).toString('hex'));
    const [modifiers = 0, , usage = 0] = report;
    if (usage !== 0 && usage !== this.pressedUsage) {
      this.handleKeyPress({ modifiers, usage });
    }
    this.pressedUsage = usage;
    this.onReport?.();
  }

  async isHostConnected(): Promise<boolean> {
    return this.isPluggedIn;
  }

  readLeds(): { isCapsLockOn: boolean } {
    return { isCapsLockOn: this.isCapsLockOn };
  }

  clear(): void {
    this.text = '';
    this.hidReports = [];
  }

  private handleKeyPress({ modifiers, usage }: Keystroke): void {
    if (usage === CAPS_LOCK.usage) {
      this.isCapsLockOn = !this.isCapsLockOn;
    } else if (usage === BACKSPACE.usage) {
      this.text = this.text.slice(0, -1);
    } else {
      // As on Windows, Caps Lock shifts digits too.
      this.decodeKeystroke({ usage, modifiers: this.isCapsLockOn ? modifiers ^ SHIFT : modifiers });
    }
  }

  private decodeKeystroke(keystroke: Keystroke): void {
    this.pendingKeystrokes.push(keystroke);
    const [character, keystrokes] = [...getKeyboardLayout(this.target)].find(([, candidate]) =>
      startsWithKeystrokes(candidate, this.pendingKeystrokes),
    ) ?? [REPLACEMENT_CHARACTER, this.pendingKeystrokes];
    if (keystrokes.length === this.pendingKeystrokes.length) {
      this.text += character;
      this.pendingKeystrokes = [];
    }
  }
}
