export const KEYBOARD_OS_VALUES = ['windows', 'macos', 'linux'] as const;

export interface KeyboardTarget {
  os: (typeof KEYBOARD_OS_VALUES)[number];
  /** Whether the host exchanges usages 0x35 and 0x64, as macOS does for an ANSI keyboard. macOS only. */
  swapIsoKeys?: boolean;
}

export interface Keystroke {
  /** Modifier byte of a boot keyboard report. */
  modifiers: number;
  /** Usage ID on the HID keyboard page; 0 is no key. */
  usage: number;
}

/** The keystrokes of each typeable character. Where there are two, the first is a dead key. */
type KeyboardLayout = ReadonlyMap<string, readonly Keystroke[]>;
type KeystrokesByCharacter = Record<string, readonly Keystroke[]>;

export const SHIFT = 0x02;
const OPTION = 0x04;
const ALT_GR = 0x40;

function createKeystroke(usage: number, modifiers = 0): Keystroke {
  return { modifiers, usage };
}

export const SPACE = createKeystroke(0x2c);
const DEAD_ACUTE = createKeystroke(0x2e);
const DEAD_GRAVE = createKeystroke(0x2e, SHIFT);
const PC_DEAD_CIRCUMFLEX = createKeystroke(0x35);
const MACOS_DEAD_CIRCUMFLEX = createKeystroke(0x23, OPTION | SHIFT);

/** Maps the characters of consecutive keys, starting at `firstUsage`. */
function mapKeys(firstUsage: number, characters: string, modifiers = 0): KeystrokesByCharacter {
  return Object.fromEntries(
    [...characters].map((character, index) => [character, [createKeystroke(firstUsage + index, modifiers)]]),
  );
}

const LETTER_KEYS = {
  ...mapKeys(0x04, 'abcdefghijklmnopqrstuvwxzy'),
  ...mapKeys(0x04, 'ABCDEFGHIJKLMNOPQRSTUVWXZY', SHIFT),
};

/** `accentedVowels` lists what `deadKey` makes of a, e, i, o, u, A, E, I, O and U. */
function mapAccents(deadKey: Keystroke, accentedVowels: string): KeystrokesByCharacter {
  return Object.fromEntries(
    Object.entries(LETTER_KEYS)
      .filter(([letter]) => 'aeiouAEIOU'.includes(letter))
      .map(([, keystrokes], index) => [accentedVowels.charAt(index), [deadKey, ...keystrokes]]),
  );
}

// Sources: Unicode CLDR 43 for Windows and macOS, xkeyboard-config for Linux.
const COMMON_KEYS: KeystrokesByCharacter = {
  ...LETTER_KEYS,
  ...mapKeys(0x1e, '1234567890'),
  ...mapKeys(0x1e, '!"§$%&/()=', SHIFT),
  ...mapKeys(0x2d, 'ß'),
  ...mapKeys(0x2d, '?', SHIFT),
  ...mapKeys(0x2f, 'ü+'),
  ...mapKeys(0x2f, 'Ü*', SHIFT),
  ...mapKeys(0x32, '#öä'),
  ...mapKeys(0x32, "'ÖÄ", SHIFT),
  ...mapKeys(0x36, ',.-'),
  ...mapKeys(0x36, ';:_', SHIFT),
  ...mapAccents(DEAD_ACUTE, 'áéíóúÁÉÍÓÚ'),
  ...mapAccents(DEAD_GRAVE, 'àèìòùÀÈÌÒÙ'),
  '`': [DEAD_GRAVE, SPACE],
  ' ': [SPACE],
  '\n': [createKeystroke(0x28)],
  '\r': [],
};

const WINDOWS_KEYS: KeystrokesByCharacter = {
  ...COMMON_KEYS,
  ...mapKeys(0x08, '€', ALT_GR),
  ...mapKeys(0x10, 'µ', ALT_GR),
  ...mapKeys(0x14, '@', ALT_GR),
  ...mapKeys(0x1f, '²³', ALT_GR),
  ...mapKeys(0x24, '{[]}', ALT_GR),
  ...mapKeys(0x2d, '\\', ALT_GR),
  ...mapKeys(0x30, '~', ALT_GR),
  ...mapKeys(0x35, '°', SHIFT),
  ...mapKeys(0x64, '<'),
  ...mapKeys(0x64, '>', SHIFT),
  ...mapKeys(0x64, '|', ALT_GR),
  ...mapAccents(PC_DEAD_CIRCUMFLEX, 'âêîôûÂÊÎÔÛ'),
  '^': [PC_DEAD_CIRCUMFLEX, SPACE],
  '´': [DEAD_ACUTE, SPACE],
};

const LINUX_KEYS: KeystrokesByCharacter = {
  ...WINDOWS_KEYS,
  // The dead acute followed by Space gives an apostrophe on Linux.
  '´': [DEAD_ACUTE, DEAD_ACUTE],
};

// Only < and > use the two keys that macOS may exchange.
const MACOS_KEYS: KeystrokesByCharacter = {
  ...COMMON_KEYS,
  ...mapKeys(0x08, '€', OPTION),
  ...mapKeys(0x0f, '@µ', OPTION),
  ...mapKeys(0x22, '[]|{}', OPTION),
  ...mapKeys(0x24, '\\', OPTION | SHIFT),
  ...mapKeys(0x2f, '°', OPTION | SHIFT),
  ...mapKeys(0x64, '<'),
  ...mapKeys(0x64, '>', SHIFT),
  ...mapAccents(MACOS_DEAD_CIRCUMFLEX, 'âêîôûÂÊÎÔÛ'),
  '^': [MACOS_DEAD_CIRCUMFLEX, SPACE],
  '´': [DEAD_ACUTE, SPACE],
  '~': [createKeystroke(0x11, OPTION), SPACE],
};

const SWAPPED_MACOS_KEYS: KeystrokesByCharacter = {
  ...MACOS_KEYS,
  ...mapKeys(0x35, '<'),
  ...mapKeys(0x35, '>', SHIFT),
};

const LAYOUTS = {
  windows: new Map(Object.entries(WINDOWS_KEYS)),
  linux: new Map(Object.entries(LINUX_KEYS)),
  macos: new Map(Object.entries(MACOS_KEYS)),
  swappedMacos: new Map(Object.entries(SWAPPED_MACOS_KEYS)),
};

/** Returns the German layout of `target`. */
export function getKeyboardLayout({ os, swapIsoKeys }: KeyboardTarget): KeyboardLayout {
  return os === 'macos' && swapIsoKeys ? LAYOUTS.swappedMacos : LAYOUTS[os];
}

/** `character` is one code point. LF (Enter) and CR (no key) are the only typeable control characters. */
export function isTypeable(character: string, target: KeyboardTarget): boolean {
  return getKeyboardLayout(target).has(character);
}

/**
 * Counts a press and a release for each keystroke, and one report for each modifier change. Typing `text`
 * takes this count times `delayMs`. An untypeable character counts 0.
 */
export function countHidReports(text: string, target: KeyboardTarget): number {
  const layout = getKeyboardLayout(target);
  let reportCount = 0;
  let heldModifiers = 0;
  for (const character of text) {
    for (const { modifiers } of layout.get(character) ?? []) {
      reportCount += modifiers === heldModifiers ? 2 : 3;
      heldModifiers = modifiers;
    }
  }
  return heldModifiers === 0 ? reportCount : reportCount + 1;
}
