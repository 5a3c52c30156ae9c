import { REPORT_LABELS } from '../../i18n/reportLabels';
import { LANGUAGES } from '../language';
import { renderReport } from '../report/renderReport';
import { confirmRemainingFindings } from '../run/itemEdits';
import { createRun } from '../run/run';
import { prepareTypeableText } from '../send/typeableText';
import { getTemplateItems, templateSchema } from '../template/template';
import { findTemplateProblems } from '../template/templateProblems';
import { STANDARD_CALL } from './standardCall';
import { localizeStarter } from './starterDefinition';
import { createStarterTemplates } from './starterTemplates';

describe.each(LANGUAGES)('starter templates in %s', (language) => {
  const templates = createStarterTemplates(language, '2027-01-04T10:00:00.000Z');

  test('match the template schema', () => {
    expect(templates.filter((template) => !templateSchema.allows(template))).toEqual([]);
  });

  test('have no editor problems', () => {
    expect(templates.flatMap(findTemplateProblems)).toEqual([]);
  });

  test('use each section and item id once', () => {
    const duplicateIds = templates.flatMap((template) =>
      [...template.sections, ...getTemplateItems(template)]
        .map(({ id }) => id)
        .filter((id, index, ids) => ids.indexOf(id) !== index),
    );

    expect(duplicateIds).toEqual([]);
  });

  test('render no text while untouched', () => {
    const reportTexts = templates.map((template) =>
      renderReport(createRun('run', template, language), REPORT_LABELS[language]),
    );

    expect(reportTexts.join('')).toBe('');
  });

  test.each(['windows', 'macos', 'linux'] as const)('hold only characters that %s can type', (os) => {
    expect(prepareTypeableText(JSON.stringify(templates), { os })).toMatchObject({
      replacements: [],
      untypeableCharacters: [],
    });
  });
});

test.each([/ECG/, /balance/i, /medication/i, /anticoagulation/i])(
  'confirming every section of the standard call asserts nothing about %s',
  (subject) => {
    const template = localizeStarter(STANDARD_CALL, 'en', '');

    const run = template.sections.reduce(confirmRemainingFindings, createRun('run', template, 'en'));

    expect(renderReport(run, REPORT_LABELS.en)).not.toMatch(subject);
  },
);
