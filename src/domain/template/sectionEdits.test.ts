import fc from 'fast-check';
import { buildFinding, buildNumberItem, buildSection, buildTemplate } from '../../../test/builders';
import { templateArbitrary, textArbitrary } from '../../../test/templateArbitraries';
import { applyFastEntry } from './fastEntry';
import { duplicateItem, renameItem } from './itemEdits';
import {
  addSection,
  createBlockFromSection,
  duplicateSection,
  insertBlock,
  renameSection,
} from './sectionEdits';
import type { Template } from './template';
import { parseTemplateFile, serializeTemplateFile } from './templateFile';

const PULSE_FINDING = buildFinding({ id: 'rhythm', normalText: 'Regular at {{pulse}}' });
const TEMPLATE = buildTemplate({ items: [PULSE_FINDING, buildNumberItem()] });

test('updates the output pattern when a section is renamed', () => {
  expect(renameSection({ ...TEMPLATE, outputPattern: '{{exam}}' }, 0, 'B – Atmung').outputPattern).toBe(
    '{{b_atmung}}',
  );
});

test('keeps the placeholder of a field when a section with the same id is renamed', () => {
  const template = buildTemplate({ outputPattern: '{{exam}}', items: [buildNumberItem({ id: 'exam' })] });

  expect(renameSection(template, 0, 'Vitals').outputPattern).toBe('{{exam}}');
});

test.each([
  ['a duplicated section', duplicateSection(TEMPLATE, 0)],
  ['an inserted block', insertBlock(TEMPLATE, TEMPLATE)],
])('makes the normal texts of %s print its own fields', (_, template) => {
  expect(template.sections).toMatchObject([
    { id: 'exam', items: [{ normalText: 'Regular at {{pulse}}' }, { id: 'pulse' }] },
    { id: 'exam_2', items: [{ normalText: 'Regular at {{pulse_2}}' }, { id: 'pulse_2' }] },
  ]);
});

test('places the output pattern of an inserted block behind the existing sections', () => {
  const block = { ...TEMPLATE, outputPattern: 'Repeated:\n{{exam}}' };

  expect(insertBlock(TEMPLATE, block).outputPattern).toBe('{{exam}}\n\nRepeated:\n{{exam_2}}');
});

test('saves a section as a block together with the outside fields that it prints', () => {
  const section = buildSection({ id: 'heart', title: 'Heart', optional: true, items: [PULSE_FINDING] });
  const template = buildTemplate({
    sections: [buildSection({ items: [buildNumberItem(), buildFinding()] }), section],
  });

  expect(createBlockFromSection(template, section)).toMatchObject({
    kind: 'block',
    name: 'Heart',
    sections: [{ optional: false, items: [{ id: 'rhythm' }, { id: 'pulse' }] }],
  });
});

test('leaves a template that can be imported again after any sequence of edits that make ids', () => {
  const editArbitrary = fc
    .tuple(fc.nat(2), fc.nat(2), textArbitrary)
    .chain(([sectionIndex, itemIndex, text]) =>
      fc.constantFrom<(template: Template) => Template>(
        addSection,
        (template) => renameSection(template, sectionIndex, text),
        (template) => duplicateSection(template, sectionIndex),
        (template) => insertBlock(template, TEMPLATE),
        (template) => renameItem(template, { sectionIndex, itemIndex }, text),
        (template) => duplicateItem(template, { sectionIndex, itemIndex }),
        (template) => applyFastEntry(template, { target: { kind: 'findings', sectionIndex }, text }),
      ),
    );
  fc.assert(
    fc.property(templateArbitrary, fc.array(editArbitrary), (initialTemplate, edits) => {
      const templates = [edits.reduce((template, edit) => edit(template), initialTemplate)];

      expect(parseTemplateFile(serializeTemplateFile(templates))).toEqual({ status: 'parsed', templates });
    }),
    { seed: 3, numRuns: 200 },
  );
});
