import * as fc from 'fast-check';
import {
  buildFinding,
  buildNumberItem,
  buildRun,
  buildSection,
  buildTemplate,
  buildTextItem,
} from '../../../test/builders';
import { REPORT_LABELS } from '../../i18n/reportLabels';
import type { Run } from '../run/run';
import { renderReport } from './renderReport';

const SECTIONS = [
  buildSection({
    id: 'exam',
    title: 'Exam',
    items: [
      buildFinding({ id: 'rhythm', label: 'Rhythm', normalText: 'Regular at {{pulse}}/min' }),
      buildNumberItem(),
    ],
  }),
  buildSection({
    id: 'handover',
    title: 'Handover',
    items: [{ id: 'hospital', type: 'variable', label: 'Hospital' }, buildTextItem()],
  }),
  buildSection({
    id: 'trauma',
    title: 'Trauma',
    optional: true,
    items: [buildTextItem({ id: 'mechanism' })],
  }),
];

function renderPattern(outputPattern: string, values: Run['values'], sections = SECTIONS): string {
  return renderReport(
    buildRun({ template: buildTemplate({ sections, outputPattern }), values }),
    REPORT_LABELS.en,
  );
}

test('replaces a variable and does not print it again', () => {
  expect(renderPattern('Taken to {{ hospital }}.', { hospital: { value: 'North' } })).toBe('Taken to North.');
});

test.each(['hospital', 'unknown', 'mechanism'])(
  'prints nothing for the empty, unknown or switched-off %s',
  (id) => {
    expect(
      renderPattern(`[{{${id}}}] {{pulse}}`, { pulse: { value: '80' }, mechanism: { value: 'fall' } }),
    ).toBe('[] 80');
  },
);

test('prints no pattern text for an untouched run', () => {
  expect(renderPattern('Incident report\n{{exam}}', {})).toBe('');
});

test('prints sections in the order of their placeholders', () => {
  const reportText = renderPattern('{{handover}}\n\n{{exam}}', {
    pulse: { value: '80' },
    notes: { value: 'calm' },
  });

  expect(reportText).toBe('Handover\nNotes: calm\n\nExam\nPulse: 80 /min');
});

test('appends what the pattern does not print, in template order', () => {
  const reportText = renderPattern('To {{hospital}}', {
    notes: { value: 'calm' },
    hospital: { value: 'North' },
    pulse: { value: '80' },
  });

  expect(reportText).toBe('To North\n\nExam\nPulse: 80 /min\n\nHandover\nNotes: calm');
});

test('leaves no gap for an empty section', () => {
  expect(renderPattern('Report\n\n{{exam}}\n\n{{handover}}', { notes: { value: 'calm' } })).toBe(
    'Report\n\nHandover\nNotes: calm',
  );
});

test('prints a field through the normal text of a confirmed finding', () => {
  expect(renderPattern('', { rhythm: { status: 'confirmed' }, pulse: { value: '80' } })).toBe(
    'Exam\nRegular at 80/min',
  );
});

test('prints that field on its own line when the finding is deviant', () => {
  const reportText = renderPattern('', {
    rhythm: { status: 'deviant', detail: 'irregular' },
    pulse: { value: '80' },
  });

  expect(reportText).toBe('Exam\nRhythm: irregular\nPulse: 80 /min');
});

test.each(['{{pulse}}', '$&', '$1', "$'"])('keeps the typed text %j as text', (value) => {
  expect(renderPattern('{{hospital}} {{pulse}}', { hospital: { value }, pulse: { value: '80' } })).toBe(
    `${value} 80`,
  );
});

test('keeps a section whose id a field shares', () => {
  const sections = [buildSection({ id: 'notes', items: [buildTextItem(), buildNumberItem()] })];

  const reportText = renderPattern(
    '{{notes}}',
    { notes: { value: 'calm' }, pulse: { value: '80' } },
    sections,
  );

  expect(reportText).toBe('calm\n\nExam\nPulse: 80 /min');
});

test('keeps a section that a normal text names', () => {
  const sections = [
    buildSection({ id: 'exam', items: [buildFinding({ normalText: 'Pupils equal {{exam}}' })] }),
  ];

  expect(renderPattern('', { pupils: { status: 'confirmed' } }, sections)).toBe('Exam\nPupils equal');
});

test('loses no recorded value, whatever the pattern', () => {
  const patternPart = fc.constantFrom(
    '{{exam}}',
    '{{handover}}',
    '{{hospital}}',
    '{{pulse}}',
    '{{rhythm}}',
    '{{notes}}',
    '{{',
    '}}',
    'notes',
    'exam',
    '\n',
    '\r\n',
    ' ',
  );
  const status = fc.constantFrom('confirmed', 'deviant', 'none');

  fc.assert(
    fc.property(fc.array(patternPart), status, (parts, rhythmStatus) => {
      const values = {
        rhythm: { status: rhythmStatus },
        pulse: { value: '81' },
        hospital: { value: 'North' },
        notes: { value: 'calm' },
      };
      const reportText = renderPattern(parts.join(''), values);
      expect(['81', 'North', 'calm'].filter((value) => !reportText.includes(value))).toEqual([]);
    }),
    { seed: 1, numRuns: 2000, examples: [[['{{', '\n', 'notes', '}}'], 'none']] },
  );
});
