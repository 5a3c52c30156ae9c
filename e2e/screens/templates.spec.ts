import { buildFinding, buildNumberItem, buildSection, buildTemplate } from '../../test/builders';
import { clickRow } from '../support/capture';
import { clickButton, clickControl, expect, fillField, setStorageFailure, test } from '../support/fixtures';
import { importJson } from '../support/templates';

const STATION_PROTOCOL = buildTemplate({
  name: 'Wache Nord',
  outputPattern: 'Transport: {{klinik}}, {{station}}\n\n{{atemweg}}',
  sections: [
    buildSection({
      id: 'atemweg',
      title: 'A – Atemweg',
      items: [buildFinding({ id: 'frei', label: 'Atemweg', normalText: 'Atemweg frei' })],
    }),
    buildSection({
      id: 'b_atmung',
      title: 'B – Atmung',
      items: [
        buildFinding({ id: 'atmung', label: 'Atmung', normalText: 'Eupnoe', options: ['Dyspnoe', 'Apnoe'] }),
        buildNumberItem({ id: 'etco2', label: 'etCO2', unit: 'mmHg', min: 100, max: 10 }),
        { id: 'sauerstoff', type: 'choice', label: 'Sauerstoff', options: ['Brille', 'Maske', 'NIV'] },
      ],
    }),
    buildSection({
      id: 'transport',
      title: 'Transport',
      optional: true,
      items: [
        { id: 'klinik', type: 'variable', label: 'Klinik' },
        { id: 'ankunft', type: 'time', label: 'Ankunft' },
      ],
    }),
  ],
});

test('template list', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/templates' });
  await expect(page.getByText(i18n.t('templates:empty.title'))).toBeVisible();
  await checkScreen('templates-empty');

  await importJson(page, i18n, STATION_PROTOCOL);
  await clickButton(page, i18n.t('moreActions'));
  await checkScreen('templates-menu');
  await clickRow(page, i18n.t('templates:starters.action'));
  await expect(page.getByText('SAMPLER', { exact: true })).toBeVisible();
  await clickButton(page, i18n.t('templates:actionsFor', { name: 'Wache Nord' }));
  await checkScreen('templates-actions');
  await clickButton(page, i18n.t('delete'));
  await checkScreen('templates-delete');
  await setStorageFailure(page, true);
  await clickButton(page, i18n.t('templates:delete.confirm'));
  await expect(page.getByText(i18n.t('templates:delete.failed'))).toBeVisible();
  await checkScreen('templates-delete-failed');
  await clickButton(page, i18n.t('templates:acknowledge'));

  await fillField(page, i18n.t('templates:search'), 'Geburt');
  await checkScreen('templates-no-match');
  await clickButton(page, i18n.t('templates:noMatch.action'));
  await checkScreen('templates-list');
});

test('import prompts', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/templates' });
  await importJson(page, i18n, {
    ...STATION_PROTOCOL,
    sections: [{ ...buildSection(), items: [{ ...buildFinding(), type: 'befund' }] }],
  });
  await expect(page.getByText('sections[0].items[0].type')).toBeVisible();
  await checkScreen('templates-import-rejected');
  await clickButton(page, i18n.t('templates:acknowledge'));

  await importJson(page, i18n, STATION_PROTOCOL);
  await expect(page.getByText(i18n.t('templates:unfinished'))).toBeVisible();
  await importJson(page, i18n, [buildTemplate({ name: 'Wache Nord' }), buildTemplate({ id: 'other' })]);
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkScreen('templates-import-conflict');
});

test('editor views', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/templates' });
  await importJson(page, i18n, STATION_PROTOCOL);
  await clickRow(page, 'Wache Nord');
  await expect(page.getByText(i18n.t('templates:import.done', { count: 1 }))).toBeHidden();
  await checkScreen('editor-collapsed');
  await clickRow(page, 'B – Atmung');
  await checkScreen('editor-structure');

  await clickControl(page, 'tab', new RegExp(i18n.t('editor:tabs.pattern')));
  await checkScreen('editor-pattern');
  await clickButton(page, i18n.t('editor:placeholders.createVariable', { name: 'station' }));
  // On a tablet the last tab is the pattern, and the preview is beside it.
  await page.getByRole('tab').last().click();
  await expect(page.getByText(i18n.t('editor:preview.hint'))).toBeVisible();
  await checkScreen('editor-preview');

  await clickButton(page, i18n.t('moreActions'));
  await checkScreen('editor-menu');
  await clickRow(page, i18n.t('editor:section.reorder'));
  await checkScreen('editor-section-order');
  await clickButton(page, i18n.t('moreActions'));
  await clickRow(page, i18n.t('editor:language.title'));
  await checkScreen('editor-language');
});

test('editor sheets', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/templates' });
  await importJson(page, i18n, STATION_PROTOCOL);
  await clickRow(page, 'Wache Nord');
  await clickRow(page, 'B – Atmung');
  for (const [label, type] of [
    ['etCO2', 'number'],
    ['Sauerstoff', 'choice'],
    ['Atmung', 'finding'],
  ] as const) {
    await clickRow(page, label);
    await checkScreen(`editor-item-${type}`);
    await clickButton(page, i18n.t('done'));
  }
  await clickRow(page, 'Atmung');
  await clickButton(page, i18n.t('editor:placeholders.more', { hiddenCount: 2 }));
  await checkScreen('editor-placeholder-search');
  await fillField(page, i18n.t('editor:item.label'), 'Atmung {{seite}}');
  await checkScreen('editor-placeholder-misplaced');
  await page.getByText(i18n.t('editor:item.delete')).scrollIntoViewIfNeeded();
  await checkScreen('editor-item-actions');
  await clickButton(page, i18n.t('editor:item.moveToSection'));
  await checkScreen('editor-move-item');
  await clickButton(page, i18n.t('close'));

  await clickButton(page, i18n.t('editor:section.options'));
  await checkScreen('editor-section');
  await clickButton(page, i18n.t('editor:section.delete'));
  await checkScreen('editor-section-delete');
  await clickButton(page, i18n.t('cancel'));
  await clickButton(page, i18n.t('editor:section.saveAsBlock'));
  await clickButton(page, i18n.t('editor:block.insert'));
  await expect(page.getByRole('dialog').getByText('B – Atmung')).toBeVisible();
  await checkScreen('editor-blocks');
});

test('new protocol', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/templates' });
  await clickButton(page, i18n.t('templates:new'));
  await checkScreen('templates-new');
  await clickRow(page, i18n.t('templates:kinds.protocol.name'));
  await checkScreen('editor-new');
  await page.getByRole('tab').last().click();
  await checkScreen('editor-preview-empty');
  await page.getByRole('tab').first().click();
  await page.getByRole('textbox', { name: i18n.t('editor:name') }).blur();
  await checkScreen('editor-name-missing');
  await clickButton(page, i18n.t('editor:block.insert'));
  await checkScreen('editor-blocks-empty');
  await clickButton(page, i18n.t('close'));

  const entryField = page.getByRole('textbox', { name: i18n.t('editor:fastEntry.label') });
  // U+2028 ends a line too, and reaches the field in one input event, as a paste does.
  await entryField.fill('Befund\u2028'.repeat(5001));
  await checkScreen('editor-size-limit');
  await clickButton(page, i18n.t('templates:acknowledge'));
  await entryField.fill('Haut: rosig\n'.repeat(27));
  await checkScreen('editor-pages');

  await setStorageFailure(page, true);
  await fillField(page, i18n.t('editor:name'), 'Wache Süd');
  await expect(page.getByRole('alert').filter({ hasText: 'Wache Süd' })).toBeVisible();
  await page.getByRole('button', { name: i18n.t('retry') }).scrollIntoViewIfNeeded();
  await checkScreen('editor-save-failed');
  await clickButton(page, i18n.t('back'));
  await checkScreen('templates-save-failed');
});

test('snippet editor', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/templates' });
  await clickButton(page, i18n.t('templates:new'));
  await clickRow(page, i18n.t('templates:kinds.snippet.name'));
  await fillField(page, i18n.t('editor:name'), 'Voranmeldung');
  await fillField(page, i18n.t('editor:snippet.text'), 'Voranmeldung in ');
  await clickButton(page, i18n.t('editor:item.add', { type: i18n.t('editor:itemTypes.variable') }));
  await checkScreen('editor-item-new');
  await fillField(page, i18n.t('editor:item.label'), 'Klinik');
  await clickButton(page, i18n.t('done'));
  await clickButton(page, i18n.t('editor:placeholders.insert', { label: 'Klinik' }));
  await expect(page.getByRole('textbox', { name: i18n.t('editor:snippet.text') })).toHaveValue(
    'Voranmeldung in {{klinik}}',
  );
  await checkScreen('editor-snippet');
});

test('missing template', async ({ page, i18n, openApp, checkScreen }) => {
  await openApp({ path: '/template/missing' });
  await expect(page.getByText(i18n.t('editor:notFound.title'))).toBeVisible();
  await checkScreen('editor-not-found');
});
