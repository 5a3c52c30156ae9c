import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeAppState,
  enterText,
  pressButton,
  pressControl,
  settleApp,
} from '../../../test/interactions';
import { renderEditor } from '../../../test/renderEditor';

test.each([
  [799, 'Test protocol'],
  [800, 'Stroke'],
])('has stored, %i ms after the last input, the name %p', async (pauseMs, expectedName) => {
  const { getStoredTemplate } = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Str');
  await advanceTime(500);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Stroke');
  await advanceTime(pauseMs);

  expect((await getStoredTemplate())?.name).toBe(expectedName);
});

test('shows "Saving …" until the edit is stored', async () => {
  const { waitForSave } = await renderEditor();

  await enterText('Name', 'Stroke');
  expect(screen.getByText('Saving …')).toBeOnTheScreen();
  await waitForSave();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('saves at once on leaving the screen', async () => {
  const { getStoredTemplate } = await renderEditor();
  await enterText('Name', 'Stroke');

  await pressButton('Back');

  expect((await getStoredTemplate())?.name).toBe('Stroke');
});

test('saves at once on leaving the foreground', async () => {
  const { getStoredTemplate } = await renderEditor();
  await enterText('Name', 'Stroke');

  changeAppState('background');
  await settleApp();

  expect((await getStoredTemplate())?.name).toBe('Stroke');
});

test('saves a finding that was typed but not confirmed with Enter', async () => {
  const { getStoredTemplate } = await renderEditor();
  await enterText('New finding', 'Skin: warm');

  await pressButton('Back');

  expect((await getStoredTemplate())?.sections[0]?.items[1]).toMatchObject({
    label: 'Skin',
    normalText: 'warm',
  });
});

test('raises the version once for all saves of one visit', async () => {
  const { waitForSave } = await renderEditor();
  await enterText('Name', 'Str');
  await waitForSave();

  await enterText('Name', 'Stroke');

  expect((await waitForSave())?.version).toBe(2);
});

describe('when storage fails', () => {
  async function editWithoutStorage() {
    const editor = await renderEditor();
    editor.services.sqlite.shouldFail = (sql) => sql.startsWith('INSERT');
    await enterText('Name', 'Stroke');
    return editor;
  }

  test('shows that the edit is not saved', async () => {
    const { waitForSave } = await editWithoutStorage();

    await waitForSave();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('saves on a retry', async () => {
    const { services, waitForSave, getStoredTemplate } = await editWithoutStorage();
    await waitForSave();
    services.sqlite.shouldFail = () => false;

    await pressButton('Try again');

    expect((await getStoredTemplate())?.name).toBe('Stroke');
  });

  test('reports in the list an edit that failed on leaving', async () => {
    await editWithoutStorage();

    await pressButton('Back');
    await pressControl('tab', 'Templates');

    expect(screen.getByText('Changes to “Stroke” are not saved')).toBeOnTheScreen();
  });

  test('exports the unsaved edit in a backup', async () => {
    const { services } = await editWithoutStorage();
    await pressButton('Back');
    await pressControl('tab', 'Templates');

    await pressButton('More actions');
    await pressButton('Export all');

    const backup = JSON.parse(new TextDecoder().decode(services.files.sharedFiles[0]?.bytes));
    expect(backup.templates).toMatchObject([{ name: 'Stroke' }]);
  });

  test('reopens the editor with the unsaved edit', async () => {
    await editWithoutStorage();
    await pressButton('Back');
    await pressControl('tab', 'Templates');

    await pressButton('Actions for Stroke');
    await pressButton('Edit');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stroke');
  });
});
