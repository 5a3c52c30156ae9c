import { screen } from '@testing-library/react-native';
import type { Settings } from '../../src/domain/settings';
import type { Item } from '../../src/domain/template/template';
import { buildRun, buildTemplate, buildTextItem } from '../builders';
import { renderApp } from '../renderApp';
import { createBridgeServices } from './bridgeServices';

/** Long enough for several chunks and their timeouts, in simulated time. */
const SEND_WAIT_OPTIONS = { timeout: 120_000, interval: 250 };

export function waitForText(text: string | RegExp) {
  return screen.findByText(text, {}, SEND_WAIT_OPTIONS);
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
