import type { Page } from '@playwright/test';
import { buildTemplate } from '../test/builders';
import { clickButton, clickControl, expect, fillField, test as base } from './support/fixtures';
import { openShareScreen } from './support/sharing';

/** `page` shares a template. `recipientPage` is a second app instance with storage of its own. */
const test = base.extend<{ recipientPage: Page }>({
  recipientPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

test.beforeEach(async ({ page, i18n, openApp }) => {
  await openApp({ path: '/templates' });
  await openShareScreen(page, i18n, buildTemplate({ name: 'Übergabe Wache 3' }));
});

async function downloadAndSaveTemplate(page: Page) {
  await clickButton(page, 'Vorlage abrufen');
  await clickButton(page, 'Vorlage speichern');
  await page.waitForURL('/templates');
}

const getTemplateRow = (page: Page) => page.getByRole('button', { name: /^Übergabe Wache 3/ });

test('shares a template by link with a new installation', async ({ page, recipientPage, i18n, openApp }) => {
  const link = await page.getByText(/\/share#/).innerText();

  await openApp({ page: recipientPage, path: link, shouldAcceptTerms: false });
  await clickControl(recipientPage, 'link', 'In der App öffnen');
  await clickButton(recipientPage, i18n.t('terms:accept'));
  await downloadAndSaveTemplate(recipientPage);

  await expect(getTemplateRow(recipientPage)).toBeVisible();
});

test('shares a template by the code to read aloud', async ({ page, recipientPage, openApp }) => {
  const spokenCode = await page.getByText(/^(\w{4} ){6}\w{4}$/).innerText();

  await openApp({ page: recipientPage, path: '/templates' });
  await clickButton(recipientPage, 'Empfangen');
  await fillField(recipientPage, 'Code oder Link', spokenCode.toLowerCase());
  await downloadAndSaveTemplate(recipientPage);

  await expect(getTemplateRow(recipientPage)).toBeVisible();
});

test('requests nothing but the page itself when a link is opened', async ({ page, recipientPage, relay }) => {
  const link = await page.getByText(/\/share#/).innerText();
  const requestedUrls: string[] = [];
  recipientPage.on('request', (request) => requestedUrls.push(request.url()));

  await recipientPage.goto(link, { waitUntil: 'networkidle' });

  expect(requestedUrls).toEqual([`${relay.url}/share`]);
});
