import { test as base, expect, type Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { createDevBridge, type DevBridge } from '../../dev/bridge/createDevBridge';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { createDevRelay, type DevRelay } from '../../dev/relay/createDevRelay';
import { createI18n } from '../../src/i18n/createI18n';
import { findAxeViolations, findLayoutDefects } from './screenDefects';

interface Fixtures {
  /** Translates into the language of the browser, so that one test drives both languages. */
  i18n: i18n;
  bridge: DevBridge & { url: string };
  relay: DevRelay & { url: string };
  /** Opens the app with empty storage, in `page` or the test's own page, and accepts the terms. */
  openApp: (
    options?: PreviewOptions & { page?: Page; path?: string; shouldAcceptTerms?: boolean },
  ) => Promise<void>;
  /** Checks the current state's layout. Then `npm test` runs axe, and `npm run screenshots` saves it as `name`. */
  checkScreen: (name: string) => Promise<void>;
}

const LOOPBACK_ADDRESS = { host: '127.0.0.1', port: 0 };

/** Chromium logs this for each refused connection and error status, which tests cause on purpose. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

export const test = base.extend<Fixtures>({
  i18n: ({ locale }, provide) => provide(createI18n(locale ?? 'de')),

  bridge: async ({ baseURL }, provide) => {
    const bridge = await createDevBridge({ previewOrigins: [String(baseURL)] });
    await provide({ ...bridge, url: await bridge.server.listen(LOOPBACK_ADDRESS) });
    await bridge.server.close();
  },

  relay: async ({ baseURL }, provide) => {
    const relay = await createDevRelay({ previewOrigins: [String(baseURL)] });
    await provide({ ...relay, url: await relay.server.listen(LOOPBACK_ADDRESS) });
    await relay.server.close();
  },

  openApp: async ({ page: defaultPage, bridge, relay, i18n }, provide, { project }) => {
    const consoleErrors: string[] = [];
    await provide(async ({ page = defaultPage, path = '/', shouldAcceptTerms = true, ...options } = {}) => {
      page.on('pageerror', (error) => consoleErrors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_MESSAGE)) {
          consoleErrors.push(message.text());
        }
      });
      await page.addInitScript(
        (previewOptions) => {
          window.previewOptions = previewOptions;
        },
        { bridgeUrl: bridge.url, relayUrl: relay.url, fontScale: project.metadata.fontScale, ...options },
      );
      await page.goto(path);
      if (shouldAcceptTerms) {
        await clickButton(page, i18n.t('terms:accept'));
      }
    });
    expect(consoleErrors).toEqual([]);
  },

  checkScreen: ({ page }, provide, { project }) =>
    provide(async (name) => {
      const defects = await findLayoutDefects(page);
      if (project.name.startsWith('screenshots-')) {
        await page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
      } else {
        defects.push(...(await findAxeViolations(page)));
      }
      expect.soft(defects, `Defects on ${name}`).toEqual([]);
    }),
});

export function clickControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return clickControl(page, 'button', name);
}

export function fillField(page: Page, name: string | RegExp, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Hands `payload` to the app through the preview's camera. */
export async function scanPayload(page: Page, payload: string): Promise<void> {
  await fillField(page, 'Payload', payload);
  await page.keyboard.press('Enter');
}

export function setStorageFailure(page: Page, hasStorageFailure: boolean): Promise<void> {
  return page.evaluate(
    (changes) => {
      window.previewOptions = { ...window.previewOptions, ...changes };
    },
    { hasStorageFailure },
  );
}

export { expect };
