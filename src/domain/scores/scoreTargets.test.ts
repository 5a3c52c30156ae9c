import { buildRun, buildSection, buildTemplate } from '../../../test/builders';
import {
  buildLamsInsert,
  buildNews2Insert,
  buildVitalsSection,
  buildVitalsValues,
} from '../../../test/scoreBuilders';
import type { Run } from '../run/run';
import type { Section } from '../template/template';
import { EMPTY_INPUTS } from './calculatorInputs';
import { findInitialTargetIndex, findScoreTargets, saveScoreInsert } from './scoreTargets';

const TWO_SETS = [buildVitalsSection('first'), buildVitalsSection('second')];
const SCORES_SECTION = buildSection({ id: 'scores', insertSources: ['news2', 'lams'] });

function buildRunWith(sections: Section[], overrides: Partial<Run> = {}): Run {
  return buildRun({ template: buildTemplate({ sections }), ...overrides });
}

describe('a calculator with fields in the report', () => {
  test('offers only the set of the section that it was opened from', () => {
    const targets = findScoreTargets(buildRunWith(TWO_SETS), { tool: 'news2', sectionId: 'second' });

    expect(targets).toMatchObject([{ sectionId: 'second', links: { pulse: 'second.pulse' } }]);
  });

  test('offers every set, each in its own section, when opened from no section', () => {
    const targets = findScoreTargets(buildRunWith([SCORES_SECTION, ...TWO_SETS]), { tool: 'news2' });

    expect(targets.map(({ sectionId }) => sectionId)).toEqual(['first', 'second']);
  });

  test('prints in the section that it was opened from when the fields are elsewhere', () => {
    const run = buildRunWith([buildVitalsSection('first'), SCORES_SECTION]);

    expect(findScoreTargets(run, { tool: 'news2', sectionId: 'scores' })).toMatchObject([
      { sectionId: 'scores', links: { pulse: 'first.pulse' } },
    ]);
  });

  test('prints the only set in the section that has its button', () => {
    const run = buildRunWith([buildVitalsSection('first', { insertSources: [] }), SCORES_SECTION]);

    expect(findScoreTargets(run, { tool: 'news2' })).toMatchObject([{ sectionId: 'scores' }]);
  });

  test('keeps the pending inputs of two sets apart', () => {
    const targets = findScoreTargets(buildRunWith(TWO_SETS), { tool: 'news2' });

    expect(new Set(targets.map(({ key }) => key)).size).toBe(2);
  });

  test('reopens the score that a set already has', () => {
    const run = buildRunWith(TWO_SETS, { inserts: [buildNews2Insert('first')] });

    expect(findScoreTargets(run, { tool: 'news2' }).map(({ insert }) => insert?.id)).toEqual([
      'first.news2',
      undefined,
    ]);
  });

  test.each([
    ['the first set while all are empty', {}, 0],
    ['the first set while the second is empty', buildVitalsValues('first'), 0],
    ['the last set that has a value', { ...buildVitalsValues('first'), 'second.pulse': { value: '80' } }, 1],
  ])('opens on %s', (_description, values, expectedIndex) => {
    const run = buildRunWith(TWO_SETS, { values });

    expect(findInitialTargetIndex(run, findScoreTargets(run, { tool: 'news2' }), {})).toBe(expectedIndex);
  });

  test('opens on the empty second set once the first has its score', () => {
    const run = buildRunWith(TWO_SETS, {
      values: buildVitalsValues('first'),
      inserts: [buildNews2Insert('first')],
    });

    expect(findInitialTargetIndex(run, findScoreTargets(run, { tool: 'news2' }), {})).toBe(1);
  });

  test('opens on a set whose inputs were begun', () => {
    const run = buildRunWith(TWO_SETS, { values: buildVitalsValues('first') });
    const targets = findScoreTargets(run, { tool: 'news2' });
    const pendingInputs = Object.fromEntries(targets.slice(1).map(({ key }) => [key, EMPTY_INPUTS]));

    expect(findInitialTargetIndex(run, targets, pendingInputs)).toBe(1);
  });

  test('orders the scores by their sets, whichever was inserted first', () => {
    const run = buildRunWith(TWO_SETS, { inserts: [buildNews2Insert('second')] });
    const laterTargets = findScoreTargets(run, { tool: 'news2' }).slice(1);

    const { inserts } = saveScoreInsert(run, buildNews2Insert('first'), laterTargets);

    expect(inserts.map(({ id }) => id)).toEqual(['first.news2', 'second.news2']);
  });
});

describe('a calculator without fields in the report', () => {
  const runWithScore = buildRunWith([SCORES_SECTION], {
    inserts: [buildLamsInsert({ sectionId: 'scores' })],
  });

  test('prints in the section that has its button', () => {
    expect(findScoreTargets(buildRunWith([SCORES_SECTION]), { tool: 'lams' })).toMatchObject([
      { sectionId: 'scores' },
    ]);
  });

  test('prints at the end when no section has its button', () => {
    expect(findScoreTargets(buildRun(), { tool: 'bmi' })).toMatchObject([{ sectionId: undefined }]);
  });

  test('offers the inserted score and a further one', () => {
    expect(findScoreTargets(runWithScore, { tool: 'lams' }).map(({ insert }) => insert?.id)).toEqual([
      'lams',
      undefined,
    ]);
  });

  test('opens on a further score, not on the inserted one', () => {
    const targets = findScoreTargets(runWithScore, { tool: 'lams' });

    expect(findInitialTargetIndex(runWithScore, targets, {})).toBe(1);
  });

  test('opens on the score whose card was tapped', () => {
    const run = buildRun({ inserts: [buildLamsInsert({ id: 'earlier' }), buildLamsInsert({ id: 'later' })] });
    const targets = findScoreTargets(run, { tool: 'lams', insertId: 'earlier' });

    expect(findInitialTargetIndex(run, targets, {}, 'earlier')).toBe(0);
  });

  test('offers a further score when opened from a card', () => {
    const targets = findScoreTargets(runWithScore, { tool: 'lams', insertId: 'lams' });

    expect(targets.map(({ insert }) => insert?.id)).toEqual(['lams', undefined]);
  });
});
