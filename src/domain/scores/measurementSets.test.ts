import { buildRun, buildSection, buildTemplate } from '../../../test/builders';
import { buildScoreItem } from '../../../test/scoreBuilders';
import type { Run } from '../run/run';
import type { Item, Template } from '../template/template';
import { findMeasurementSets } from './measurementSets';

const FIRST_PULSE = buildScoreItem('1', 'pulse');
const FIRST_SPO2 = buildScoreItem('1', 'spo2');
const SECOND_PULSE = buildScoreItem('2', 'pulse');
const SECOND_SPO2 = buildScoreItem('2', 'spo2');

function buildSections(...itemsBySection: Item[][]): Template {
  return buildTemplate({
    sections: itemsBySection.map((items, index) => buildSection({ id: `section${index}`, items })),
  });
}

function findItemIds(template: Template, runOverrides: Partial<Run> = {}): string[] {
  const sets = findMeasurementSets(buildRun({ template, ...runOverrides }), 'news2');
  return sets.map(({ links }) => Object.values(links).join(' '));
}

test('joins vital signs that are spread over several sections', () => {
  expect(findItemIds(buildSections([FIRST_SPO2], [], [FIRST_PULSE]))).toEqual(['1.spo2 1.pulse']);
});

test('does not complete a set from a section that repeats one of its inputs', () => {
  expect(findItemIds(buildSections([FIRST_PULSE], [SECOND_SPO2, SECOND_PULSE]))).toEqual([
    '1.pulse',
    '2.spo2 2.pulse',
  ]);
});

test('does not complete a later set from an earlier one', () => {
  expect(findItemIds(buildSections([FIRST_SPO2, FIRST_PULSE], [SECOND_PULSE]))).toEqual([
    '1.spo2 1.pulse',
    '2.pulse',
  ]);
});

test('does not complete a set from an added block', () => {
  const addedBlocks = [buildSections([SECOND_SPO2])];

  expect(findItemIds(buildSections([FIRST_PULSE]), { addedBlocks })).toEqual(['1.pulse', '2.spo2']);
});

test('separates two sets that follow each other in one section', () => {
  expect(findItemIds(buildSections([FIRST_PULSE, FIRST_SPO2, SECOND_PULSE, SECOND_SPO2]))).toEqual([
    '1.pulse 1.spo2',
    '2.pulse 2.spo2',
  ]);
});

test('separates two sets that alternate in one section', () => {
  expect(findItemIds(buildSections([FIRST_PULSE, SECOND_PULSE, FIRST_SPO2, SECOND_SPO2]))).toEqual([
    '1.pulse 1.spo2',
    '2.pulse 2.spo2',
  ]);
});

test('keeps an input that only the second set of a section has out of the first', () => {
  const items = [FIRST_PULSE, FIRST_SPO2, SECOND_PULSE, buildScoreItem('2', 'temperature')];

  expect(findItemIds(buildSections(items))).toEqual(['1.pulse 1.spo2', '2.pulse 2.temperature']);
});

test('omits a set whose block is switched off', () => {
  const template = buildTemplate({ sections: [buildSection({ optional: true, items: [FIRST_PULSE] })] });

  expect(findItemIds(template)).toEqual([]);
});

test('ignores an item that feeds another calculator', () => {
  expect(findItemIds(buildSections([buildScoreItem('1', 'weightKg')]))).toEqual([]);
});

test('ignores an item that is not a number', () => {
  expect(findItemIds(buildSections([{ ...FIRST_PULSE, type: 'text' }]))).toEqual([]);
});
