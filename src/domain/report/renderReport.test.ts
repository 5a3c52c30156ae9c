import {
  buildFinding,
  buildNumberItem,
  buildRun,
  buildSection,
  buildTemplate,
  buildTextItem,
} from '../../../test/builders';
import { buildLamsInsert } from '../../../test/scoreBuilders';
import { REPORT_LABELS } from '../../i18n/reportLabels';
import type { ItemValue, Run } from '../run/run';
import type { Item } from '../template/template';
import { renderReport } from './renderReport';

function renderRun(overrides: Partial<Run>): string {
  const run = buildRun(overrides);
  return renderReport(run, REPORT_LABELS[run.language]);
}

function renderItem(item: Item, itemValue: ItemValue, language: Run['language'] = 'en'): string {
  const template = buildTemplate({ sections: [buildSection({ title: '', items: [item] })] });
  return renderRun({ template, language, values: { [item.id]: itemValue } });
}

describe('findings', () => {
  test('prints the normal text of a confirmed finding', () => {
    expect(renderItem(buildFinding(), { status: 'confirmed' })).toBe('Pupils equal');
  });

  test('prints label and detail of a deviant finding', () => {
    expect(renderItem(buildFinding(), { status: 'deviant', detail: 'anisocoria' })).toBe(
      'Pupils: anisocoria',
    );
  });

  test('omits a finding that is not recorded, even with a detail', () => {
    expect(renderItem(buildFinding(), { status: 'none', detail: 'anisocoria' })).toBe('');
  });

  test('omits the earlier detail of a confirmed finding', () => {
    expect(renderItem(buildFinding(), { status: 'confirmed', detail: 'anisocoria' })).toBe('Pupils equal');
  });

  test.each([
    ['en', 'Pupils: deviant'],
    ['de', 'Pupils: abweichend'],
  ] as const)('prints the %s word for a deviant finding without a detail', (language, expected) => {
    expect(renderItem(buildFinding(), { status: 'deviant', detail: ' ' }, language)).toBe(expected);
  });

  test.each([undefined, ' ', '{{missing}}'])(
    'prints the word for normal when normalText is %j',
    (normalText) => {
      expect(renderItem(buildFinding({ normalText }), { status: 'confirmed' })).toBe('Pupils: normal');
    },
  );
});

describe('fields', () => {
  const temperature = buildNumberItem({ label: 'Temp', unit: '°C', min: 10, max: 47 });

  test.each([
    ['37.0', 'de', 'Temp: 37,0 °C'],
    ['37,0', 'en', 'Temp: 37.0 °C'],
    ['37,', 'de', 'Temp: 37 °C'],
    ['10', 'en', 'Temp: 10 °C'],
    ['47', 'en', 'Temp: 47 °C'],
  ] as const)('prints the number %j in %s as %j', (value, language, expected) => {
    expect(renderItem(temperature, { value }, language)).toBe(expected);
  });

  test.each(['9.9', '47.1', '370', '37a'])('omits the invalid number %j', (value) => {
    expect(renderItem(temperature, { value })).toBe('');
  });

  test('prints a value of zero', () => {
    expect(renderItem(buildNumberItem(), { value: '0' })).toBe('Pulse: 0 /min');
  });

  test.each([
    ['5.000', 'de'],
    ['5,000', 'en'],
  ] as const)('omits %j, which can mean thousands in %s', (value, language) => {
    expect(renderItem(buildNumberItem(), { value }, language)).toBe('');
  });

  test('prints three decimals after the separator of the language', () => {
    expect(renderItem({ id: 'ph', type: 'number', label: 'pH' }, { value: '7,385' }, 'de')).toBe('pH: 7,385');
  });

  test('joins the options of a multiple choice', () => {
    const item: Item = { id: 'access', type: 'choice', label: 'Access', options: ['IV', 'IO'], multi: true };

    expect(renderItem(item, { value: ['IV', 'IO'] })).toBe('Access: IV, IO');
  });

  test('prints a time with a colon', () => {
    expect(renderItem({ id: 'onset', type: 'time', label: 'Onset' }, { value: '905' })).toBe('Onset: 09:05');
  });

  test('does not double the colon of a label', () => {
    expect(renderItem(buildTextItem({ label: 'Notes:' }), { value: 'none' })).toBe('Notes: none');
  });

  test('converts pasted line endings to LF', () => {
    expect(renderItem(buildTextItem(), { value: 'a\r\nb\rc' })).toBe('Notes: a\nb\nc');
  });

  test('treats an item named after an Object property as empty', () => {
    expect(renderRun({ template: buildTemplate({ items: [buildTextItem({ id: 'constructor' })] }) })).toBe(
      '',
    );
  });
});

describe('sections', () => {
  const template = buildTemplate({
    sections: [
      buildSection({ id: 'neuro', title: 'Neuro', items: [buildFinding()] }),
      buildSection({ id: 'trauma', title: 'Trauma', optional: true, items: [buildTextItem()] }),
      buildSection({ id: 'vitals', title: 'Vitals', items: [buildNumberItem()] }),
    ],
  });

  test('renders no text for an untouched run', () => {
    expect(renderRun({ template })).toBe('');
  });

  test('separates titled sections with a blank line', () => {
    const reportText = renderRun({
      template,
      values: { pupils: { status: 'confirmed' }, pulse: { value: '80' } },
    });

    expect(reportText).toBe('Neuro\nPupils equal\n\nVitals\nPulse: 80 /min');
  });

  test('omits a block that is switched off', () => {
    expect(renderRun({ template, values: { notes: { value: 'fall' } } })).toBe('');
  });

  test('prints a block that is switched on', () => {
    expect(renderRun({ template, enabledBlocks: ['trauma'], values: { notes: { value: 'fall' } } })).toBe(
      'Trauma\nNotes: fall',
    );
  });

  test('prints an insert in its section', () => {
    const inserts = [{ ...buildLamsInsert(), sectionId: 'neuro' }];

    expect(renderRun({ template, inserts, values: { pulse: { value: '80' } } })).toBe(
      'Neuro\nLAMS: 4/5\n\nVitals\nPulse: 80 /min',
    );
  });

  test.each(['trauma', 'absent', undefined])('prints an insert for section %s at the end', (sectionId) => {
    const inserts = [{ ...buildLamsInsert(), sectionId }];

    expect(renderRun({ template, inserts, values: { pulse: { value: '80' } } })).toBe(
      'Vitals\nPulse: 80 /min\n\nLAMS: 4/5',
    );
  });
});
