import * as fc from 'fast-check';
import { formatLocalTime, parseTimeInput } from './timeInput';

test.each([
  ['14:05', '14:05'],
  ['1405', '14:05'],
  ['905', '09:05'],
  ['9,05', '09:05'],
  ['0.00', '00:00'],
  ['2359', '23:59'],
])('parses %j as %j', (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});

test.each(['14', '14:5', '2400', '1460', '14055', 'noon'])('rejects %j', (text) => {
  expect(parseTimeInput(text)).toBeUndefined();
});

test('reads every time of day the same with and without its colon', () => {
  fc.assert(
    fc.property(fc.nat(), (wallClockMs) => {
      const time = formatLocalTime(wallClockMs);
      expect(parseTimeInput(time.replace(':', ''))).toBe(time);
    }),
    { seed: 1 },
  );
});
