import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import type { Template } from '../../src/domain/template/template';
import { clickRow } from './capture';
import { clickButton } from './fixtures';
import { importJson } from './templates';

/** Imports `template` and chooses Share in its menu. The Templates tab must be open. */
export async function openShareScreen(page: Page, i18n: i18n, template: Template): Promise<void> {
  await importJson(page, i18n, template);
  await clickButton(page, i18n.t('templates:actionsFor', { name: template.name }));
  await clickRow(page, i18n.t('templates:share'));
}
