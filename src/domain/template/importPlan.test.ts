import { buildTemplate } from '../../../test/builders';
import { matchStoredTemplates, omitUnchangedTemplates, planImport } from './importPlan';
import type { Template } from './template';

const STROKE = buildTemplate({ id: 'stroke', name: 'Stroke' });
const TRAUMA = buildTemplate({ id: 'trauma', name: 'Trauma' });
const createId = () => 'generated';

function getReplacedIds(incomingTemplates: Template[], storedTemplates: Template[]) {
  return matchStoredTemplates(incomingTemplates, storedTemplates).map((write) => write.replacedTemplate?.id);
}

test('matches a name regardless of letter case and outer spaces', () => {
  expect(getReplacedIds([buildTemplate({ name: ' STROKE ' })], [STROKE])).toEqual(['stroke']);
});

test('prefers the same id to the same name', () => {
  expect(getReplacedIds([{ ...STROKE, name: 'Trauma' }], [TRAUMA, STROKE])).toEqual(['stroke']);
});

test('prefers the same kind among equal names', () => {
  const block = buildTemplate({ id: 'block', kind: 'block', name: 'Trauma' });

  expect(getReplacedIds([{ ...block, id: 'incoming' }], [block, TRAUMA])).toEqual(['block']);
});

test('replaces a stored template only once', () => {
  expect(getReplacedIds([{ ...STROKE, id: 'namesake' }, STROKE], [STROKE])).toEqual([undefined, 'stroke']);
});

test('sees no conflict between two templates without a name', () => {
  expect(getReplacedIds([{ ...STROKE, name: '' }], [{ ...TRAUMA, name: '' }])).toEqual([undefined]);
});

test('keeps both under a new id and the first free number', () => {
  const storedTemplates = [STROKE, buildTemplate({ name: 'Stroke (2)' })];

  expect(planImport([STROKE], storedTemplates, 'keepBoth', createId)).toEqual([
    { template: { ...STROKE, id: 'generated', name: 'Stroke (3)' } },
  ]);
});

test('leaves a template without a conflict as it is when keeping both', () => {
  expect(planImport([STROKE, TRAUMA], [STROKE], 'keepBoth', createId)[1]).toEqual({ template: TRAUMA });
});

test('writes only the missing templates when skipping conflicts', () => {
  expect(planImport([STROKE, TRAUMA], [STROKE], 'skip', createId)).toEqual([{ template: TRAUMA }]);
});

test('omits a template that differs from the stored one only in its date', () => {
  const storedTemplates = [
    { ...STROKE, updatedAt: '2026-01-01' },
    { ...TRAUMA, outputPattern: 'Edited' },
  ];

  expect(omitUnchangedTemplates([STROKE, TRAUMA], storedTemplates)).toEqual([TRAUMA]);
});
