import fc from 'fast-check';
import { KEYBOARD_OS_VALUES } from '../../../protocol/keyboardLayouts';
import { isTextTypeable } from '../send/typeableText';
import { getBridgeState } from './bridgeState';
import { createPairing, isOtherBridge, parseWifiLabel } from './pairing';
import { TEST_LINE } from './testLine';

const CREDENTIALS = { ssid: 'Bridge RTW 1', password: 'k7m2-x9qp' };

describe('the Wi-Fi label', () => {
  test.each(['WIFI:T:WPA;S:Bridge RTW 1;P:k7m2-x9qp;;', 'WIFI:P:k7m2-x9qp;H:false;S:Bridge RTW 1;T:SAE'])(
    'gives name and password from %s',
    (payload) => {
      expect(parseWifiLabel(payload)).toEqual(CREDENTIALS);
    },
  );

  test.each([
    '',
    'S:RTW;P:k7m2-x9qp;;',
    'WIFI:T:nopass;S:Guest;;',
    'WIFI:S:RTW;P:short;;',
    'WIFI:S:RTW;P:Paßwort-123;;',
    'WIFI:P:k7m2-x9qp;;',
  ])('is not %j', (payload) => {
    expect(parseWifiLabel(payload)).toBeUndefined();
  });

  test('restores any escaped name and password', () => {
    const escapeField = (value: string) => value.replace(/[\\;,:"]/g, '\\$&');
    const unit = fc.constantFrom(...'aSP \\;,:"');

    fc.assert(
      fc.property(fc.string({ unit, minLength: 1 }), fc.string({ unit, minLength: 8 }), (ssid, password) => {
        const payload = `WIFI:T:WPA;S:${escapeField(ssid)};P:${escapeField(password)};;`;

        expect(parseWifiLabel(payload)).toEqual({ ssid, password });
      }),
      { seed: 7 },
    );
  });
});

test.each([
  ['Bridge RTW 1', 'Bridge RTW 1', false],
  ['Bridge RTW 1', 'Bridge RTW 2', true],
  ['Bridge RTW 1', undefined, true],
  [undefined, 'Bridge RTW 2', true],
  [undefined, undefined, false],
])('paired with %s, treats %s as another bridge: %s', (pairedName, bridgeName, isOther) => {
  const pairing = createPairing(CREDENTIALS, { bridgeName: pairedName });

  expect(isOtherBridge({ bridgeName }, pairing)).toBe(isOther);
});

test.each([
  [{ state: 'idle' }, 'idle', 'connected'],
  [{ state: 'idle' }, 'sending', 'sending'],
  [{ state: 'typing' }, 'idle', 'sending'],
  [{ state: 'updating' }, 'idle', 'updating'],
  [{ state: 'idle', usbConnected: false }, 'idle', 'error'],
] as const)('shows status %j during activity %s as %s', (status, activity, expectedState) => {
  expect(getBridgeState({ kind: 'reachable', status: { fw: '1.2.0', ...status } }, activity)).toBe(
    expectedState,
  );
});

test('shows a bridge that restarts for an update as updating', () => {
  expect(getBridgeState({ kind: 'unreachable' }, 'updating')).toBe('updating');
});

test.each(KEYBOARD_OS_VALUES)('can type the test line on %s', (os) => {
  expect(isTextTypeable(TEST_LINE, { os })).toBe(true);
});
