import fc from 'fast-check';
import {
  buildFinding,
  buildNumberItem,
  buildSection,
  buildTemplate,
  buildTextItem,
} from '../../../test/builders';
import { templateArbitrary } from '../../../test/templateArbitraries';
import { REPORT_LABELS } from '../../i18n/reportLabels';
import { renderSampleReport, type SampleOptions } from './sampleReport';
import type { Item, Template } from './template';

const WARD: Item = { id: 'ward', type: 'variable', label: 'Ward' };

function renderSample(
  template: Template,
  findingStatus: SampleOptions['findingStatus'] = 'confirmed',
): string {
  return renderSampleReport(template, { findingStatus, sampleText: 'Sample' }, REPORT_LABELS.en);
}

test.each<[Item, string]>([
  [buildFinding(), 'Pupils equal'],
  [buildTextItem(), 'Notes: Sample'],
  [buildNumberItem({ scoreInput: 'pulse' }), 'Pulse: 80 /min'],
  [buildNumberItem({ min: 30 }), 'Pulse: 30 /min'],
  [buildTextItem({ type: 'choice', options: ['a', 'b', 'c'], multi: true }), 'Notes: a, b'],
  [buildTextItem({ type: 'time' }), 'Notes: 14:30'],
  [WARD, 'Ward: [Ward]'],
])('prints a valid sample for %j', (item, expectedLine) => {
  expect(renderSample(buildTemplate({ items: [item] }))).toBe(`Exam\n${expectedLine}`);
});

test('uses the first option as the detail of a deviant finding', () => {
  expect(renderSample(buildTemplate({ items: [buildFinding({ options: ['wide'] })] }), 'deviant')).toBe(
    'Exam\nPupils: wide',
  );
});

test('switches optional sections on', () => {
  const template = buildTemplate({ sections: [buildSection({ optional: true, items: [buildFinding()] })] });

  expect(renderSample(template)).toBe('Exam\nPupils equal');
});

test('prints the text of a snippet without variables', () => {
  expect(renderSample(buildTemplate({ kind: 'snippet', outputPattern: 'No incident.', sections: [] }))).toBe(
    'No incident.',
  );
});

test('renders any unfinished template', () => {
  fc.assert(
    fc.property(templateArbitrary, (template) => {
      expect(renderSample(template)).not.toMatch(/undefined|NaN/);
    }),
    { seed: 3, numRuns: 300 },
  );
});
