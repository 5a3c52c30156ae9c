import type { KeyboardTarget } from '../../../protocol/keyboardLayouts';
import type { Settings } from '../settings';

export type TargetSettings = Pick<Settings, 'targetOs' | 'swapIsoKeys'>;

/**
 * Returns the keyboard that the bridge types for. iPadOS uses the macOS layout with the `<` and `^` keys
 * exchanged; `settings.swapIsoKeys` inverts that default on both Apple targets.
 */
export function getKeyboardTarget({ targetOs, swapIsoKeys }: TargetSettings): KeyboardTarget {
  if (targetOs === 'windows' || targetOs === 'linux') {
    return { os: targetOs };
  }
  const isSwapped = targetOs === 'ipados' ? !swapIsoKeys : swapIsoKeys;
  return isSwapped ? { os: 'macos', swapIsoKeys: true } : { os: 'macos' };
}
