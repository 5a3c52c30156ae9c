import {
  buildFinding,
  buildNumberItem,
  buildSection,
  buildTemplate,
  buildTextItem,
} from '../../../test/builders';
import {
  addVariable,
  changeItemType,
  duplicateItem,
  getItem,
  moveItem,
  renameItem,
  updateItem,
} from './itemEdits';
import { getTemplateItems, type Item, type Template } from './template';

const FIRST_ITEM = { sectionIndex: 0, itemIndex: 0 };
const HOSPITAL: Item = { id: 'hospital', type: 'variable', label: 'Hospital' };

function getItemIds({ sections }: Template): string[][] {
  return sections.map(({ items }) => items.map(({ id }) => id));
}

describe('renaming a variable', () => {
  const template = buildTemplate({
    outputPattern: 'To {{ hospital }}, {{hospital_ward}}',
    items: [HOSPITAL, buildFinding({ normalText: '{{hospital}} informed' }), buildTextItem()],
  });

  test('updates the output pattern', () => {
    expect(renameItem(template, FIRST_ITEM, 'Target clinic').outputPattern).toBe(
      'To {{target_clinic}}, {{hospital_ward}}',
    );
  });

  test('updates normal texts', () => {
    expect(getTemplateItems(renameItem(template, FIRST_ITEM, 'Clinic'))[1]?.normalText).toBe(
      '{{clinic}} informed',
    );
  });

  test.each([
    ['Notes', 'notes_2'],
    ['Exam', 'exam_2'],
    ['HOSPITAL', 'hospital'],
    ['', 'hospital'],
  ])('to %p gives it the id %p', (label, expectedId) => {
    expect(getItem(renameItem(template, FIRST_ITEM, label), FIRST_ITEM)?.id).toBe(expectedId);
  });
});

test('keeps the placeholder of a section when a finding with the same id is renamed', () => {
  const template = buildTemplate({ outputPattern: '{{exam}}', items: [buildFinding({ id: 'exam' })] });

  expect(renameItem(template, FIRST_ITEM, 'Skin').outputPattern).toBe('{{exam}}');
});

test('creates the variable of an unknown placeholder in a snippet without sections', () => {
  const snippet = buildTemplate({ kind: 'snippet', outputPattern: 'At {{Puncture site}}', sections: [] });

  expect(addVariable(snippet, 0, 'Puncture site')).toMatchObject({
    outputPattern: 'At {{puncture_site}}',
    sections: [{ items: [{ id: 'puncture_site', type: 'variable', label: 'Puncture site' }] }],
  });
});

test('deletes the key of a cleared property', () => {
  expect(
    getItem(updateItem(buildTemplate(), FIRST_ITEM, { normalText: undefined }), FIRST_ITEM),
  ).not.toHaveProperty('normalText');
});

test('keeps only the properties that the new type has', () => {
  const template = buildTemplate({ items: [buildFinding({ options: ['left'], required: true })] });

  expect(getItem(changeItemType(template, FIRST_ITEM, 'choice'), FIRST_ITEM)).toStrictEqual({
    id: 'pupils',
    type: 'choice',
    label: 'Pupils',
    options: ['left'],
    required: true,
  });
});

test.each([
  [{ sectionIndex: 0, itemIndex: 1 }, [['pulse', 'pupils'], ['notes']]],
  [{ sectionIndex: 1, itemIndex: 1 }, [['pulse'], ['notes', 'pupils']]],
])('moves an item to %j', (toPath, expectedIds) => {
  const sections = [
    buildSection({ items: [buildFinding(), buildNumberItem()] }),
    buildSection({ id: 'other', items: [buildTextItem()] }),
  ];

  expect(getItemIds(moveItem(buildTemplate({ sections }), FIRST_ITEM, toPath))).toEqual(expectedIds);
});

test('puts a duplicate behind its original, with an id of its own', () => {
  const template = buildTemplate({ items: [buildFinding(), buildTextItem()] });

  expect(getItemIds(duplicateItem(template, FIRST_ITEM))).toEqual([['pupils', 'pupils_2', 'notes']]);
});
