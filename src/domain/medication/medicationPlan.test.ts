import fc from 'fast-check';
import { buildPlanPage, buildPlanPayload } from '../../../test/medicationBuilders';
import { parseMedicationPlan } from './medicationPlan';

const PAYLOAD = buildPlanPayload('<S><M p="1234562" m="1" du="1"/><M a="Ramipril" v="1/2"/></S>');

function parseEntry(entry: string, sectionAttributes = '') {
  return buildPlanPage(`<S ${sectionAttributes}>${entry}</S>`).medications[0];
}

test('copies only the allowed fields', () => {
  const payload = buildPlanPayload(
    '<S c="425"><M p="1234562" a="MTX" wo="3" m="1" du="1" r="Rheuma" i="Dr. Muster"><W w="Methotrexat" s="10 mg"/></M></S>',
    'U="A1" a="2" z="3"',
  );

  expect(parseMedicationPlan(payload)).toEqual({
    printoutId: 'A1',
    pageNumber: 2,
    pageCount: 3,
    freeTextCount: 0,
    freeTextSectionCodes: [],
    medications: [
      {
        pzn: '01234562',
        name: 'MTX',
        ingredients: [{ name: 'Methotrexat', strength: '10 mg' }],
        dose: { morning: '1' },
        doseUnitCode: '1',
        isWeekly: true,
        weekday: 3,
        sectionCode: '425',
        hasFreeTextHeading: false,
        hasNote: true,
        isCompounded: false,
      },
    ],
  });
});

test('reads a plan without page attributes as page 1 of 1', () => {
  expect(parseMedicationPlan(PAYLOAD)).toMatchObject({ pageNumber: 1, pageCount: 1 });
});

test('reads a compounded preparation as a medication', () => {
  expect(parseEntry('<R t="Zinc paste 20 %"/>')).toMatchObject({
    name: 'Zinc paste 20 %',
    isCompounded: true,
  });
});

test('counts free-text lines and keeps the codes of their headings', () => {
  const page = buildPlanPage('<S c="419"><X t="No penicillin"/></S><S><X t="Drink more"/></S>');

  expect(page).toMatchObject({ freeTextCount: 2, freeTextSectionCodes: ['419'] });
});

test.each([
  ['a note', '<M a="A" i="stopped"/>', '', true],
  ['an additional line', '<M a="A" x="stopped"/>', '', true],
  ['a note on a compounded preparation', '<R t="A" x="stopped"/>', '', true],
  ['a free-text heading', '<M a="A"/>', 't="Stopped"', true],
  ['text in place of a heading code', '<M a="A"/>', 'c="Stopped"', true],
  ['a blank note', '<M a="A" i=" "/>', '', false],
  ['an indication', '<M a="A" r="Gout"/>', '', false],
])('sets hasNote correctly for %s', (_description, entry, sectionAttributes, expected) => {
  expect(parseEntry(entry, sectionAttributes)?.hasNote).toBe(expected);
});

test('keeps an entry weekly when its weekday is invalid', () => {
  expect(parseEntry('<M a="A" wo="8"/>')).toMatchObject({
    isWeekly: true,
    weekday: undefined,
    hasNote: true,
  });
});

test('keeps a PZN with a wrong check digit', () => {
  expect(parseEntry('<M p="1234567"/>')?.pzn).toBe('01234567');
});

test('replaces the line break character with a space', () => {
  expect(parseEntry('<R t="Zinc paste~20 %"/>')?.name).toBe('Zinc paste 20 %');
});

test.each([
  ['a prolog and a DOCTYPE', `<?xml version="1.0" encoding="ISO-8859-1"?><!DOCTYPE MP>${PAYLOAD}`],
  ['a default namespace', PAYLOAD.replace('<MP', '<MP xmlns="urn:plan"')],
  ['a namespace prefix', PAYLOAD.replace(/<(\/?)/g, '<$1plan:')],
  ['an entry in a comment', PAYLOAD.replace('<S>', '<S><!-- <M a="Old"/> -->')],
  ['a symbology identifier', `]d1${PAYLOAD}`],
  ['padding', `\uFEFF ${PAYLOAD}\r\n\0`],
  ['an unreadable character', PAYLOAD.replace('Erika', 'J\uFFFDrg')],
])('reads a plan with %s', (_description, payload) => {
  expect(parseMedicationPlan(payload)?.medications).toMatchObject([
    { pzn: '01234562' },
    { name: 'Ramipril' },
  ]);
});

test.each([
  ['a package code', '-01234562'],
  ['foreign XML', '<order><S><M a="A"/></S></order>'],
  ['a root without a version', '<MP><S><M a="A"/></S></MP>'],
  ['the obsolete text format', 'MP|020|DE|DE|1|20140101'],
  ['page 3 of 2', buildPlanPayload('', 'U="A1" a="3" z="2"')],
  ['a page count that is not a number', buildPlanPayload('', 'U="A1" a="1" z="x"')],
  ['more than 20 pages', buildPlanPayload('', 'U="A1" a="1" z="21"')],
  ['several pages without a printout id', buildPlanPayload('', 'a="1" z="2"')],
  ['a custom entity', `<!DOCTYPE MP [<!ENTITY name "A">]>${buildPlanPayload('<S><M a="&name;"/></S>')}`],
  ['more than 20,000 characters', buildPlanPayload('<S/>'.repeat(5000))],
])('rejects %s', (_description, payload) => {
  expect(parseMedicationPlan(payload)).toBeUndefined();
});

test('rejects the payload truncated at any length', () => {
  const prefixes = Array.from({ length: PAYLOAD.length }, (_, length) => PAYLOAD.slice(0, length));

  expect(prefixes.filter((prefix) => parseMedicationPlan(prefix))).toEqual([]);
});

describe('properties', () => {
  const parameters = { seed: 5, numRuns: 200 };
  const escapeXml = (text: string) => text.replace(/[<&"]/g, (character) => `&#${character.charCodeAt(0)};`);

  test('the result does not depend on the text of any discarded field', () => {
    const createPayload = (text: string) =>
      `<MP v="028" U="A1"><P g="${text}" f="${text}"/><A n="${text}"/><O ai="${text}"/><S t="${text}">` +
      `<M p="1234562" i="${text}" x="${text}" r="${text}"/><R t="Paste" x="${text}"/><X t="${text}"/></S></MP>`;
    const expectedPage = parseMedicationPlan(createPayload('x'));

    expect(expectedPage?.medications).toHaveLength(2);
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(parseMedicationPlan(createPayload(`x${escapeXml(text)}`))).toEqual(expectedPage);
      }),
      parameters,
    );
  });

  test('returns every name and dose unchanged and in order', () => {
    const entry = fc.record({
      name: fc.stringMatching(/^[A-Za-zäöüßµ0-9<>&"'%/.-]{1,20}$/),
      dose: fc.record({ morning: fc.constantFrom('1', '½', '1/2', '0,5', '1000') }),
    });

    fc.assert(
      fc.property(fc.array(entry, { maxLength: 15 }), (entries) => {
        const xml = entries
          .map(({ name, dose }) => `<M a="${escapeXml(name)}" m="${dose.morning}"/>`)
          .join('');
        expect(buildPlanPage(`<S>${xml}</S>`).medications).toMatchObject(entries);
      }),
      parameters,
    );
  });

  test('rejects arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (payload) => {
        expect(parseMedicationPlan(payload)).toBeUndefined();
      }),
      parameters,
    );
  });
});
