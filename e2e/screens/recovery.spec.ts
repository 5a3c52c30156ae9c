import type { Page } from '@playwright/test';
import { jumpToSection, startStarterRun, translateStarterText } from '../support/capture';
import { clickButton, expect, test } from '../support/fixtures';

/** Makes the draft's countdown throw when it next renders. Returns the function that removes the fault. */
async function injectCountdownFault(page: Page): Promise<() => Promise<void>> {
  const removeFault = await page.evaluateHandle(() => {
    const { padStart } = String.prototype;
    const { error } = console;
    Reflect.deleteProperty(String.prototype, 'padStart');
    console.error = () => undefined;
    return () => {
      Object.assign(String.prototype, { padStart });
      console.error = error;
    };
  });
  return () => removeFault.evaluate((remove) => remove());
}

test('recovery after a rendering error', async ({ page, i18n, openApp, checkScreen }) => {
  const sectionTitle = translateStarterText(i18n, 'C - Kreislauf');
  const discardLabel = i18n.t('draft:discardConfirmation.confirm');
  await openApp();
  await startStarterRun(page, i18n);
  await jumpToSection(page, sectionTitle);
  await clickButton(page, `${sectionTitle}: ${i18n.t('capture:section.confirmRemaining')}`);

  const removeFault = await injectCountdownFault(page);
  await expect(page.getByText(i18n.t('recovery:reportText'))).toBeVisible();
  await removeFault();
  await checkScreen('recovery-draft');

  await clickButton(page, discardLabel);
  await checkScreen('recovery-discard');
  await clickButton(page, discardLabel);
  await checkScreen('recovery-no-draft');

  await clickButton(page, i18n.t('recovery:goToStart'));
  await expect(page.getByRole('tab', { name: i18n.t('tabs.capture') })).toBeVisible();
});
