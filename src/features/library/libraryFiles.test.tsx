import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl } from '../../../test/interactions';
import { AMLODIPINE, ASPIRIN, buildBackupBytes, loadAllEntries } from '../../../test/libraryFixtures';
import { renderLibrary } from '../../../test/renderLibrary';
import type { TestServices } from '../../../test/testServices';

async function chooseMenuAction(name: RegExp): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

async function pickFile(services: TestServices, content: Uint8Array | string): Promise<void> {
  services.files.fileToPick = { name: 'library', bytes: new Uint8Array(Buffer.from(content)) };
  await chooseMenuAction(typeof content === 'string' ? /Import CSV/ : /Restore backup/);
}

function delayStatements({ sqlite }: TestServices, delayMs: number): void {
  const executeSql = sqlite.executeSql.bind(sqlite);
  sqlite.executeSql = async (sql, parameters) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return executeSql(sql, parameters);
  };
}

test('gives back 3 entries after they were backed up and cleared', async () => {
  const { services } = await renderLibrary();
  await chooseMenuAction(/Back up/);
  await chooseMenuAction(/Delete all/);
  await pressButton('Delete all');
  services.files.fileToPick = services.files.sharedFiles[0];

  await pressButton('Import CSV or backup');
  await pressButton('Add to library');

  expect(screen.getAllByRole('button', { name: / mg/ })).toHaveLength(3);
});

test('names the backup after the local date', async () => {
  const { services } = await renderLibrary();
  jest.setSystemTime(new Date(2027, 0, 4, 0, 30));

  await chooseMenuAction(/Back up/);

  expect(services.files.sharedFiles[0]?.name).toBe('medications-2027-01-04.jsonl.gz');
});

test('reports a backup that could not be made', async () => {
  const { services } = await renderLibrary();
  services.sqlite.shouldFail = (sql) => sql.includes('json_object');

  await chooseMenuAction(/Back up/);

  expect(screen.getByText('No backup was made')).toBeOnTheScreen();
});

test('shows how many entries a replace would delete', async () => {
  const { services } = await renderLibrary();
  await pickFile(services, buildBackupBytes([ASPIRIN]));

  await pressControl('radio', 'Replace');

  expect(screen.getByLabelText('Will be deleted: 2')).toBeOnTheScreen();
});

test('changes nothing when the preview is closed', async () => {
  const { services, database } = await renderLibrary({ entries: [AMLODIPINE] });
  await pickFile(services, buildBackupBytes([ASPIRIN]));

  await pressButton('Close');

  expect(await loadAllEntries(database)).toEqual([AMLODIPINE]);
});

test('merges a CSV file by default', async () => {
  const { services } = await renderLibrary();
  await pickFile(services, 'PZN;Name\n33333337;Ramipril');

  await pressButton('Merge into library');

  expect(screen.getByRole('tab', { name: 'All 4' })).toBeOnTheScreen();
});

test.each([
  ['a truncated backup', buildBackupBytes([ASPIRIN]).slice(0, -9), 'The backup is incomplete or damaged'],
  ['an invalid row', 'PZN;Name\n\n01234563;Ramipril', 'Row 3'],
  [
    'a Latin-1 file',
    Buffer.from('PZN;Name\n01234562;Folsäure\n', 'latin1'),
    /Save As and the type “CSV UTF-8”/,
  ],
])('explains the refusal of %s', async (_description, content, expectedText) => {
  const { services } = await renderLibrary();

  await pickFile(services, content);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['PZN;Name\n33333337;Ramipril', 'invalid'])('deletes the temporary copy of %j', async (content) => {
  const { services } = await renderLibrary();

  await pickFile(services, content);

  expect(services.files.undeletedCopies.size).toBe(0);
});

test('imports on the second attempt after a write failure', async () => {
  const { services } = await renderLibrary({ entries: [AMLODIPINE] });
  await pickFile(services, buildBackupBytes([ASPIRIN]));
  services.sqlite.shouldFail = (sql) => sql === 'COMMIT';
  await pressButton('Merge into library');
  await screen.findByText('Not saved');
  services.sqlite.shouldFail = () => false;

  await pressButton('Merge into library');

  expect(screen.getByText('ASS 100 mg')).toBeOnTheScreen();
});

describe('a slow replace', () => {
  async function startSlowReplace() {
    const { services, database } = await renderLibrary({ entries: [AMLODIPINE] });
    await pickFile(services, buildBackupBytes([ASPIRIN]));
    await pressControl('radio', 'Replace');
    delayStatements(services, 100);
    await pressButton('Replace and delete 1');
    await screen.findByRole('button', { name: 'Stop' });
    return database;
  }

  test('leaves the library unchanged when it is stopped', async () => {
    const database = await startSlowReplace();

    await pressButton('Stop');

    const entries = loadAllEntries(database);
    await advanceTime(2000);
    expect(await entries).toEqual([AMLODIPINE]);
  });

  test('continues when closing its sheet is not confirmed', async () => {
    const database = await startSlowReplace();

    await pressButton('Close');

    const entries = loadAllEntries(database);
    await advanceTime(2000);
    expect(await entries).toEqual([ASPIRIN]);
  });
});
