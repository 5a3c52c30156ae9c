import fc from 'fast-check';
import {
  getMeasurementLimits,
  getSign,
  type MeasurementId,
  parseMeasurement,
  replaceSign,
} from './measurements';

function parseAs(id: MeasurementId, text: string) {
  return parseMeasurement(text, getMeasurementLimits(id));
}

test.each([
  ['respiratoryRate', '-1', '0', '100', '101'],
  ['spo2', '-1', '0', '100', '101'],
  ['systolicPressure', '-1', '0', '350', '351'],
  ['pulse', '-1', '0', '350', '351'],
  ['temperature', '9.9', '10', '47', '47.1'],
  ['heightCm', '49.9', '50', '250', '250.1'],
  ['weightKg', '0.9', '1', '400', '400.1'],
  ['cigarettesPerDay', '-1', '0', '200', '201'],
  ['smokingYears', '-1', '0', '100', '101'],
  ['netLeadI', '-101', '-100', '100', '101'],
  ['netLeadAvf', '-101', '-100', '100', '101'],
] as const)('for %s rejects %s, accepts %s to %s and rejects %s', (id, ...texts) => {
  expect(texts.map((text) => parseAs(id, text).status)).toEqual([
    'outOfRange',
    'valid',
    'valid',
    'outOfRange',
  ]);
});

test.each([
  ['respiratoryRate', '220', 'outOfRange'],
  ['temperature', '370', 'outOfRange'],
  ['temperature', '24', 'valid'],
  ['temperature', '37a', 'malformed'],
  ['temperature', '38.05', 'tooManyDecimals'],
  ['temperature', '38.10', 'valid'],
  ['respiratoryRate', '20.5', 'tooManyDecimals'],
  ['weightKg', '70.000', 'tooManyDecimals'],
  ['pulse', ' ', 'empty'],
  ['netLeadI', '-', 'empty'],
] as const)('for %s reads "%s" as %s', (id, text, expected) => {
  expect(parseAs(id, text).status).toBe(expected);
});

test('reads every temperature the same with a comma and with a point', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 470 }), fc.constantFrom(',', '.'), (tenths, separator) => {
      const text = `${Math.floor(tenths / 10)}${separator}${tenths % 10}`;

      expect(parseAs('temperature', text)).toMatchObject({ status: 'valid', value: tenths / 10 });
    }),
    { seed: 1 },
  );
});

test('narrows the limits to the range of a report field', () => {
  expect(getMeasurementLimits('pulse', { min: 20, max: 250 })).toMatchObject({ min: 20, max: 250 });
});

test('does not widen the limits to the range of a report field', () => {
  expect(getMeasurementLimits('pulse', { min: -5, max: 999 })).toMatchObject({ min: 0, max: 350 });
});

test.each([
  ['', undefined],
  ['8', '+'],
  ['-8', '-'],
  ['-', '-'],
])('reads the sign of "%s" as %s', (text, expected) => {
  expect(getSign(text)).toBe(expected);
});

test.each([
  ['8', '-', '-8'],
  ['-8', '+', '+8'],
  ['', '-', '-'],
] as const)('gives "%s" the sign %s as "%s"', (text, sign, expected) => {
  expect(replaceSign(text, sign)).toBe(expected);
});
