import { buildRun } from '../../../test/builders';
import {
  buildPlanPage,
  buildPlanSession,
  buildScanContext,
  getAddedSession,
  insertPlanPages,
} from '../../../test/medicationBuilders';
import { getMedicationInserts, insertCheckedLines, removeMedicationInserts } from './insertEdits';
import {
  addPackage,
  addPlanPage,
  applyLibraryName,
  clearScanResults,
  EMPTY_SCAN_SESSION,
} from './scanSession';

const FIRST_PAGE = buildPlanPage('<S><M a="A"/><M a="B"/></S>', 'U="A1" a="1" z="2"');
const PACKAGE_SESSION = getAddedSession(addPackage(EMPTY_SCAN_SESSION, '01234562', buildScanContext()));
const LIBRARY_ENTRIES = [{ pzn: '01234562', name: 'Ramipril 5 mg', ingredient: 'Ramipril' }];

test('refuses a repeated page', () => {
  const result = addPlanPage(buildPlanSession([FIRST_PAGE]), FIRST_PAGE, buildScanContext());

  expect(result).toEqual({ status: 'refused', reason: 'pageRepeated' });
});

test.each([
  ['another printout id', 'U="B2" a="2" z="2"'],
  ['another page count', 'U="A1" a="2" z="3"'],
  ['the same id and number but other entries', 'U="A1" a="1" z="2"'],
])('refuses a page with %s as part of another plan', (_description, rootAttributes) => {
  const page = buildPlanPage('<S><M a="C"/></S>', rootAttributes);

  const result = addPlanPage(buildPlanSession([FIRST_PAGE]), page, buildScanContext());

  expect(result).toEqual({ status: 'refused', reason: 'otherPlan' });
});

test('refuses a page whose lines are all in the report', () => {
  const result = addPlanPage(EMPTY_SCAN_SESSION, FIRST_PAGE, buildScanContext(insertPlanPages([FIRST_PAGE])));

  expect(result).toEqual({ status: 'refused', reason: 'pageInReport' });
});

test('scanning a page again offers only the line that was removed from the report', () => {
  const run = insertPlanPages([FIRST_PAGE]);

  const session = buildPlanSession(
    [FIRST_PAGE],
    removeMedicationInserts(run, getMedicationInserts(run).slice(1)),
  );

  expect(session.lines).toMatchObject([{ name: 'B' }]);
});

test('keeps each step of a taper, although the PZN repeats', () => {
  const session = buildPlanSession([buildPlanPage('<S><M p="1234562" m="2"/><M p="1234562" m="1"/></S>')]);

  expect(session.lines).toMatchObject([{ dose: '2-0-0-0' }, { dose: '1-0-0-0' }]);
});

test('refuses a repeated package', () => {
  expect(addPackage(PACKAGE_SESSION, '01234562', buildScanContext())).toEqual({
    status: 'refused',
    reason: 'packageRepeated',
  });
});

test('refuses a package that is in the report', () => {
  const run = insertCheckedLines(buildRun(), PACKAGE_SESSION, { mode: 'package' });

  expect(addPackage(EMPTY_SCAN_SESSION, '01234562', buildScanContext(run))).toEqual({
    status: 'refused',
    reason: 'packageInReport',
  });
});

test('clearing the plan keeps the packages', () => {
  const session = getAddedSession(addPlanPage(PACKAGE_SESSION, FIRST_PAGE, buildScanContext()));

  expect(clearScanResults(session, 'plan')).toEqual(PACKAGE_SESSION);
});

test('names an unnamed line from the library', () => {
  const lines = PACKAGE_SESSION.lines.map((line) => applyLibraryName(line, LIBRARY_ENTRIES));

  expect(lines).toMatchObject([{ name: 'Ramipril 5 mg' }]);
});

test('prefers the name on the plan to the one in the library', () => {
  const session = buildPlanSession([buildPlanPage('<S><M p="1234562" a="Delix"/></S>')]);

  const lines = session.lines.map((line) => applyLibraryName(line, LIBRARY_ENTRIES));

  expect(lines).toMatchObject([{ name: 'Delix' }]);
});
