import { screen } from '@testing-library/react-native';
import { buildRun } from '../../../test/builders';
import {
  advanceTime,
  changeAppState,
  pressButton,
  pressControl,
  settleApp,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { MS_PER_MINUTE } from '../../domain/draftLifetime';

function renderDraft(url: string, draftTtlMin = 5) {
  const run = buildRun({ values: { pupils: { status: 'deviant', detail: 'anisocoria' } } });
  return renderApp({ url, run, settings: { draftTtlMin } });
}

test('removes the banner and the run after a lifetime of 5 minutes', async () => {
  const { runStore } = await renderDraft('/settings', 30);
  await pressControl('radio', '5 min');
  await pressButton('Back');

  await advanceTime(5 * MS_PER_MINUTE);

  expect(screen.queryByText('Active draft')).toBeNull();
  expect(runStore.getState().run).toBeUndefined();
});

test('keeps the draft until its last second', async () => {
  await renderDraft('/');

  await advanceTime(5 * MS_PER_MINUTE - 1000);

  expect(screen.getByRole('button', { name: 'Deleted in 0:01' })).toBeOnTheScreen();
});

test('restarts the countdown on an edit', async () => {
  await renderDraft('/run');
  await advanceTime(MS_PER_MINUTE);

  await pressControl('radio', 'Pupils: Confirmed');

  expect(screen.getByText('5:00')).toBeOnTheScreen();
});

test('does not restart the countdown on Resume', async () => {
  await renderDraft('/');
  await advanceTime(MS_PER_MINUTE);

  await pressButton('Resume');

  expect(screen.getByText('4:00')).toBeOnTheScreen();
});

test('does not warn before the last two minutes', async () => {
  await renderDraft('/run');

  await advanceTime(3 * MS_PER_MINUTE - 1000);

  expect(screen.queryByRole('button', { name: 'Keep' })).toBeNull();
});

test('restarts the countdown on Keep in the last two minutes', async () => {
  await renderDraft('/run');
  await advanceTime(3 * MS_PER_MINUTE);

  await pressButton('Keep');

  expect(screen.getByText('5:00')).toBeOnTheScreen();
});

test('offers a longer lifetime from the countdown', async () => {
  await renderDraft('/run');

  await pressButton('Deleted in 5:00');
  await pressControl('radio', '15 min');

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('refuses a shorter lifetime that would end the draft', async () => {
  await renderDraft('/settings', 30);
  await advanceTime(6 * MS_PER_MINUTE);

  await pressControl('radio', '5 min');

  expect(screen.getByRole('radio', { name: '30 min' })).toBeChecked();
});

test('hides the draft while the app is in the background', async () => {
  await renderDraft('/run');

  changeAppState('background');

  expect(screen.queryAllByText(/anisocoria/)).toEqual([]);
});

test('wipes on return from sleep before any timer has run', async () => {
  await renderDraft('/run');
  changeAppState('background');
  jest.setSystemTime(Date.now() + 5 * MS_PER_MINUTE);

  changeAppState('active');

  expect(screen.queryAllByText(/anisocoria/, { includeHiddenElements: true })).toEqual([]);
});

test('closes an open preview and explains the expiry on Home', async () => {
  await renderDraft('/run');
  await pressButton('Show the full report');

  await advanceTime(5 * MS_PER_MINUTE);
  await settleApp();

  expect(screen.getByText('Draft deleted')).toBeOnTheScreen();
});

test('blocks screen capture for as long as the run exists', async () => {
  const { services } = await renderDraft('/');
  const blockCountDuringRun = services.screenCapture.blockCount;

  await advanceTime(5 * MS_PER_MINUTE);

  expect([blockCountDuringRun, services.screenCapture.blockCount]).toEqual([1, 0]);
});
