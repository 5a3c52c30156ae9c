import { selectLanguage } from '../../src/domain/language';
import { createStarterTemplates } from '../../src/domain/starters/starterTemplates';
import type { Template, TemplateKind } from '../../src/domain/template/template';
import { buildTemplate } from '../../test/builders';
import { buildShareBlob, storeTestShare, TEST_SHARE } from '../../test/shareBuilders';
import { clickButton, expect, fillField, scanPayload, test as base } from '../support/fixtures';
import { openShareScreen } from '../support/sharing';

const SHARE_REQUESTS = '**/shares/*';

const test = base.extend<{ checkState: (name: string, expectedText: string) => Promise<void> }>({
  checkState: ({ page, i18n, checkScreen }, provide) =>
    provide(async (name, expectedText) => {
      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
      await expect(page.getByText(i18n.t('templates:import.done', { count: 1 }))).toBeHidden();
      await checkScreen(`sharing-${name}`);
    }),
});

function getStarterTemplate(language: string, kind: TemplateKind): Template {
  const templates = createStarterTemplates(selectLanguage([language]), '2027-01-04T10:00:00.000Z');
  return buildTemplate(templates.find((template) => template.kind === kind));
}

test('share', async ({ page, i18n, openApp, checkState }) => {
  const t = i18n.getFixedT(null, 'sharing');
  await page.clock.install();
  await page.route(SHARE_REQUESTS, (route) => route.abort());
  await openApp({ path: '/templates' });
  await openShareScreen(page, i18n, getStarterTemplate(i18n.language, 'protocol'));
  await checkState('share-offline', t('failures.offline.title'));

  await page.route(SHARE_REQUESTS, () => {});
  await clickButton(page, i18n.t('retry'));
  await checkState('share-uploading', t('share.uploading'));
  await page.clock.fastForward(15_000);
  await checkState('share-timeout', t('failures.timeout.title'));

  for (const [status, failure] of [
    [429, 'rateLimited'],
    [507, 'unavailable'],
  ] as const) {
    await page.route(SHARE_REQUESTS, (route) => route.fulfill({ status }));
    await clickButton(page, i18n.t('retry'));
    await checkState(`share-${failure}`, t(`failures.${failure}.title`));
  }

  await page.route(SHARE_REQUESTS, (route) => route.continue());
  await clickButton(page, i18n.t('retry'));
  await checkState('share-ready', t('share.spokenCode'));
  await page.getByText(t('share.anotherCode')).scrollIntoViewIfNeeded();
  await checkState('share-ready-end', t('share.anotherCode'));

  await page.clock.fastForward('24:00:05');
  await checkState('share-expired', t('share.expired.title'));
});

test('share above the size limit', async ({ page, i18n, openApp, checkState }) => {
  await openApp({ path: '/templates' });
  await openShareScreen(page, i18n, buildTemplate({ outputPattern: 'x'.repeat(524_288) }));
  await checkState('share-tooLarge', i18n.t('sharing:failures.tooLarge.title'));
});

test('share of a deleted template', async ({ i18n, openApp, checkState }) => {
  await openApp({ path: '/share-template/deleted' });
  await checkState('share-templateMissing', i18n.t('sharing:failures.templateMissing.title'));
});

test('build without a relay', async ({ page, i18n, openApp, checkState }) => {
  await openApp({ path: '/templates', relayUrl: '' });
  await clickButton(page, i18n.t('templates:receive'));
  await checkState('receive-noRelay', i18n.t('sharing:receive.importFile'));
  await clickButton(page, i18n.t('close'));
  await openShareScreen(page, i18n, buildTemplate());
  await checkState('share-noRelay', i18n.t('sharing:share.exportFile'));
});

test('receive by code and QR code', async ({ page, i18n, relay, openApp, checkState }) => {
  const t = i18n.getFixedT(null, 'sharing');
  const link = relay.url + TEST_SHARE.linkPath;
  await openApp({ path: '/receive' });
  await checkState('receive-empty', t('receive.field'));

  await fillField(page, t('receive.field'), TEST_SHARE.spokenCode.replace('3NVB', '3MVB'));
  await checkState('receive-typo', t('inputProblems.codeMistyped'));
  await fillField(page, t('receive.field'), `${t('share.message', { name: 'SAMPLER' })}\n${link}`);
  await checkState('receive-message', t('receive.recognized.link'));
  await fillField(page, t('receive.field'), TEST_SHARE.spokenCode);
  await checkState('receive-code', t('receive.recognized.spokenCode'));

  await page.route(SHARE_REQUESTS, (route) => route.abort(), { times: 1 });
  await clickButton(page, t('receive.download'));
  await checkState('receive-offline', t('failures.offline.title'));
  await clickButton(page, i18n.t('retry'));
  await checkState('receive-notFound', t('failures.notFound.title'));

  await clickButton(page, t('receive.enterOtherCode'));
  await page.getByText(t('receive.scan.title')).click();
  await checkState('receive-scanner', t('receive.scan.hint'));
  await scanPayload(page, 'WIFI:S:Wache;;');
  await checkState('receive-scanner-unrecognized', t('receive.scan.unrecognized'));

  await storeTestShare(relay, getStarterTemplate(i18n.language, 'snippet'));
  await scanPayload(page, link);
  await clickButton(page, t('receive.download'));
  await checkState('receive-snippet', t('receive.arrived.title'));
});

test('receive by link', async ({ page, i18n, relay, openApp, checkState }) => {
  const t = i18n.getFixedT(null, 'sharing');
  await storeTestShare(relay, getStarterTemplate(i18n.language, 'protocol'));
  await openApp({ path: TEST_SHARE.linkPath });
  await checkState('receive-prompt', t('receive.prompt.title'));

  await page.route(SHARE_REQUESTS, async (route) => {
    await checkState('receive-downloading', t('receive.downloading'));
    await route.continue();
  });
  await clickButton(page, t('receive.download'));
  await checkState('receive-protocol', t('receive.arrived.title'));

  await clickButton(page, i18n.t('close'));
  await checkState('receive-discard', t('receive.discard.title'));
});

test('receive with bad links and invalid content', async ({ page, i18n, relay, openApp, checkState }) => {
  const t = i18n.getFixedT(null, 'sharing');
  await storeTestShare(relay, { ...buildTemplate(), kind: 'run' });
  await openApp({ path: TEST_SHARE.linkPath.slice(0, -5) });
  await checkState('receive-linkIncomplete', t('failures.linkIncomplete.title'));

  await clickButton(page, t('receive.enterCode'));
  await fillField(page, t('receive.field'), relay.url + TEST_SHARE.linkPath.replace('.A', '.B'));
  await clickButton(page, t('receive.download'));
  await checkState('receive-damaged', t('failures.damaged.title'));

  await clickButton(page, t('receive.enterOtherCode'));
  await fillField(page, t('receive.field'), TEST_SHARE.spokenCode);
  await clickButton(page, t('receive.download'));
  await checkState('receive-invalidTemplate', t('failures.invalidTemplate.title'));
});

test('receive from a newer app', async ({ page, i18n, relay, openApp, checkState }) => {
  await relay.store.putShare(TEST_SHARE.shareCode, buildShareBlob(buildTemplate()).fill(2, 0, 1));
  await openApp({ path: TEST_SHARE.linkPath });
  await clickButton(page, i18n.t('sharing:receive.download'));
  await checkState('receive-newerFormat', i18n.t('sharing:failures.newerFormat.title'));
});

test('link page of the relay', async ({ page, i18n, relay, checkState }) => {
  await page.goto(relay.url + TEST_SHARE.linkPath);
  await checkState('page', i18n.t('sharing:receive.prompt.title'));
  await page.goto(relay.url + TEST_SHARE.linkPath.slice(0, -5));
  await checkState('page-incomplete', i18n.t('sharing:failures.linkIncomplete.title'));
});
