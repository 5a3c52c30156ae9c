import { screen } from '@testing-library/react-native';
import { buildFinding, buildNumberItem, buildTemplate, buildTextItem } from '../../../test/builders';
import { enterText, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Template } from '../../domain/template/template';
import { loadTemplates } from '../../services/storage/templateRepository';

const STROKE = buildTemplate({ id: 'stroke', name: 'Stroke' });
const HANDOVER = buildTemplate({ id: 'handover', name: 'Übergabe' });
const OTHER_STROKE = buildTemplate({ id: 'other', name: 'Stroke', items: [buildTextItem()] });
const UNFINISHED = buildTemplate({
  name: '',
  outputPattern: '{{missing}}',
  items: [
    buildFinding({ label: '' }),
    buildTextItem({ type: 'choice' }),
    buildNumberItem({ min: 2, max: 1 }),
  ],
});

async function renderList(templates: Template[]) {
  const { services, database } = await renderApp({ url: '/templates', templates });
  return {
    services,
    getStoredTemplates: () => loadTemplates(database),
    importJson: (content: unknown) => {
      services.files.fileToPick = {
        name: 'file.json',
        bytes: new TextEncoder().encode(JSON.stringify(content)),
      };
      return pressButton('Import');
    },
  };
}

async function deleteTemplate(name: string): Promise<void> {
  await pressButton(`Actions for ${name}`);
  await pressButton('Delete');
  await pressButton('Delete template');
}

test.each(['ÜBER', 'ueber', 'uber'])('finds only "Übergabe" with the query %p', async (query) => {
  await renderList([STROKE, HANDOVER]);

  await enterText('Search templates', query);

  expect(screen.getByRole('button', { name: /^Actions for/ })).toHaveAccessibleName('Actions for Übergabe');
});

test('marks only the unfinished template', async () => {
  await renderList([STROKE, UNFINISHED]);

  expect(screen.getByRole('button', { name: 'Unfinished' })).toHaveTextContent(/^Untitled/);
});

test('starts a run from an unfinished template', async () => {
  await renderApp({ templates: [UNFINISHED] });

  await pressButton(/Untitled/);

  expect(screen.getByLabelText(/^Pulse/)).toBeOnTheScreen();
});

test('stores no new template that is left untouched', async () => {
  const { getStoredTemplates } = await renderList([]);
  await pressButton('New');
  await pressButton('Protocol');

  await pressButton('Back');

  expect(await getStoredTemplates()).toEqual([]);
});

test('duplicates a template under a numbered name', async () => {
  const { getStoredTemplates } = await renderList([STROKE]);

  await pressButton('Actions for Stroke');
  await pressButton('Duplicate');

  expect(await getStoredTemplates()).toMatchObject([
    STROKE,
    { name: 'Stroke (2)', sections: STROKE.sections },
  ]);
});

test('keeps a template whose deletion is not confirmed', async () => {
  const { getStoredTemplates } = await renderList([STROKE]);

  await pressButton('Actions for Stroke');
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await getStoredTemplates()).toEqual([STROKE]);
});

test('adds a deleted starter template again without asking about the others', async () => {
  const { getStoredTemplates } = await renderList([]);
  await pressButton('Add starter templates');
  await deleteTemplate('Resuscitation');

  await pressButton('More actions');
  await pressButton('Add starter templates');

  expect((await getStoredTemplates()).at(-1)?.name).toBe('Resuscitation');
});

test('confirms a replacement as such', async () => {
  const { importJson } = await renderList([STROKE]);
  await importJson(OTHER_STROKE);

  await pressButton('Replace');

  expect(screen.getByText('Template replaced')).toBeOnTheScreen();
});

describe('export', () => {
  test('restores an identical template from its file after a deletion', async () => {
    const { services, getStoredTemplates } = await renderList([HANDOVER]);
    await pressButton('Actions for Übergabe');
    await pressButton('Export JSON');
    await deleteTemplate('Übergabe');
    expect(await getStoredTemplates()).toEqual([]);

    services.files.fileToPick = services.files.sharedFiles[0];
    await pressButton('Import');

    expect(await getStoredTemplates()).toEqual([HANDOVER]);
  });

  test('writes all templates, unfinished ones included, to one backup', async () => {
    const { services } = await renderList([STROKE, UNFINISHED]);

    await pressButton('More actions');
    await pressButton('Export all');

    const backup = JSON.parse(new TextDecoder().decode(services.files.sharedFiles[0]?.bytes));
    expect(backup.templates).toEqual([STROKE, UNFINISHED]);
  });

  test('refuses a file that would be too large to import', async () => {
    await renderList([{ ...STROKE, outputPattern: 'x'.repeat(5 * 1024 * 1024) }]);

    await pressButton('More actions');
    await pressButton('Export all');

    expect(screen.getByText('Too large for one file')).toBeOnTheScreen();
  });
});

describe('import', () => {
  const malformedFile = [HANDOVER, { ...OTHER_STROKE, kind: 'form' }];

  test('shows the path and the reason of an error', async () => {
    const { importJson } = await renderList([]);

    await importJson(malformedFile);

    expect(screen.getByText('[1].kind')).toBeOnTheScreen();
    expect(screen.getByText('Allowed: "block", "protocol", "snippet".')).toBeOnTheScreen();
  });

  test('stores nothing from a malformed file', async () => {
    const { importJson, getStoredTemplates } = await renderList([STROKE]);

    await importJson(malformedFile);

    expect(await getStoredTemplates()).toEqual([STROKE]);
  });

  test('deletes the temporary copy of a rejected file', async () => {
    const { services, importJson } = await renderList([]);

    await importJson(malformedFile);

    expect(services.files.undeletedCopies.size).toBe(0);
  });

  test('refuses Latin-1 text with the decoder of the phone', async () => {
    const { services } = await renderList([]);
    services.files.fileToPick = {
      name: 'file.json',
      bytes: new Uint8Array(Buffer.from(JSON.stringify(HANDOVER), 'latin1')),
    };

    await pressButton('Import');

    expect(screen.getByText('The file is not UTF-8 text')).toBeOnTheScreen();
  });

  test('reports a picker that fails', async () => {
    const { services } = await renderList([]);
    services.files.pickFile = () => Promise.reject(new Error('Provider is not available'));

    await pressButton('Import');

    expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
  });

  test('stores nothing when the second write fails', async () => {
    const { services, importJson, getStoredTemplates } = await renderList([STROKE]);
    services.sqlite.shouldFail = (sql) => sql.startsWith('UPDATE');

    await importJson([HANDOVER, OTHER_STROKE]);
    await pressButton('Replace');

    expect(screen.getByText('Not imported')).toBeOnTheScreen();
    expect(await getStoredTemplates()).toEqual([STROKE]);
  });

  test.each([
    ['Replace', [OTHER_STROKE, HANDOVER]],
    ['Keep both', [STROKE, HANDOVER, { ...OTHER_STROKE, name: 'Stroke (2)' }]],
    ['Cancel', [STROKE, HANDOVER]],
  ])('resolves a name conflict with %s', async (choice, expectedTemplates) => {
    const { importJson, getStoredTemplates } = await renderList([STROKE, HANDOVER]);

    await importJson(OTHER_STROKE);
    await pressButton(choice);

    expect(await getStoredTemplates()).toEqual(expectedTemplates);
  });
});
