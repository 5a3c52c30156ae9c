import fc from 'fast-check';
import { parsePackageCode } from './packageCode';

const GS = '\x1d';
const IFA_HEADER = '[)>\x1e06\x1d';
const IFA_TRAILER = '\x1e\x04';
const NTIN = '04150076543256';
const PPN = '110765432567';
const OTHER_NTIN = '04150012345623';
const OTHER_PPN = '110123456224';
const FOREIGN_GTIN = '07612345000015';

test.each([
  ['Code 39', '-07654325'],
  ['Code 39 with 7 digits', '-7654325'],
  ['Code 39 with start and stop characters', '*-07654325*'],
  ['the printed line', 'PZN - 07654325'],
  ['EAN-13', '4150076543256'],
  ['a PPN', `${IFA_HEADER}9N${PPN}${GS}1TCH42${IFA_TRAILER}`],
  ['an NTIN in IFA syntax', `${IFA_HEADER}8P${NTIN}${IFA_TRAILER}`],
  ['IFA syntax without the envelope', `1TCH42${GS}9N${PPN}`],
  ['IFA syntax without control characters', `[)>069N${PPN}1TCH42D290131`],
  ['GS1 syntax', `01${NTIN}1729013110CH42`],
  ['GS1 syntax with a leading separator', `${GS}01${NTIN}21X9`],
  ['GS1 syntax with a symbology identifier', `]d201${NTIN}21X9`],
  ['GS1 syntax with parentheses', `(21)X9(01)${NTIN}`],
  ['a multi-market package', `01${FOREIGN_GTIN}21X9${GS}71007654325`],
])('reads %s', (_description, payload) => {
  expect(parsePackageCode(payload)).toBe('07654325');
});

test.each([
  ['an empty payload', ''],
  ['8 digits without the prefix, as in EAN-8', '07654325'],
  ['the PZN of only zeros', '-00000000'],
  ['an Austrian EAN-13', '9088881234562'],
  ['a foreign GTIN', `01${FOREIGN_GTIN}21X9`],
  ['an NTIN inside a serial number', `01${FOREIGN_GTIN}2101${NTIN}`],
  ['a PPN after a variable-length field without separators', `[)>06SX9N${PPN}`],
  ['a multi-market package with a wrong GTIN check digit', '010761234500001671007654325'],
  ['fields that name different PZNs', `01${OTHER_NTIN}71007654325`],
  ['a payload of more than 500 characters', `01${NTIN}21${'X'.repeat(500)}`],
])('rejects %s', (_description, payload) => {
  expect(parsePackageCode(payload)).toBeUndefined();
});

describe('properties', () => {
  const parameters = { seed: 5, numRuns: 300 };
  const fieldValue = fc.oneof(
    fc.string({ minLength: 1, maxLength: 20 }),
    fc.constantFrom(`01${OTHER_NTIN}`, `9N${OTHER_PPN}`, '71001234562', '-01234562'),
  );
  const shuffleFields = (fields: string[]) => fc.shuffledSubarray(fields, { minLength: fields.length });

  test('reads GS1 fields in any order, whatever the batch and serial number', () => {
    const fields = fc
      .tuple(fieldValue, fieldValue)
      .chain(([batch, serial]) =>
        shuffleFields([`01${NTIN}`, '17290131', `10${batch}${GS}`, `21${serial}${GS}`]),
      );

    fc.assert(
      fc.property(fields, (orderedFields) => {
        expect(parsePackageCode(orderedFields.join(''))).toBe('07654325');
      }),
      parameters,
    );
  });

  test('reads IFA fields in any order, whatever the batch and serial number', () => {
    const fields = fc
      .tuple(fieldValue, fieldValue)
      .chain(([batch, serial]) => shuffleFields([`9N${PPN}`, 'D290131', `1T${batch}`, `S${serial}`]));

    fc.assert(
      fc.property(fields, (orderedFields) => {
        expect(parsePackageCode(IFA_HEADER + orderedFields.join(GS) + IFA_TRAILER)).toBe('07654325');
      }),
      parameters,
    );
  });

  test('rejects a code in which one digit is misread', () => {
    const payloads = fc.constantFrom('-07654325', '4150076543256', `9N${PPN}`, `8P${NTIN}`, `01${NTIN}`);

    fc.assert(
      fc.property(payloads, fc.nat(), fc.nat(9), (payload, position, digit) => {
        const index = position % payload.length;
        const misreadPayload = payload.slice(0, index) + digit + payload.slice(index + 1);
        fc.pre(misreadPayload !== payload);
        expect(parsePackageCode(misreadPayload)).toBeUndefined();
      }),
      parameters,
    );
  });

  test('rejects arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (payload) => {
        expect(parsePackageCode(payload)).toBeUndefined();
      }),
      parameters,
    );
  });
});
