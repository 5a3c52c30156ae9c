import { buildFinding, buildNumberItem, buildTemplate } from '../../../test/builders';
import { insertPlaceholder, listPlaceholderTargets, type PlaceholderTarget } from './placeholderUses';

const WARD: PlaceholderTarget = { id: 'ward', label: 'Ward', kind: 'variable' };

test('lists variables, then sections, then fields', () => {
  const template = buildTemplate({
    items: [buildFinding(), buildNumberItem(), { id: 'ward', type: 'variable', label: 'Ward' }],
  });

  expect(listPlaceholderTargets(template).map(({ id }) => id)).toEqual(['ward', 'exam', 'pulse']);
});

test('lists only the field where a section has the same id', () => {
  const template = buildTemplate({ items: [buildNumberItem({ id: 'exam' })] });

  expect(listPlaceholderTargets(template)).toEqual([{ id: 'exam', label: 'Pulse', kind: 'field' }]);
});

test.each([
  ['at the end without a cursor', 'To ', undefined, 'To {{ward}}', 11],
  ['at the cursor', 'To .', { start: 3, end: 3 }, 'To {{ward}}.', 11],
  ['in place of the selection', 'To ICU.', { start: 3, end: 6 }, 'To {{ward}}.', 11],
  ['ahead of another placeholder', '{{a}}', { start: 0, end: 0 }, '{{ward}}{{a}}', 8],
  ['behind the placeholder that holds the cursor', '{{a}}.', { start: 2, end: 2 }, '{{a}}{{ward}}.', 13],
])('inserts a placeholder %s', (_, initialText, selection, text, cursorIndex) => {
  expect(insertPlaceholder(initialText, selection, WARD)).toEqual({ text, cursorIndex });
});

test('starts a paragraph for a section', () => {
  expect(insertPlaceholder('Report', undefined, { ...WARD, kind: 'section' }).text).toBe(
    'Report\n\n{{ward}}',
  );
});
