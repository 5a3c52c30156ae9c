import fc from 'fast-check';
import { convertToIsoDate } from './dateSpelling';
import { templateSchema } from './template';

test.each([
  '04.01.2027',
  '4.1.27',
  '2027-1-4',
  '2027/01/04',
  '2027.01.04',
  '4. Januar 2027',
  'January 4th, 2027',
  '04-Jan-2027',
])('reads %p as 4 January 2027', (text) => {
  expect(convertToIsoDate(text)).toBe('2027-01-04T00:00:00.000Z');
});

test.each([
  '2027-03-31 14:05',
  '2027-03-31 14:05:00.000000',
  '2027-03-31 16:05:00+02',
  '2027-03-31 10:35:00 -0330',
  '2027-03-31 14:05:00 UTC',
  '31.03.2027, 14:05 Uhr',
  '31. März 2027 um 14:05',
  '31/03/2027 14:05',
  '3/31/2027, 2:05:00 PM',
  'Wed, 31 Mar 2027 14:05:00 GMT',
  'Wed Mar 31 2027 16:05:00 GMT+0200 (Central European Summer Time)',
  1_806_501_900,
  1_806_501_900_000,
])('reads %p as 14:05 UTC on 31 March 2027', (value) => {
  expect(convertToIsoDate(value)).toBe('2027-03-31T14:05:00.000Z');
});

test.each(['04/01/2027', '04-01-2027', '27-01-31'])('refuses the ambiguous date %p', (text) => {
  expect(convertToIsoDate(text)).toBeUndefined();
});

test.each(['', 'today', '31.02.2027', '04.01.2027 25:00', 1e18])('refuses the invalid date %p', (value) => {
  expect(convertToIsoDate(value)).toBeUndefined();
});

test('returns only dates that a stored template may have', () => {
  const dateText = fc.stringMatching(/^\d{1,5}[./-]\d{1,2}[./-]\d{1,5}( \d\d:\d\d)?$/);
  fc.assert(
    fc.property(fc.oneof(dateText, fc.double(), fc.maxSafeInteger()), (value) => {
      expect(templateSchema.get('updatedAt').or('undefined').allows(convertToIsoDate(value))).toBe(true);
    }),
    { seed: 3, numRuns: 300 },
  );
});
