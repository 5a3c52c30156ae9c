import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildFinding, buildNumberItem, buildSection, buildTemplate } from '../../../test/builders';
import { enterText, pressButton, pressControl, settleApp } from '../../../test/interactions';
import { renderEditor } from '../../../test/renderEditor';
import type { Item, Template } from '../../domain/template/template';
import { loadTemplates } from '../../services/storage/templateRepository';

const HOSPITAL: Item = { id: 'hospital', type: 'variable', label: 'Hospital' };
const TWO_SECTIONS = buildTemplate({
  sections: [
    buildSection({ items: [buildFinding(), buildNumberItem()] }),
    buildSection({ id: 'course', title: 'Course' }),
  ],
});

function getLabels(template: Template | undefined): string[][] | undefined {
  return template?.sections.map(({ items }) => items.map(({ label }) => label));
}

async function submitLine(fieldLabel: string, line: string): Promise<void> {
  await enterText(fieldLabel, line);
  fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing');
  await settleApp();
}

describe('fast entry', () => {
  test('adds a finding with each Enter', async () => {
    const { waitForSave } = await renderEditor();

    await submitLine('New finding', 'Skin: warm');
    await submitLine('New finding', 'Speech: clear');

    expect(getLabels(await waitForSave())).toEqual([['Pupils', 'Skin', 'Speech']]);
  });

  test('adds pasted lines as one undo step', async () => {
    const { waitForSave } = await renderEditor();
    await enterText('New finding', 'Skin: warm\nSpeech: clear');

    await pressButton('Undo');
    expect(getLabels(await waitForSave())).toEqual([['Pupils']]);
    await pressButton('Redo');

    expect(getLabels(await waitForSave())).toEqual([['Pupils', 'Skin', 'Speech']]);
  });

  test('stores no U+FFFD from pasted text', async () => {
    const { waitForSave } = await renderEditor();

    await submitLine('New finding', '\uFFFDdem');

    expect(getLabels(await waitForSave())).toEqual([['Pupils', '?dem']]);
  });

  test('refuses a paste that would exceed 5,000 items', async () => {
    const { waitForSave } = await renderEditor();

    await enterText('New finding', 'Skin\n'.repeat(5000));

    expect(screen.getByText('The template would be too large')).toBeOnTheScreen();
    expect(getLabels(await waitForSave())).toEqual([['Pupils']]);
  });
});

describe('an item', () => {
  test('is built as a choice from the typed label and options', async () => {
    const { waitForSave } = await renderEditor(buildTemplate({ items: [] }));
    await enterText('New finding', 'Side');
    await pressButton('Add item: Choice');

    await enterText('Options', 'left\nnone\nrihgt');
    await enterText('Option 3', 'right');
    await pressButton('Remove none');
    await pressButton('Move right up');
    await pressControl('switch', 'Multiple choice');

    expect((await waitForSave())?.sections[0]?.items).toEqual([
      { id: 'side', type: 'choice', label: 'Side', options: ['right', 'left'], multi: true },
    ]);
  });

  test('takes every property of a number', async () => {
    const { waitForSave } = await renderEditor();
    await pressButton('Pupils');

    await pressControl('radio', 'Number');
    await enterText('Label', 'Temperature');
    await enterText('Unit', '°C');
    await enterText('Minimum', '5');
    await pressButton('Minimum: change sign');
    await enterText('Maximum', '42,5');
    await pressButton('Choose input');
    await pressControl('checkbox', 'Temperature (°C)');
    await pressControl('switch', 'Required');

    expect((await waitForSave())?.sections[0]?.items).toEqual([
      {
        id: 'temperature',
        type: 'number',
        label: 'Temperature',
        unit: '°C',
        min: -5,
        max: 42.5,
        scoreInput: 'temperature',
        required: true,
      },
    ]);
  });

  test('shows its error in its row', async () => {
    await renderEditor(buildTemplate({ items: [buildNumberItem()] }));
    await pressButton('Pulse');

    await enterText('Minimum', '301');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Pulse' })).toHaveTextContent(/Minimum is above maximum/);
  });

  test('moves with an accessibility action', async () => {
    const { waitForSave } = await renderEditor(TWO_SECTIONS);
    await pressButton('Exam');

    fireEvent(screen.getByRole('button', { name: 'Pupils' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(getLabels(await waitForSave())).toEqual([['Pulse', 'Pupils'], []]);
  });

  test.each([
    [['Move down'], [['Pulse', 'Pupils'], []]],
    [
      ['Move to section', 'Course'],
      [['Pulse'], ['Pupils']],
    ],
    [['Duplicate'], [['Pupils', 'Pupils', 'Pulse'], []]],
    [
      ['Move down', 'Delete item'],
      [['Pulse'], []],
    ],
  ])('follows the actions %j', async (actions, expectedLabels) => {
    const { waitForSave } = await renderEditor(TWO_SECTIONS);

    for (const name of ['Exam', 'Pupils', ...actions]) {
      await pressButton(name);
    }

    expect(getLabels(await waitForSave())).toEqual(expectedLabels);
  });
});

describe('a section', () => {
  test('takes every property', async () => {
    const { waitForSave } = await renderEditor(buildTemplate({ items: [] }));
    await enterText('Section title', 'Vital signs');
    await pressButton('Section options');

    await enterText('Short title for the jump bar', 'Vitals');
    await pressControl('switch', 'Optional');
    await pressControl('checkbox', 'NEWS2');

    expect((await waitForSave())?.sections).toEqual([
      {
        id: 'vital_signs',
        title: 'Vital signs',
        shortTitle: 'Vitals',
        optional: true,
        insertSources: ['news2'],
        items: [],
      },
    ]);
  });

  test.each([
    [['Move down'], ['course', 'exam']],
    [['Duplicate'], ['exam', 'exam_2', 'course']],
    [['Delete section', 'Delete'], ['course']],
  ])('follows the actions %j', async (actions, expectedIds) => {
    const { waitForSave } = await renderEditor(TWO_SECTIONS);

    for (const name of ['Exam', 'Section options', ...actions]) {
      await pressButton(name);
    }

    expect((await waitForSave())?.sections.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('closes the keyboard when it is opened', async () => {
    await renderEditor(TWO_SECTIONS);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Course');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('is saved as a block', async () => {
    const { database } = await renderEditor();
    await pressButton('Section options');

    await pressButton('Save as block');

    expect(await loadTemplates(database)).toMatchObject([
      { kind: 'protocol' },
      { kind: 'block', name: 'Exam' },
    ]);
  });

  test('is inserted from a stored block', async () => {
    const block = buildTemplate({ id: 'block', kind: 'block', name: 'Vitals', items: [buildNumberItem()] });
    const { waitForSave } = await renderEditor(buildTemplate(), [block]);

    await pressButton('Insert block');
    await pressButton('Vitals');

    expect(getLabels(await waitForSave())).toEqual([['Pupils'], ['Pulse']]);
  });

  test('turns to its last page when findings are added', async () => {
    await renderEditor();

    await enterText('New finding', 'Skin\n'.repeat(59));

    expect(screen.getByText('36–60 of 60')).toBeOnTheScreen();
  });
});

describe('a placeholder', () => {
  test('is inserted at the cursor from its chip', async () => {
    await renderEditor(buildTemplate({ outputPattern: 'To .', items: [HOSPITAL] }));
    await pressControl('tab', 'Pattern');
    const field = screen.getByLabelText('Pattern (optional)');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });

    await pressButton('Insert placeholder: Hospital');

    expect(field).toHaveDisplayValue('To {{hospital}}.');
  });

  test('prints the sample of a renamed variable in the preview beside the form', async () => {
    await renderEditor(buildTemplate({ outputPattern: 'To {{hospital}}.', items: [HOSPITAL] }));
    await pressButton('Hospital');

    await enterText('Label', 'Clinic');
    await pressButton('Done');

    expect(screen.getByText('To [Clinic].')).toBeOnTheScreen();
  });

  test('is flagged when it names a finding', async () => {
    await renderEditor();
    await pressControl('tab', 'Pattern');

    await enterText('Pattern (optional)', '{{pupils}}');

    expect(screen.getByText('Unknown placeholder {{pupils}}')).toBeOnTheScreen();
  });

  test('is flagged in a label', async () => {
    await renderEditor();
    await pressButton('Pupils');

    await enterText('Label', 'Pupils {{side}}');

    expect(screen.getByText('Placeholders do not work in labels or options')).toBeOnTheScreen();
  });

  test('is flagged until its variable is created', async () => {
    await renderEditor(buildTemplate({ kind: 'snippet', sections: [] }));
    await enterText('Snippet text', 'To {{ward}}');
    expect(screen.getByText('Unknown placeholder {{ward}}')).toBeOnTheScreen();

    await pressButton('Create variable “ward”');

    expect(screen.queryByText(/Unknown placeholder/)).toBeNull();
  });
});
