import { REPORT_LABELS } from '../../i18n/reportLabels';
import { LANGUAGES } from '../language';
import { renderReport } from '../report/renderReport';
import { createRun } from '../run/run';
import { prepareTypeableText } from '../send/typeableText';
import { getTemplateItems, templateSchema } from '../template/template';
import { findTemplateProblems } from '../template/templateProblems';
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
