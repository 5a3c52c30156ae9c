import { buildFinding, buildNumberItem, buildTemplate, buildTextItem } from '../../../test/builders';
import { LANGUAGES } from '../language';
import { createStarterTemplates } from '../starters/starterTemplates';
import { findTemplateProblems } from './templateProblems';

test.each(LANGUAGES)('finds no problem in the %s starter templates', (language) => {
  expect(createStarterTemplates(language, '2027-01-04').flatMap(findTemplateProblems)).toEqual([]);
});

test('finds a blank name', () => {
  expect(findTemplateProblems(buildTemplate({ name: ' ' }))).toEqual([{ scope: 'name', code: 'emptyName' }]);
});

test.each([
  ['emptyLabel', buildFinding({ label: '' })],
  ['noOptions', buildTextItem({ type: 'choice' })],
  ['emptyOption', buildTextItem({ type: 'choice', options: ['left', ' '] })],
  ['duplicateOption', buildFinding({ options: ['left', 'left'] })],
  ['misplacedPlaceholder', buildFinding({ label: 'Transport to {{hospital}}' })],
  ['misplacedPlaceholder', buildFinding({ options: ['{{side}} wider'] })],
  ['minAboveMax', buildNumberItem({ min: 2, max: 1 })],
])('finds %s at the position of its item', (code, item) => {
  const template = buildTemplate({ items: [buildFinding({ id: 'first' }), item] });

  expect(findTemplateProblems(template)).toEqual([{ scope: 'item', sectionIndex: 0, itemIndex: 1, code }]);
});

test('accepts a minimum that equals the maximum', () => {
  expect(findTemplateProblems(buildTemplate({ items: [buildNumberItem({ min: 1, max: 1 })] }))).toEqual([]);
});

test('knows sections and fields, but not findings, in the output pattern', () => {
  const template = buildTemplate({
    outputPattern: '{{exam}} {{ pulse }} {{pupils}}',
    items: [buildFinding(), buildNumberItem()],
  });

  expect(findTemplateProblems(template)).toEqual([
    { scope: 'outputPattern', code: 'unknownPlaceholder', placeholderId: 'pupils' },
  ]);
});

test('knows fields, but not sections, in a normal text', () => {
  const template = buildTemplate({
    items: [buildFinding({ normalText: '{{pulse}} {{exam}}' }), buildNumberItem()],
  });

  expect(findTemplateProblems(template)).toMatchObject([
    { code: 'unknownPlaceholder', placeholderId: 'exam' },
  ]);
});

test('does not know a finding in a normal text', () => {
  const template = buildTemplate({
    items: [buildFinding(), buildFinding({ id: 'gaze', normalText: 'See {{pupils}}' })],
  });

  expect(findTemplateProblems(template)).toMatchObject([
    { code: 'unknownPlaceholder', placeholderId: 'pupils' },
  ]);
});

test.each([
  ['', { code: 'emptySnippet' }],
  ['No placeholder', { code: 'unusedVariable', label: 'Notes' }],
])('finds the problem of the snippet text %p', (outputPattern, expectedProblem) => {
  const snippet = buildTemplate({ kind: 'snippet', outputPattern, items: [buildTextItem()] });

  expect(findTemplateProblems(snippet)).toMatchObject([expectedProblem]);
});
