/** Decodes evdev events as Linux's German layout does, independently of protocol/keyboardLayouts.ts. */

/** `struct input_event` on x86-64. */
const EVENT_BYTES = 24;
const EVENT_OFFSETS = { type: 16, code: 18, value: 20 };
const EV_KEY = 1;
const KEY_RELEASED = 0;
const KEY_PRESSED = 1;
const KEY_REPEATED = 2;

const KEY_LEFTSHIFT = 42;
const KEY_CAPSLOCK = 58;
const KEY_RIGHTALT = 100;
const MODIFIER_CODES = [KEY_LEFTSHIFT, KEY_CAPSLOCK, KEY_RIGHTALT];

/** Runs of consecutive key codes. A combining mark is a dead key. */
const KEY_ROWS = [
  { firstCode: 2, plain: '1234567890ß\u0301', shift: '!"§$%&/()=?\u0300', altGr: '¹²³¼½¬{[]}\\' },
  { firstCode: 16, plain: 'qwertzuiopü+\n', shift: 'QWERTZUIOPÜ*', altGr: '@ſ€¶ŧ←↓→øþ\u0308~' },
  { firstCode: 30, plain: 'asdfghjklöä\u0302', shift: 'ASDFGHJKLÖÄ°', altGr: '' },
  { firstCode: 43, plain: '#yxcvbnm,.-', shift: "'YXCVBNM;:_", altGr: '’»«¢„“”µ' },
  { firstCode: 57, plain: ' ', shift: '', altGr: '' },
  { firstCode: 86, plain: '<', shift: '>', altGr: '|' },
];

function getCharacter(code: number, pressedCodes: ReadonlySet<number>): string {
  const row = KEY_ROWS.findLast(({ firstCode }) => firstCode <= code);
  const shiftLevel = pressedCodes.has(KEY_LEFTSHIFT) ? 'shift' : 'plain';
  const level = pressedCodes.has(KEY_RIGHTALT) ? 'altGr' : shiftLevel;
  return row?.[level][code - row.firstCode] ?? '\uFFFD';
}

interface DecodedKeyEvents {
  text: string;
  pressedKeyCount: number;
  /** Auto-repeats of character keys. They are not in `text`, because a stall of QEMU causes them too. */
  repeatCount: number;
}

export function decodeKeyEvents(events: Buffer): DecodedKeyEvents {
  const pressedCodes = new Set<number>();
  let isCapsLockOn = false;
  let text = '';
  let repeatCount = 0;
  for (let offset = 0; offset + EVENT_BYTES <= events.length; offset += EVENT_BYTES) {
    const isKeyEvent = events.readUInt16LE(offset + EVENT_OFFSETS.type) === EV_KEY;
    const code = events.readUInt16LE(offset + EVENT_OFFSETS.code);
    const value = events.readInt32LE(offset + EVENT_OFFSETS.value);
    if (isKeyEvent && value === KEY_RELEASED) {
      pressedCodes.delete(code);
    } else if (isKeyEvent && value === KEY_REPEATED && !MODIFIER_CODES.includes(code)) {
      repeatCount += 1;
    } else if (isKeyEvent && value === KEY_PRESSED) {
      pressedCodes.add(code);
      if (code === KEY_CAPSLOCK) {
        isCapsLockOn = !isCapsLockOn;
      } else if (!MODIFIER_CODES.includes(code)) {
        const character = getCharacter(code, pressedCodes);
        text += isCapsLockOn ? character.toUpperCase() : character;
      }
    }
  }
  return {
    text: text.replace(/(\p{M})(.)/gu, '$2$1').normalize('NFC'),
    pressedKeyCount: pressedCodes.size,
    repeatCount,
  };
}

/** Returns a press and a release of Caps Lock, each followed by a SYN_REPORT event, which is all zeros. */
export function encodeCapsLockTap(): Buffer {
  return Buffer.concat(
    [KEY_PRESSED, KEY_RELEASED].map((value) => {
      const events = Buffer.alloc(2 * EVENT_BYTES);
      events.writeUInt16LE(EV_KEY, EVENT_OFFSETS.type);
      events.writeUInt16LE(KEY_CAPSLOCK, EVENT_OFFSETS.code);
      events.writeInt32LE(value, EVENT_OFFSETS.value);
      return events;
    }),
  );
}
