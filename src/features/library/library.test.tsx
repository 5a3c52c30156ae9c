import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildRun } from '../../../test/builders';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { buildLibraryEntries } from '../../../test/libraryFixtures';
import { renderLibrary } from '../../../test/renderLibrary';

const SEARCH_LABEL = 'Name, ingredient or PZN';

describe('list', () => {
  test('shows only the entries that match the search', async () => {
    await renderLibrary();

    await enterText(SEARCH_LABEL, 'saeure');

    expect(screen.getByRole('button', { name: / mg/ })).toHaveTextContent(/^ASS 100 mg/);
  });

  test('offers all categories when the chosen one has no match', async () => {
    await renderLibrary();
    await pressControl('tab', 'Gerinnung');
    await enterText(SEARCH_LABEL, 'concor');

    await pressButton('Search all categories');

    expect(screen.getByText('Concor 2,5 mg')).toBeOnTheScreen();
  });

  test('filters by a category that has no chip of its own', async () => {
    const entries = buildLibraryEntries(10).map((entry, index) => ({ ...entry, category: `Group ${index}` }));
    await renderLibrary({ entries });
    await pressControl('tab', 'More categories');

    await pressButton('Group 9');

    expect(screen.getByText(/^Lösung/)).toHaveTextContent('Lösung 000009');
  });

  test('leaves a category when its last entry is deleted', async () => {
    await renderLibrary();
    await pressControl('tab', 'Gerinnung');
    await pressButton(/ASS 100 mg/);
    await pressButton('Delete medication');

    await pressButton('Delete');

    expect(screen.getByRole('tab', { name: 'All 2' })).toBeSelected();
  });

  test('loads again after a storage failure', async () => {
    const { services } = await renderLibrary();
    services.sqlite.shouldFail = () => true;
    await enterText(SEARCH_LABEL, 'concor');
    services.sqlite.shouldFail = () => false;

    await pressButton('Try again');

    expect(screen.getByText('Concor 2,5 mg')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('lists the first entry after it is saved', async () => {
    await renderLibrary({ entries: [] });
    await pressButton('Add medication');
    await enterText('PZN', '01234562');
    await enterText('Name', 'Ramipril 5 mg');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Ramipril 5 mg/ })).toBeOnTheScreen();
  });

  test('lists an edited name', async () => {
    await renderLibrary();
    await pressButton(/ASS 100 mg/);
    await enterText('Name', 'Aspirin');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /11111116/ })).toHaveTextContent(/^Aspirin/);
  });

  test('flags a wrong check digit at the eighth digit', async () => {
    await renderLibrary();
    await pressButton('Add');

    await enterText('PZN', '01234563');

    expect(screen.getByText('Invalid PZN: the check digit does not match.')).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await renderLibrary();
    await pressButton('Add');
    await enterText('PZN', '33333337');

    await pressButton('Save');

    expect(screen.getByText('The name is missing.')).toBeOnTheScreen();
  });

  test('opens the existing entry for a duplicate PZN', async () => {
    await renderLibrary();
    await pressButton('Add');
    await enterText('PZN', '11111116');

    await pressButton('Open existing entry');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('ASS 100 mg');
  });

  test('withdraws the duplicate notice once a refused PZN is changed', async () => {
    await renderLibrary();
    await pressButton('Add');
    await enterText('PZN', '11111116');
    await enterText('Name', 'Ramipril');
    await pressButton('Save');

    await enterText('PZN', '33333337');

    expect(screen.queryByText('This PZN is already in the library')).toBeNull();
  });

  test('keeps the input when closing is cancelled', async () => {
    await renderLibrary();
    await pressButton('Add');
    await enterText('Name', 'Ramipril');
    await pressButton('Close');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramipril');
  });

  test('reports a failed save', async () => {
    const { services } = await renderLibrary();
    await pressButton(/ASS 100 mg/);
    services.sqlite.shouldFail = (sql) => sql.startsWith('INSERT');

    await pressButton('Save');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

describe('during a run', () => {
  test('inserts an entry from the library tab', async () => {
    const { runStore } = await renderLibrary({ run: buildRun() });

    await pressButton('Insert Concor 2,5 mg into report');

    expect(runStore.getState().run?.inserts).toMatchObject([{ name: 'Concor 2,5 mg (Bisoprolol)' }]);
  });

  test('inserts the entries of several searches into the given section', async () => {
    const { runStore } = await renderLibrary({ run: buildRun(), url: '/pick-medication?sectionId=exam' });
    await pressControl('checkbox', /Concor/);
    await enterText(SEARCH_LABEL, 'ass');
    await pressControl('checkbox', /ASS/);

    await pressButton('Insert 2 medications');

    expect(runStore.getState().run?.inserts).toMatchObject([
      { pzn: '22222221', sectionId: 'exam' },
      { pzn: '11111116', sectionId: 'exam' },
    ]);
  });

  test('keeps the selection when the picker is closed and reopened', async () => {
    await renderLibrary({ run: buildRun(), url: '/pick-medication' });
    await pressControl('checkbox', /Concor/);
    await pressButton('Close');

    act(() => router.push('/pick-medication'));

    expect(await screen.findByRole('checkbox', { name: /Concor/ })).toBeChecked();
  });

  test('wipes the search text when the run ends', async () => {
    const { runStore } = await renderLibrary({ run: buildRun() });
    await enterText(SEARCH_LABEL, 'Concor');

    act(() => runStore.getState().actions.clearRun());

    expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  test('selects an entry that is added from a search without a match', async () => {
    await renderLibrary({ run: buildRun(), url: '/pick-medication' });
    await enterText(SEARCH_LABEL, 'Ramipril');
    await pressButton('Add medication');
    await enterText('PZN', '33333337');

    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /Ramipril/ })).toBeChecked();
  });

  test('keeps the search and its result out of the query cache', async () => {
    const { queryClient } = await renderLibrary({ run: buildRun(), url: '/pick-medication' });

    await enterText(SEARCH_LABEL, 'Concor');

    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Concor');
  });
});
