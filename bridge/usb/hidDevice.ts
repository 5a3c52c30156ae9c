import type { Keystroke } from '../../protocol/keyboardLayouts';

export const NO_KEY: Keystroke = { modifiers: 0, usage: 0 };
export const BACKSPACE: Keystroke = { modifiers: 0, usage: 0x2a };
export const CAPS_LOCK: Keystroke = { modifiers: 0, usage: 0x39 };

/** The USB keyboard that the host sees. */
export interface HidDevice {
  /** Rejects with the `usbDisconnected` BridgeError when the host does not take `report`. */
  writeReport(report: Uint8Array): Promise<void>;
  /** May release all keys, so it must not be called while typing. */
  isHostConnected(): Promise<boolean>;
  readLeds(): { isCapsLockOn: boolean };
}

/** Returns an 8-byte boot keyboard report. */
export function encodeHidReport({ modifiers, usage }: Keystroke): Uint8Array {
  return Uint8Array.of(modifiers, 0, usage, 0, 0, 0, 0, 0);
}
