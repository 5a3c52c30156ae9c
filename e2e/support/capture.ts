import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';
import { selectLanguage } from '../../src/domain/language';
import { createStarterTemplates } from '../../src/domain/starters/starterTemplates';
import { getTemplateItems, type Template } from '../../src/domain/template/template';
import { clickButton, expect } from './fixtures';

function listTexts(template: Template): string[] {
  const itemTexts = getTemplateItems(template).flatMap((item) => [item.label, ...(item.options ?? [])]);
  return [template.name, ...template.sections.map((section) => section.title), ...itemTexts];
}

/** Returns a starter template's name, title, label or option in the language of `i18n`. */
export function translateStarterText(i18n: i18n, germanText: string): string {
  const index = createStarterTemplates('de', '').flatMap(listTexts).indexOf(germanText);
  const text = createStarterTemplates(selectLanguage([i18n.language]), '').flatMap(listTexts)[index];
  if (text === undefined) {
    throw new Error(`No starter template has the text "${germanText}"`);
  }
  return text;
}

/** Clicks the list row whose title is `title`; its accessible name continues with the subtitle. */
export function clickRow(page: Page, title: string): Promise<void> {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
}

/** Adds the starter templates from the empty Home and opens one protocol. */
export async function startStarterRun(page: Page, i18n: i18n, germanName = 'Standardeinsatz'): Promise<void> {
  await clickButton(page, i18n.t('capture:home.addStarters'));
  await clickRow(page, translateStarterText(i18n, germanName));
  await expect(page.getByRole('button', { name: i18n.t('capture:send') })).toBeVisible();
}

export function jumpToSection(page: Page, title: string): Promise<void> {
  return page.getByRole('tab', { name: `${title},` }).click();
}

/** Expands the preview on the run screen, reads it and closes it again. */
export async function readPreviewText(page: Page, i18n: i18n): Promise<string> {
  await clickButton(page, i18n.t('capture:preview.expand'));
  const previewText = await page.getByRole('dialog').getByTestId('report-preview').innerText();
  await clickButton(page, i18n.t('close'));
  return previewText;
}
