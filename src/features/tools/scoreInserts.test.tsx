import { screen } from '@testing-library/react-native';
import { buildRun, buildTemplate } from '../../../test/builders';
import { advanceTime, enterText, pressButton, pressControl, settleApp } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { collectRenderedTexts } from '../../../test/renderedTexts';
import {
  buildLamsInsert,
  buildNews2Insert,
  buildVitalsSection,
  buildVitalsValues,
} from '../../../test/scoreBuilders';
import { renderReport } from '../../domain/report/renderReport';
import type { Run } from '../../domain/run/run';
import { REPORT_LABELS } from '../../i18n/reportLabels';

const TEMPLATE = buildTemplate({
  sections: [buildVitalsSection('first'), buildVitalsSection('second', { optional: true })],
});
const NEWS2_INSERTED = { inserts: [buildNews2Insert('first')] };

/** The run's first set of vital signs is complete, and the second is switched off. */
async function renderWithRun(url: string, runOverrides: Partial<Run> = {}) {
  const run = buildRun({ template: TEMPLATE, values: buildVitalsValues('first'), ...runOverrides });
  const app = await renderApp({ url, run, settings: { draftTtlMin: 5 } });
  function findReportLines(prefix: string): string[] {
    const currentRun = app.runStore.getState().run;
    const reportText = currentRun ? renderReport(currentRun, REPORT_LABELS.en) : '';
    return reportText.split('\n').filter((line) => line.startsWith(prefix));
  }
  return { ...app, findReportLines };
}

describe('a calculator during a run', () => {
  test('opens filled from the report and says so', async () => {
    await renderWithRun('/calculator/news2');

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('115');
    expect(screen.getByText(/^5 values taken from the report/)).toBeOnTheScreen();
  });

  test('focuses the first field that the report leaves empty', async () => {
    await renderWithRun('/calculator/news2', { values: buildVitalsValues('first', { pulse: '' }) });

    expect(screen.getByLabelText('Pulse')).toHaveProp('autoFocus', true);
  });

  test('re-renders no other row on a keystroke', async () => {
    await renderWithRun('/calculator/news2');

    const renderedTexts = await collectRenderedTexts(() => enterText('Pulse', '116'));

    expect(renderedTexts).toContain('Pulse');
    expect(renderedTexts).not.toContain('Temperature');
  });

  test("writes a changed value to the report's field", async () => {
    const { findReportLines } = await renderWithRun('/calculator/news2');

    await enterText('Pulse', '88');

    expect(findReportLines('first.pulse')).toEqual(['first.pulse: 88']);
  });

  test('inserts nothing while an input is missing', async () => {
    await renderWithRun('/calculator/news2');

    expect(screen.getByRole('button', { name: 'Insert into report' })).toBeDisabled();
  });

  test('inserts from the Tools tab into a template that has no button for it', async () => {
    const { findReportLines } = await renderWithRun('/tools');
    await pressButton(/Pack-years/);
    await enterText('Cigarettes', '20');
    await enterText('Smoked for', '30');

    await pressButton('Insert into report');

    expect(findReportLines('Pack-years')).toEqual(['Pack-years: 30']);
  });

  test('updates the score of a set and adds no second line', async () => {
    const { findReportLines } = await renderWithRun('/calculator/news2', NEWS2_INSERTED);

    await pressControl('radio', 'On oxygen: Yes');
    await pressButton('Update in report');

    expect(findReportLines('NEWS2')).toEqual(['NEWS2: 8 (high)']);
  });

  test('adds a repeated assessment below the first', async () => {
    const { findReportLines } = await renderWithRun('/calculator/lams', { inserts: [buildLamsInsert()] });

    await pressControl('radio', 'Facial droop: Present (1)');
    await pressControl('radio', 'Arm drift: Holds (0)');
    await pressControl('radio', 'Grip: Normal (0)');
    await pressButton('Insert into report');

    expect(findReportLines('LAMS')).toEqual(['LAMS: 4/5', 'LAMS: 1/5']);
  });

  test('carries no input over to a second set of vital signs', async () => {
    await renderWithRun('/calculator/news2', { enabledBlocks: ['second'] });
    await pressControl('radio', 'On oxygen: Yes');
    await pressControl('radio', 'Alert');

    await pressControl('tab', '2 · second');

    expect(screen.getByText('7 entries still needed')).toBeOnTheScreen();
  });

  test("keeps the report's values when clearing is cancelled", async () => {
    const { findReportLines } = await renderWithRun('/calculator/news2');

    await pressButton('Clear');
    await pressButton('Cancel');

    expect(findReportLines('first.')).toHaveLength(5);
  });

  test("clears the report's values after confirmation", async () => {
    const { findReportLines } = await renderWithRun('/calculator/news2');

    await pressButton('Clear');
    await pressButton('Clear here and in the report');

    expect(findReportLines('first.')).toEqual([]);
  });

  test('closes and forgets its inputs when the run expires', async () => {
    const { calculatorStore, view } = await renderWithRun('/calculator/news2');
    await pressControl('radio', 'On oxygen: Yes');

    await advanceTime(301_000);
    await settleApp();

    expect(view.getPathname()).toBe('/');
    expect(calculatorStore.getState().data).toEqual({});
  });
});

describe('the card of an inserted score', () => {
  test('reopens the calculator with its inputs', async () => {
    await renderWithRun('/run', NEWS2_INSERTED);

    await pressButton(/NEWS2 · medium/);

    expect(screen.getByRole('radio', { name: 'On oxygen: No' })).toBeChecked();
  });

  test('removes the score from the report', async () => {
    const { findReportLines } = await renderWithRun('/run', NEWS2_INSERTED);

    await pressButton('Actions for NEWS2');
    await pressButton('Remove from report');

    expect(findReportLines('NEWS2')).toEqual([]);
  });

  test('follows a value that is changed in the form', async () => {
    await renderWithRun('/run', NEWS2_INSERTED);

    await enterText('first.pulse', '135');

    expect(screen.getByText('NEWS2 · high')).toBeOnTheScreen();
  });

  test('names the value that keeps the score out of the report', async () => {
    await renderWithRun('/run', NEWS2_INSERTED);

    await enterText('first.pulse', '1150');

    expect(screen.getByText('Check: Pulse')).toBeOnTheScreen();
  });

  test('says when its block is switched off', async () => {
    await renderWithRun('/run', {
      inserts: [buildNews2Insert('second')],
      values: buildVitalsValues('second'),
    });

    expect(screen.getByText('Its block is not in the report')).toBeOnTheScreen();
  });

  test('says when a change in the calculator was not applied', async () => {
    await renderWithRun('/run', NEWS2_INSERTED);
    await pressButton(/NEWS2 · medium/);
    await pressControl('radio', 'On oxygen: Yes');

    await pressButton('Close');

    expect(screen.getByText('Change not applied')).toBeOnTheScreen();
  });
});
