import { buildTemplate, buildTextItem } from '../../../test/builders';
import { applyEdit, createEditHistory, type EditHistory, redoEdit, undoEdit } from './editHistory';
import { renameItem } from './itemEdits';
import { updateTemplate } from './templateEdits';

const INITIAL_HISTORY = createEditHistory(buildTemplate({ name: 'Initial' }));

function setNames(history: EditHistory, names: string[], mergeKey?: string): EditHistory {
  return names.reduce(
    (current, name) => applyEdit(current, (template) => updateTemplate(template, { name }), mergeKey),
    history,
  );
}

test('undoes one edit at a time', () => {
  expect(undoEdit(setNames(INITIAL_HISTORY, ['A', 'B'])).present.name).toBe('A');
});

test('redoes an undone edit', () => {
  expect(redoEdit(undoEdit(setNames(INITIAL_HISTORY, ['A']))).present.name).toBe('A');
});

test('has nothing to redo after a new edit', () => {
  expect(setNames(undoEdit(setNames(INITIAL_HISTORY, ['A'])), ['B']).future).toEqual([]);
});

test('undoes consecutive edits with one merge key together', () => {
  expect(undoEdit(setNames(INITIAL_HISTORY, ['A', 'AB'], 'name')).present.name).toBe('Initial');
});

test('records no step for typing that ends at the initial text', () => {
  expect(setNames(INITIAL_HISTORY, ['Initials', 'Initial'], 'name').past).toEqual([]);
});

test('keeps the last 200 steps', () => {
  const names = Array.from({ length: 250 }, (_, index) => String(index));

  expect(setNames(INITIAL_HISTORY, names).past).toHaveLength(200);
});

test('leaves a placeholder alone that matches only a half-typed label', () => {
  const initialHistory = createEditHistory(
    buildTemplate({ outputPattern: '{{dose}} {{notes}}', items: [buildTextItem()] }),
  );

  const { present } = ['Dose', 'Dose unit'].reduce(
    (history, label) =>
      applyEdit(
        history,
        (template) => renameItem(template, { sectionIndex: 0, itemIndex: 0 }, label),
        'label',
      ),
    initialHistory,
  );

  expect(present.outputPattern).toBe('{{dose}} {{dose_unit}}');
});
