import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import type { Template } from '../../src/domain/template/template';
import { clickButton } from './fixtures';

/** Imports `template` on the Templates tab and chooses Share in its menu. */
export async function openShareScreen(page: Page, { t }: i18n, template: Template): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('templates:import.action'));
  await (
    await fileChooser
  ).setFiles({
    name: 'template.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(template)),
  });
  await clickButton(page, t('templates:actionsFor', { name: template.name }));
  await clickButton(page, new RegExp(`^${t('templates:share')}`));
}
