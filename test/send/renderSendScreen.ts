import { screen } from '@testing-library/react-native';
import type { Settings } from '../../src/domain/settings';
import type { Item } from '../../src/domain/template/template';
import { buildRun, buildTemplate, buildTextItem } from '../builders';
import { advanceTime } from '../interactions';
import { renderApp } from '../renderApp';
import { createBridgeServices } from './bridgeServices';

/** Long enough for several chunks and their timeouts, in simulated time. */
const WAIT_TIMEOUT_MS = 90_000;
const WAIT_STEP_MS = 250;

/** `findByText` runs no promises between timers, so the bridge would type one HID report for each of its steps. */
export async function waitForText(text: string | RegExp) {
  for (
    let elapsedMs = 0;
    elapsedMs < WAIT_TIMEOUT_MS && !screen.queryByText(text);
    elapsedMs += WAIT_STEP_MS
  ) {
    await advanceTime(WAIT_STEP_MS);
  }
  return screen.getByText(text);
}

interface SendScreenOptions {
  environment?: Awaited<ReturnType<typeof createBridgeServices>>;
  settings?: Partial<Settings>;
  url?: string;
  extraItems?: Item[];
}

/** Opens the Send screen with a run whose report is exactly `reportText`. */
export async function renderSendScreen(
  reportText: string,
  { settings, url = '/send', extraItems = [], ...options }: SendScreenOptions = {},
) {
  const environment = options.environment ?? (await createBridgeServices());
  const template = buildTemplate({ items: [buildTextItem(), ...extraItems], outputPattern: '{{notes}}' });
  const run = buildRun({ template, values: { notes: { value: reportText } } });
  const app = await renderApp({ services: environment.services, settings, run, url });
  return { ...app, ...environment };
}
