import { buildFinding, buildTemplate } from '../../../test/builders';
import { applyFastEntry, parseFindings } from './fastEntry';
import { getTemplateItems } from './template';

test.each([
  ['Skin: warm and dry', 'Skin', 'warm and dry'],
  ['Skin:warm', 'Skin', 'warm'],
  ['  Skin :  warm ', 'Skin', 'warm'],
  ['Skin', 'Skin', undefined],
  ['Skin:', 'Skin', undefined],
  ['Skin\tSkin: warm', 'Skin', 'Skin: warm'],
  ['•\tSkin: warm', 'Skin', 'warm'],
  ['- Skin: warm', 'Skin', 'warm'],
  ['ECG: ECG: sinus rhythm', 'ECG', 'ECG: sinus rhythm'],
  ['I:E: ratio 1:2', 'I:E', 'ratio 1:2'],
  ['Check at 12:30', 'Check at 12:30', undefined],
])('parses %j as the label %p with the normal text %p', (line, label, normalText) => {
  expect(parseFindings(line)).toEqual([{ type: 'finding', label, normalText }]);
});

test('parses one finding from each line that is not blank', () => {
  expect(parseFindings('A\r\n\r\nB\rC\u2028D\n').map(({ label }) => label)).toEqual(['A', 'B', 'C', 'D']);
});

test('gives findings readable ids that no item or section has', () => {
  const template = applyFastEntry(buildTemplate(), {
    target: { kind: 'findings', sectionIndex: 0 },
    text: 'Pupils\nExam\nSpO₂ (Raumluft)\n__proto__\n?',
  });

  expect(getTemplateItems(template).map(({ id }) => id)).toEqual([
    'pupils',
    'pupils_2',
    'exam_2',
    'spo2_raumluft',
    'proto',
    'item',
  ]);
});

test('appends each new option once, with its punctuation', () => {
  const template = applyFastEntry(buildTemplate({ items: [buildFinding({ options: ['left'] })] }), {
    target: { kind: 'options', path: { sectionIndex: 0, itemIndex: 0 } },
    text: 'left\n0,5 mg: oral\n- 2\n- 2',
  });

  expect(getTemplateItems(template)[0]?.options).toEqual(['left', '0,5 mg: oral', '- 2']);
});

test.each([
  ['•\tleft\n•\tright', ['left', 'right']],
  ['\uF0B7\tleft', ['left']],
  ['- none\n- 2 l/min', ['none', '2 l/min']],
])('leaves the bullets of the pasted list %j out of the options', (text, expectedOptions) => {
  const template = applyFastEntry(buildTemplate(), {
    target: { kind: 'options', path: { sectionIndex: 0, itemIndex: 0 } },
    text,
  });

  expect(getTemplateItems(template)[0]?.options).toEqual(expectedOptions);
});
