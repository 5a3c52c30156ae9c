import { buildFinding, buildNumberItem, buildRun, buildSection, buildTemplate } from '../../../test/builders';
import { REPORT_LABELS } from '../../i18n/reportLabels';
import { findRunProblems } from './runProblems';

test('lists an out-of-range number', () => {
  const run = buildRun({
    template: buildTemplate({ items: [buildNumberItem()] }),
    values: { pulse: { value: '800' } },
  });

  expect(findRunProblems(run, REPORT_LABELS.en)).toEqual([
    { kind: 'invalidValue', id: 'pulse', label: 'Pulse', sectionTitle: 'Exam' },
  ]);
});

test('lists a required finding that is not recorded', () => {
  const run = buildRun({ template: buildTemplate({ items: [buildFinding({ required: true })] }) });

  expect(findRunProblems(run, REPORT_LABELS.en)).toEqual([
    { kind: 'missingRequired', id: 'pupils', label: 'Pupils', sectionTitle: 'Exam' },
  ]);
});

test('ignores a required item in a block that is switched off', () => {
  const sections = [buildSection({ optional: true, items: [buildFinding({ required: true })] })];

  expect(findRunProblems(buildRun({ template: buildTemplate({ sections }) }), REPORT_LABELS.en)).toEqual([]);
});
