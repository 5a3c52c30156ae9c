import { buildRun, buildTemplate } from '../../../test/builders';
import { buildNews2Insert, buildVitalsSection, buildVitalsValues } from '../../../test/scoreBuilders';
import { REPORT_LABELS } from '../../i18n/reportLabels';
import type { Language } from '../language';
import type { Run } from '../run/run';
import type { CalculatorId } from '../template/template';
import { type CalculatorInputs, EMPTY_INPUTS } from './calculatorInputs';
import { formatScoreInsert } from './scoreInsert';

function formatUnlinked(tool: CalculatorId, inputs: Partial<CalculatorInputs>, language: Language = 'en') {
  const insert = {
    id: 'score',
    kind: 'score',
    tool,
    inputs: { ...EMPTY_INPUTS, ...inputs },
    links: {},
  } as const;
  return formatScoreInsert(insert, buildRun(), REPORT_LABELS[language]);
}

const VITAL_SIGNS = {
  respiratoryRate: '22',
  spo2: '95',
  systolicPressure: '105',
  pulse: '115',
  temperature: '37,0',
};
const AIR_AND_ALERT = { hasSupplementalOxygen: false, consciousness: 'alert' } as const;

describe('the line', () => {
  test.each([
    ['NEWS2: 6 (medium)', 'news2', { texts: VITAL_SIGNS, choices: AIR_AND_ALERT }],
    [
      'NEWS2: 5 (medium, SpO2 scale 2)',
      'news2',
      { texts: VITAL_SIGNS, choices: { ...AIR_AND_ALERT, spo2Scale: 2 } },
    ],
    ['LAMS: 4/5', 'lams', { choices: { facialDroop: 1, armDrift: 2, grip: 1 } }],
    ['LAMS: 0/5', 'lams', { choices: { facialDroop: 0, armDrift: 0, grip: 0 } }],
    ['GCS: 13 (E3 V4 M6)', 'gcs', { choices: { eyes: 3, verbal: 4, motor: 6 } }],
    ['GCS: E3 V-NT M6 (NT = not testable)', 'gcs', { choices: { eyes: 3, verbal: 'NT', motor: 6 } }],
    ['BMI: 24.2 (normal range)', 'bmi', { texts: { heightCm: '170', weightKg: '70' } }],
    ['BMI: 25.0 (pre-obesity)', 'bmi', { texts: { heightCm: '200', weightKg: '100' } }],
    ['Pack-years: 30', 'packYears', { texts: { cigarettesPerDay: '20', smokingYears: '30' } }],
    ['ECG axis: +41.2° (normal)', 'ecgAxis', { texts: { netLeadI: '+8', netLeadAvf: '7' } }],
    ['ECG axis: -45.0° (left axis deviation)', 'ecgAxis', { texts: { netLeadI: '5', netLeadAvf: '-5' } }],
    ['ECG axis: 0.0° (normal)', 'ecgAxis', { texts: { netLeadI: '5', netLeadAvf: '-0' } }],
  ] as const)('reads "%s"', (expected, tool, inputs) => {
    expect(formatUnlinked(tool, inputs)).toBe(expected);
  });

  test.each([
    ['NEWS2: 6 (mittel)', 'news2', { texts: VITAL_SIGNS, choices: AIR_AND_ALERT }],
    ['BMI: 24,2 (Normalgewicht)', 'bmi', { texts: { heightCm: '170', weightKg: '70' } }],
    ['Pack-Years: 18,75', 'packYears', { texts: { cigarettesPerDay: '15', smokingYears: '25' } }],
    ['Herzachse: -45,0° (Linksachsenabweichung)', 'ecgAxis', { texts: { netLeadI: '5', netLeadAvf: '-5' } }],
  ] as const)('reads "%s" in a German report', (expected, tool, inputs) => {
    expect(formatUnlinked(tool, inputs, 'de')).toBe(expected);
  });

  test.each(Object.keys(VITAL_SIGNS))('is absent without %s', (id) => {
    expect(
      formatUnlinked('news2', { texts: { ...VITAL_SIGNS, [id]: '' }, choices: AIR_AND_ALERT }),
    ).toBeUndefined();
  });

  test.each(Object.keys(AIR_AND_ALERT))('assumes no default for %s', (id) => {
    const choices = { ...AIR_AND_ALERT, [id]: undefined };

    expect(formatUnlinked('news2', { texts: VITAL_SIGNS, choices })).toBeUndefined();
  });
});

describe('a score that is linked to report fields', () => {
  function formatLinked(
    runOverrides: Partial<Run>,
    section = buildVitalsSection('vitals'),
    insert = buildNews2Insert('vitals'),
  ) {
    const run = buildRun({
      template: buildTemplate({ sections: [section] }),
      values: buildVitalsValues('vitals'),
      ...runOverrides,
    });
    return formatScoreInsert(insert, run, REPORT_LABELS.en);
  }

  test('is recalculated when a field changes', () => {
    expect(formatLinked({ values: buildVitalsValues('vitals', { pulse: '135' }) })).toBe('NEWS2: 7 (high)');
  });

  test.each(['', '11x', '1150', '115.5'])('is left out while a field reads "%s"', (pulse) => {
    expect(formatLinked({ values: buildVitalsValues('vitals', { pulse }) })).toBeUndefined();
  });

  test("is left out while a field is outside the template's own range", () => {
    const section = buildVitalsSection('vitals');
    const items = section.items.map((item) => ({ ...item, max: 110 }));

    expect(formatLinked({}, { ...section, items })).toBeUndefined();
  });

  test('is left out while its block is switched off', () => {
    expect(
      formatLinked({ enabledBlocks: [] }, buildVitalsSection('vitals', { optional: true })),
    ).toBeUndefined();
  });

  test('is printed while its block is switched on', () => {
    expect(
      formatLinked({ enabledBlocks: ['vitals'] }, buildVitalsSection('vitals', { optional: true })),
    ).toBe('NEWS2: 6 (medium)');
  });

  test('does not move to another set when its fields are removed', () => {
    expect(formatLinked({}, buildVitalsSection('vitals'), buildNews2Insert('removed'))).toBeUndefined();
  });

  test('prefers a field to a value that was typed while the block was off', () => {
    const insert = {
      ...buildNews2Insert('vitals'),
      inputs: { texts: { pulse: '70' }, choices: AIR_AND_ALERT },
    };

    expect(formatLinked({}, buildVitalsSection('vitals'), insert)).toBe('NEWS2: 6 (medium)');
  });
});
