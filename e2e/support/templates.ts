import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { clickButton } from './fixtures';

/** Imports `content` as a JSON file. The Templates tab must be open. */
export async function importJson(page: Page, i18n: i18n, content: unknown): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, i18n.t('templates:import.action'));
  const buffer = Buffer.from(JSON.stringify(content));
  await (await fileChooser).setFiles({ name: 'templates.json', mimeType: 'application/json', buffer });
}
