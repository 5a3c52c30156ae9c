import { SAMPLE_CODES } from '../../dev/preview/sampleCodes';
import {
  clickButton,
  clickControl,
  expect,
  fillField,
  scanPayload,
  setStorageFailure,
  test,
} from '../support/fixtures';
import { openScannerInRun } from '../support/scanner';

test('plan scan during a run', async ({ page, i18n, openApp, checkScreen }) => {
  const { t } = i18n;
  await openApp();
  await openScannerInRun(page, i18n, 'scanPlan');
  await checkScreen('scanner-plan-camera');

  await scanPayload(page, SAMPLE_CODES.gs1Package.payload);
  await checkScreen('scanner-plan-foreign-code');

  await scanPayload(page, SAMPLE_CODES.planPage1.payload);
  await clickControl(page, 'checkbox', `${t('scanner:line.intakeTags.discontinued')}: Apixaban 5 mg`);
  await checkScreen('scanner-plan-review');

  await clickButton(page, t('scanner:line.addNameTo', { name: 'PZN 01234562' }));
  await fillField(page, t('scanner:line.name'), 'Torasemid 10 mg');
  await checkScreen('scanner-plan-edit');
  await clickButton(page, t('done'));

  await clickButton(page, t('scanner:plan.scan'));
  await scanPayload(page, SAMPLE_CODES.unreadablePlan.payload);
  await checkScreen('scanner-plan-other-plan');
  await clickButton(page, t('scanner:plan.backToList'));

  await clickButton(page, t('scanner:insert.action', { count: 4 }));
  await expect(page.getByText(t('scanner:inReport', { count: 4 }))).toBeInViewport();
  await checkScreen('scanner-run-card');

  await clickButton(page, /^Apixaban/);
  await checkScreen('scanner-run-edit');

  await clickButton(page, t('scanner:remove.action'));
  await checkScreen('scanner-run-remove');
  await clickButton(page, t('cancel'));

  await clickButton(page, t('scanner:plan.scan'));
  await scanPayload(page, SAMPLE_CODES.planPage2.payload);
  await checkScreen('scanner-plan-later-page');
});

test('plan scan without a run', async ({ page, i18n: { t }, openApp, checkScreen }) => {
  await openApp({ path: '/scanner?mode=plan' });
  await scanPayload(page, SAMPLE_CODES.unreadablePlan.payload);
  await checkScreen('scanner-plan-unreadable');

  await clickButton(page, t('scanner:clear.action'));
  await checkScreen('scanner-clear');
  await clickButton(page, t('scanner:clear.confirm'));

  await scanPayload(page, SAMPLE_CODES.emptyPlan.payload);
  await checkScreen('scanner-plan-empty');
});

test('package scan', async ({ page, i18n, openApp, checkScreen }) => {
  const { t } = i18n;
  await openApp();
  await openScannerInRun(page, i18n, 'scanPackage');
  await checkScreen('scanner-package-camera');

  await scanPayload(page, SAMPLE_CODES.gs1Package.payload);
  await clickButton(page, t('scanner:addToLibrary'));
  await fillField(page, 'Name', 'Ibuprofen 400 mg');
  await clickButton(page, t('save'));

  await clickButton(page, t('scanner:pzn.enter'));
  await fillField(page, t('scanner:pzn.label'), '01234563');
  await checkScreen('scanner-pzn-invalid');
  await fillField(page, t('scanner:pzn.label'), '01234562');
  await checkScreen('scanner-pzn-valid');
  await clickButton(page, t('scanner:pzn.add'));

  await clickControl(page, 'switch', t('scanner:camera.torch'));
  await checkScreen('scanner-package-list');

  await setStorageFailure(page, true);
  await scanPayload(page, SAMPLE_CODES.ean13Package.payload);
  await expect(page.getByText(t('scanner:libraryError.title'))).toBeVisible();
  await checkScreen('scanner-package-library-failure');
});

test('camera permission blocked during a run', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ cameraPermission: 'blocked' });
  await openScannerInRun(page, i18n, 'scanPackage');
  await checkScreen('scanner-camera-blocked');

  await clickButton(page, i18n.t('scanner:pzn.enter'));
  await fillField(page, i18n.t('scanner:pzn.label'), '01234562');
  await clickButton(page, i18n.t('scanner:pzn.add'));
  await checkScreen('scanner-camera-blocked-list');
});

test('camera permission denied', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/scanner', cameraPermission: 'denied' });
  await expect(page.getByText(i18n.t('scanner:camera.allow'))).toBeVisible();
  await checkScreen('scanner-camera-denied');
});

test('camera failure', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/scanner', hasCameraFailure: true });
  await expect(page.getByText(i18n.t('scanner:camera.failure.title'))).toBeVisible();
  await checkScreen('scanner-camera-failure');
});
