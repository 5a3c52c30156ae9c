import { buildFinding, buildNumberItem, buildRun, buildTemplate } from '../../../test/builders';
import { REPORT_LABELS } from '../../i18n/reportLabels';
import { renderReport } from '../report/renderReport';
import { addBlock } from './blocks';

test('gives each copy of a block its own values and a numbered title', () => {
  const block = buildTemplate({ kind: 'block', items: [buildNumberItem()] });
  const run = buildRun({ values: { 'pulse@a': { value: '80' }, 'pulse@b': { value: '90' } } });

  const updatedRun = addBlock(addBlock(run, block, 'a'), block, 'b');

  expect(renderReport(updatedRun, REPORT_LABELS.en)).toBe('Exam\nPulse: 80 /min\n\nExam (2)\nPulse: 90 /min');
});

test("fills a block's placeholders from the block, not from the protocol", () => {
  const block = buildTemplate({
    kind: 'block',
    outputPattern: 'Recheck\n{{exam}}',
    items: [buildFinding({ normalText: 'Regular at {{pulse}}' }), buildNumberItem()],
  });
  const run = buildRun({
    template: buildTemplate({ items: [buildNumberItem()] }),
    values: { pulse: { value: '80' }, 'pulse@a': { value: '90' }, 'pupils@a': { status: 'confirmed' } },
  });

  expect(renderReport(addBlock(run, block, 'a'), REPORT_LABELS.en)).toBe(
    'Exam\nPulse: 80 /min\n\nRecheck\nExam\nRegular at 90',
  );
});
