import { buildFinding, buildNumberItem, buildRun, buildSection, buildTemplate } from '../../../test/builders';
import { advanceTime, enterText, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { collectRenderedTexts } from '../../../test/renderedTexts';
import { buildLamsInsert } from '../../../test/scoreBuilders';

beforeEach(async () => {
  const sections = [
    buildSection({
      items: [buildFinding(), buildFinding({ id: 'speech', label: 'Speech', normalText: 'Speech clear' })],
    }),
    buildSection({
      id: 'vitals',
      title: 'Vitals',
      items: [buildNumberItem(), buildNumberItem({ id: 'spo2', label: 'SpO2', unit: '%' })],
    }),
  ];
  await renderApp({
    url: '/run',
    run: buildRun({
      template: buildTemplate({ sections }),
      values: { pulse: { value: '8' } },
      inserts: [buildLamsInsert({ sectionId: 'vitals' })],
    }),
  });
  await advanceTime(500);
});

test('a status tap re-renders only its row, its counters and the preview', async () => {
  const renderedTexts = await collectRenderedTexts(() => pressControl('radio', 'Pupils: Confirmed'));

  const counters = ['2 recorded', 'Exam', '1 of 2 recorded'];
  const row = ['Pupils', 'Pupils equal'];
  const preview = ['Exam', 'Pupils equal'];
  expect(renderedTexts).toEqual([...counters, ...row, ...preview]);
});

test('a keystroke re-renders only its field and the preview', async () => {
  const renderedTexts = await collectRenderedTexts(() => enterText('Pulse', '80'));

  expect(renderedTexts).toEqual(['Pulse', '/min', 'Vitals', 'Pulse: 80 /min']);
});

test('the countdown re-renders only itself', async () => {
  const renderedTexts = await collectRenderedTexts(() => advanceTime(1000));

  const homeCountdown = ['Deleted in', '29:59'];
  expect(renderedTexts).toEqual([...homeCountdown, '29:59']);
});
