import { buildRun } from '../../../test/builders';
import {
  buildPlanPage,
  buildPlanSession,
  buildScanContext,
  getAddedSession,
  insertPlanPages,
} from '../../../test/medicationBuilders';
import { REPORT_LABELS } from '../../i18n/reportLabels';
import { upsertInsert } from '../run/inserts';
import type { Run } from '../run/run';
import { getMedicationInserts, insertCheckedLines, updateMedicationInsert } from './insertEdits';
import { createLibraryMedicationInsert, formatMedicationInserts } from './medicationInsert';
import { addPackage, EMPTY_SCAN_SESSION, setLineChecked } from './scanSession';

const FIRST_PAGE = buildPlanPage('<S c="411"><M a="A"/></S>', 'U="A1" a="1" z="2"');
const SECOND_PAGE = buildPlanPage('<S c="411"><M a="B"/></S>', 'U="A1" a="2" z="2"');
const ALLERGY_PAGE = buildPlanPage('<S c="419"><M a="Penicillin"/></S>');
const LIBRARY_INSERT = createLibraryMedicationInsert({
  id: 'library-line',
  entry: { pzn: '01234562', name: 'Eliquis 5 mg', ingredient: 'Apixaban' },
});

function formatRunLines(run: Run): string[] {
  return formatMedicationInserts(getMedicationInserts(run), REPORT_LABELS[run.language]);
}

function formatPlanLines(sections: string): string[] {
  return formatRunLines(insertPlanPages([buildPlanPage(sections)]));
}

describe('a line', () => {
  test.each([
    ['a missing time of day as 0', '<M a="A" m="1" v="½" du="v"/>', '- A: 1-0-½-0 mg'],
    ['a range as one time of day', '<M a="A" m="1-2" v="1"/>', '- A: (1-2)-0-1-0'],
    ['a missing dose as blank', '<M a="A" du="1"/>', '- A'],
    ['a free-text dose apart from its unit', '<M a="A" t="1 at 8" du="5"/>', '- A: 1 at 8 (unit: puff)'],
    [
      'a schedule together with a free-text dose',
      '<M a="A" m="1" t="every 2nd day"/>',
      '- A: 1-0-0-0; every 2nd day',
    ],
    ['a free-text unit', '<M a="A" m="1" dud="patch"/>', '- A: 1-0-0-0 patch'],
    ['text in place of a unit code', '<M a="A" m="1" du="Tabl"/>', '- A: 1-0-0-0 Tabl'],
    ['an unknown unit code', '<M a="A" m="1" du="z"/>', '- A: 1-0-0-0 [unit code z, see plan]'],
    ['a weekly dose with its day', '<M a="A" wo="7" m="1"/>', '- A: weekly, on Sundays, 1-0-0-0'],
    ['the mark of a discarded note', '<M a="A" m="1" i="stopped"/>', '- A: 1-0-0-0 [see note on the plan]'],
    ['the PZN of an unnamed entry', '<M p="1234562"/>', '- PZN 01234562'],
    ['the PZN of an entry with only a strength', '<M p="1234562"><W s="5 mg"/></M>', '- PZN 01234562 (5 mg)'],
    ['the mark of a wrong check digit', '<M p="1234567"/>', '- PZN 01234567 [invalid PZN]'],
    ['an entry without name and PZN', '<M m="1"/>', '- Unnamed medication: 1-0-0-0'],
    ['all ingredients', '<M a="Duo"><W w="A" s="5 mg"/><W w="B" s="1 g"/></M>', '- Duo (A 5 mg + B 1 g)'],
    [
      'a name that is the ingredient once',
      '<M a="Ramipril"><W w="Ramipril" s="5 mg"/></M>',
      '- Ramipril 5 mg',
    ],
    [
      'both strengths when they differ',
      '<M a="Ramipril 50"><W w="Ramipril" s="5"/></M>',
      '- Ramipril 50 (Ramipril 5)',
    ],
    [
      'an unreadable dose without a guess',
      '<M a="A" m="1\uFFFD"/>',
      '- A: 1?-0-0-0 [? = unreadable character]',
    ],
    ['an unreadable name without a guess', '<M a="A 50 \uFFFDg"/>', '- A 50 ?g [? = unreadable character]'],
  ])('prints %s', (_description, entry, expectedLine) => {
    expect(formatPlanLines(`<S>${entry}</S>`)).toEqual(['From the medication plan:', expectedLine]);
  });

  test('says weekly under the weekly heading, even without a weekday', () => {
    expect(formatPlanLines('<S c="425"><M a="A" m="1"/></S>')).toContain('- A: weekly, 1-0-0-0');
  });

  test('puts an intake tag before the dose', () => {
    const run = updateMedicationInsert(buildRun({ inserts: [LIBRARY_INSERT] }), 'library-line', {
      dose: '1-0-1-0',
      intakeTags: ['discontinued'],
    });

    expect(formatRunLines(run)).toEqual([
      'Medications:',
      '- Eliquis 5 mg (Apixaban): discontinued, previously 1-0-1-0',
    ]);
  });

  test('uses the language of the run', () => {
    const page = buildPlanPage('<S c="425"><M a="MTX" wo="1" m="1" du="1"/></S>');

    expect(formatRunLines(insertPlanPages([page], buildRun({ language: 'de' })))).toEqual([
      'Laut Medikationsplan:',
      'Wöchentliche Anwendung:',
      '- MTX: wöchentlich, montags, 1-0-0-0 Stück',
    ]);
  });
});

describe('headings', () => {
  test('an entry without a heading does not fall under the heading before it', () => {
    expect(formatPlanLines('<S c="419"><M a="A"/></S><S><M a="B"/><M a="C"/></S>')).toEqual([
      'From the medication plan:',
      'Allergy notes:',
      '- A',
      'Other entries on the plan:',
      '- B',
      '- C',
    ]);
  });

  test('an entry under a free-text heading stands apart from the regular entries', () => {
    expect(formatPlanLines('<S><M a="A"/></S><S t="Stopped"><M a="B"/></S>').slice(1)).toEqual([
      '- A',
      'Under a custom heading (see plan):',
      '- B [see note on the plan]',
    ]);
  });

  test('an unknown heading code stays in the report', () => {
    expect(formatPlanLines('<S c="499"><M a="A"/></S>')).toContain('Heading 499 (see plan):');
  });

  test('a heading that holds only free text stays in the report', () => {
    expect(formatPlanLines('<S><M a="A"/></S><S c="419"><X t="No penicillin"/></S>')).toContain(
      'Allergy notes: 1 free-text line not copied, see the plan.',
    );
  });

  test('a package does not fall under the last heading of a plan', () => {
    const session = getAddedSession(addPackage(EMPTY_SCAN_SESSION, '01234562', buildScanContext()));

    const run = insertCheckedLines(insertPlanPages([ALLERGY_PAGE]), session, { mode: 'package' });

    expect(formatRunLines(run).slice(-3)).toEqual(['- Penicillin', 'Medication packages:', '- PZN 01234562']);
  });

  test('a library entry does not fall under the last heading of a plan', () => {
    const run = upsertInsert(insertPlanPages([ALLERGY_PAGE]), LIBRARY_INSERT);

    expect(formatRunLines(run).slice(-3)).toEqual([
      '- Penicillin',
      'Other medications:',
      '- Eliquis 5 mg (Apixaban)',
    ]);
  });

  test('a plan with an unchecked line is called an excerpt', () => {
    const session = buildPlanSession([buildPlanPage('<S><M a="A"/><M a="B"/></S>')]);

    const run = insertCheckedLines(buildRun(), setLineChecked(session, session.lines[0]?.id ?? '', false), {
      mode: 'plan',
    });

    expect(formatRunLines(run)).toEqual(['From the medication plan (excerpt):', '- B']);
  });
});

describe('pages', () => {
  const completePlanLines = ['From the medication plan:', 'As-needed medication:', '- A', '- B'];

  test('prints pages in their own order, not in the order of scanning', () => {
    expect(formatRunLines(insertPlanPages([SECOND_PAGE, FIRST_PAGE]))).toEqual(completePlanLines);
  });

  test('names a missing page', () => {
    expect(formatRunLines(insertPlanPages([FIRST_PAGE])).at(-1)).toBe(
      'Medication plan incomplete: page 2 of 2 missing.',
    );
  });

  test('a page that is inserted later is no longer missing', () => {
    const run = insertPlanPages([FIRST_PAGE], insertPlanPages([SECOND_PAGE]));

    expect(formatRunLines(run)).toEqual(completePlanLines);
  });

  test('a later page without medication is no longer missing', () => {
    const run = insertPlanPages([buildPlanPage('', 'U="A1" a="2" z="2"')], insertPlanPages([FIRST_PAGE]));

    expect(formatRunLines(run)).toEqual(['From the medication plan:', 'As-needed medication:', '- A']);
  });

  test('a later page joins the section of the earlier one', () => {
    const run = insertCheckedLines(buildRun(), buildPlanSession([FIRST_PAGE]), {
      mode: 'plan',
      sectionId: 'history',
    });

    const { inserts } = insertPlanPages([SECOND_PAGE], run);

    expect(inserts.map((insert) => insert.sectionId)).toEqual(['history', 'history']);
  });

  test('a page of another plan does not complete the inserted one', () => {
    const otherPage = buildPlanPage('<S><M a="B"/></S>', 'U="B2" a="2" z="2"');

    expect(formatRunLines(insertPlanPages([otherPage], insertPlanPages([FIRST_PAGE])))).toEqual([
      'From the medication plan:',
      'As-needed medication:',
      '- A',
      'Medication plan incomplete: page 2 of 2 missing.',
      'From another medication plan:',
      '- B',
      'Medication plan incomplete: page 1 of 2 missing.',
    ]);
  });
});
