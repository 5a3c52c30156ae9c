import { expect, test } from '../support/fixtures';

test('terms gate', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ shouldAcceptTerms: false });
  await expect(page.getByText(i18n.t('terms:tagline'))).toBeVisible();
  await checkScreen('start-terms');
});

test('storage failure at start', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ shouldAcceptTerms: false, hasStorageFailure: true });
  await expect(page.getByText(i18n.t('loadError.title'))).toBeVisible();
  await checkScreen('start-storage-failure');
});
