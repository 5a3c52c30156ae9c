import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildRun } from '../../../test/builders';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  scanCode,
  settleApp,
} from '../../../test/interactions';
import { AMLODIPINE } from '../../../test/libraryFixtures';
import { buildPlanPage, buildPlanPayload, insertPlanPages } from '../../../test/medicationBuilders';
import { renderApp } from '../../../test/renderApp';
import { readPreviewText } from '../../../test/reportPreview';
import { findLibraryEntriesByPzn, saveLibraryEntry } from '../../services/storage/libraryRepository';

const TWO_DRUGS = '<S><M a="Ramipril" m="1" du="1"/><M a="Metformin" v="1" du="1"/></S>';
const PZN_ONLY = '<S><M p="1234562" m="1"/></S>';

async function scanPlan(sections: string, rootAttributes?: string) {
  const app = await renderApp({ url: '/scanner?mode=plan', run: buildRun() });
  await scanCode(app.services.camera, buildPlanPayload(sections, rootAttributes));
  return app;
}

describe('acceptance check 7', () => {
  test('a plan with two drugs lists two medication lines', async () => {
    await scanPlan(TWO_DRUGS);

    const rows = screen.getAllByRole('checkbox');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Ramipril.*1-0-0-0 piece/);
    expect(rows[1]).toHaveTextContent(/Metformin.*0-0-1-0 piece/);
  });

  test("the patient's name is neither on the screen nor in memory", async () => {
    const { scanStore } = await scanPlan(TWO_DRUGS);

    expect(screen.getByText('Ramipril')).toBeOnTheScreen();
    expect(screen.queryByText(/Erika|Mustermann/)).toBeNull();
    expect(JSON.stringify(scanStore.getState())).not.toMatch(/Erika|Mustermann/);
  });
});

test('a truncated code shows the error and no line', async () => {
  const { services } = await renderApp({ url: '/scanner' });

  await scanCode(services.camera, buildPlanPayload(TWO_DRUGS).slice(0, -20));

  expect(screen.getByText('Not a medication plan code.')).toBeOnTheScreen();
  expect(screen.queryByText('Ramipril')).toBeNull();
});

test('inserts only the checked lines', async () => {
  await scanPlan(TWO_DRUGS);

  await pressControl('checkbox', /Ramipril/);
  await pressButton('Insert 1 medication');

  expect(await readPreviewText()).toBe('From the medication plan (excerpt):\n- Metformin: 0-0-1-0 piece');
});

test('one tap marks a line with a note as discontinued', async () => {
  await scanPlan('<S><M a="Apixaban" m="1" i="stopped"/></S>');

  await pressControl('checkbox', 'Discontinued: Apixaban');
  await pressButton('Insert 1 medication');

  expect(await readPreviewText()).toContain(
    '- Apixaban: discontinued, previously 1-0-0-0 [see note on the plan]',
  );
});

test('takes the name of a PZN from the library', async () => {
  const { services, database } = await renderApp({ url: '/scanner', run: buildRun() });
  await saveLibraryEntry(database, AMLODIPINE);

  await scanCode(services.camera, buildPlanPayload(PZN_ONLY));
  await pressButton('Insert 1 medication');

  expect(await readPreviewText()).toContain('- Amlodipin 5 mg: 1-0-0-0');
});

test('a name typed in the review goes into the report but not into the library', async () => {
  const { database } = await scanPlan(PZN_ONLY);

  await pressButton('Name for PZN 01234562');
  await enterText('Name and strength', 'Torasemid 10 mg');
  await pressButton('Done');
  await pressButton('Insert 1 medication');

  expect(await readPreviewText()).toContain('- Torasemid 10 mg: 1-0-0-0');
  expect(await findLibraryEntriesByPzn(database, ['01234562'])).toEqual([]);
});

test('refuses the page of another plan', async () => {
  const { services } = await scanPlan(TWO_DRUGS, 'U="A1" a="1" z="2"');

  await pressButton('Scan');
  await scanCode(services.camera, buildPlanPayload(PZN_ONLY, 'U="B2" a="2" z="2"'));

  expect(screen.getByText(/belongs to a different plan/)).toBeOnTheScreen();
});

test('a later page without medication completes the plan in the report', async () => {
  const run = insertPlanPages([buildPlanPage(PZN_ONLY, 'U="A1" a="1" z="2"')]);
  const { services } = await renderApp({ url: '/run', run });

  await pressButton('Scan');
  await scanCode(services.camera, buildPlanPayload('', 'U="A1" a="2" z="2"'));
  await pressButton('Update the report');

  expect(await readPreviewText()).toBe('From the medication plan:\n- PZN 01234562: 1-0-0-0');
});

test('closing the scanner keeps the lines', async () => {
  await scanPlan(TWO_DRUGS);

  await pressButton('Close');
  act(() => router.push('/scanner'));
  await settleApp();

  expect(screen.getByText('Ramipril')).toBeOnTheScreen();
});

test('the lines are wiped with the run', async () => {
  const { runStore, scanStore } = await scanPlan(TWO_DRUGS);

  act(() => runStore.getState().actions.clearRun());
  await settleApp();

  expect(JSON.stringify(scanStore.getState())).not.toContain('Ramipril');
});

test('without a run, the lines are wiped after the draft lifetime', async () => {
  const { services } = await renderApp({ url: '/scanner', settings: { draftTtlMin: 5 } });
  await scanCode(services.camera, buildPlanPayload(TWO_DRUGS));
  expect(screen.getByText('Ramipril')).toBeOnTheScreen();

  await advanceTime(301_000);

  expect(screen.queryByText('Ramipril')).toBeNull();
});

describe('after insertion', () => {
  const renderRun = () => renderApp({ url: '/run', run: insertPlanPages([buildPlanPage(TWO_DRUGS)]) });

  test('a dose can be edited', async () => {
    await renderRun();

    await pressButton(/^Ramipril/);
    await enterText('Dose', '2-0-0-0');
    await pressButton('Done');

    expect(await readPreviewText()).toContain('- Ramipril: 2-0-0-0\n');
  });

  test('a line can be removed', async () => {
    await renderRun();

    await pressButton(/^Ramipril/);
    await pressButton('Remove from report');
    await pressButton('Remove');

    expect(await readPreviewText()).toBe('From the medication plan (excerpt):\n- Metformin: 0-0-1-0 piece');
  });

  test('the whole plan can be removed', async () => {
    await renderRun();

    await pressButton('Remove all: From the medication plan');
    await pressButton('Remove');

    expect(screen.getByText('Nothing recorded yet.')).toBeOnTheScreen();
  });
});
