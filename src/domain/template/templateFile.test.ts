import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { gzipSync } from 'fflate';
import { buildFinding, buildSection, buildTemplate } from '../../../test/builders';
import { templateArbitrary } from '../../../test/templateArbitraries';
import { LANGUAGES } from '../language';
import { formatBackupHeader } from '../library/backupFormat';
import { createStarterTemplates } from '../starters/starterTemplates';
import { getTemplateFileName, parseTemplateFile, serializeTemplateFile } from './templateFile';

const TEMPLATE = buildTemplate({ name: 'Übergabe' });
const TEMPLATE_TEXT = JSON.stringify(TEMPLATE, undefined, 2);

function getError(content: string | Uint8Array) {
  const result = parseTemplateFile(typeof content === 'string' ? Buffer.from(content) : content);
  return result.status === 'rejected' ? result.error : undefined;
}

function getItemError(overrides: Record<string, unknown>) {
  return getError(JSON.stringify(buildTemplate({ items: [buildFinding(overrides)] })));
}

function buildFindings(count: number) {
  return Array.from({ length: count }, (_, index) => buildFinding({ id: `finding_${index}` }));
}

describe('export, then import', () => {
  test('returns identical templates, finished or not', () => {
    const templatesArbitrary = fc.uniqueArray(templateArbitrary, {
      minLength: 1,
      maxLength: 3,
      selector: ({ id }) => id,
    });
    fc.assert(
      fc.property(templatesArbitrary, (templates) => {
        expect(parseTemplateFile(serializeTemplateFile(templates))).toEqual({ status: 'parsed', templates });
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  test.each(LANGUAGES)('returns the %s starter templates', (language) => {
    const templates = createStarterTemplates(language, '2027-01-04T10:00:00.000Z');

    expect(parseTemplateFile(serializeTemplateFile(templates))).toEqual({ status: 'parsed', templates });
  });

  test('refuses a file that was cut off at any byte', () => {
    const bytes = serializeTemplateFile([TEMPLATE]);
    const lengths = Array.from({ length: bytes.length - '\n'.length }, (_, length) => length);

    expect(lengths.filter((length) => !getError(bytes.slice(0, length)))).toEqual([]);
  });
});

describe('a hand-written file', () => {
  test.each([
    ['a single template', TEMPLATE_TEXT],
    ['an array of templates', `[${TEMPLATE_TEXT}]`],
    ['only the key "templates"', `{"templates": [${TEMPLATE_TEXT}]}`],
    ['a byte order mark', `\uFEFF${TEMPLATE_TEXT}`],
    ['CRLF line endings', TEMPLATE_TEXT.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(TEMPLATE).reverse()))],
    ['a German date', JSON.stringify({ ...TEMPLATE, updatedAt: '04.01.2027 10:00' })],
    ['a space before the time', JSON.stringify({ ...TEMPLATE, updatedAt: '2027-01-04 10:00:00' })],
    ['null for an optional key', TEMPLATE_TEXT.replace('"label"', '"unit": null, "label"')],
    ['escaped umlauts', TEMPLATE_TEXT.replace('Ü', '\\u00dc')],
  ])('is accepted with %s', (_, text) => {
    expect(parseTemplateFile(Buffer.from(text))).toEqual({ status: 'parsed', templates: [TEMPLATE] });
  });

  test('is accepted as the manual shows it', () => {
    const [, example = ''] = /```json\n(.*?)```/s.exec(readFileSync('docs/template-format.md', 'utf8')) ?? [];

    expect(getError(example)).toBeUndefined();
  });

  test('may give a section and an item the same id', () => {
    expect(getItemError({ id: 'exam' })).toBeUndefined();
  });

  test('may have 5,000 items', () => {
    expect(getError(JSON.stringify(buildTemplate({ items: buildFindings(5000) })))).toBeUndefined();
  });
});

describe('a rejection', () => {
  test.each([
    ['a file above 5 MB', TEMPLATE_TEXT.padEnd(5 * 1024 * 1024), 'tooLarge'],
    ['a blank file', ' \n', 'empty'],
    ['a library backup', gzipSync(Buffer.from(formatBackupHeader(0))), 'libraryBackup'],
    ['an unpacked library backup', `${formatBackupHeader(1)}{"pzn":"01234562"}\n`, 'libraryBackup'],
    ['Latin-1 text', Buffer.from(TEMPLATE_TEXT, 'latin1'), 'notUtf8'],
    ['UTF-16 text', Buffer.from(`\uFEFF${TEMPLATE_TEXT}`, 'utf16le'), 'notUtf8'],
    ['a trailing comma', '{"name": "A",}', 'notJson'],
    ['unrelated JSON', '[{"pzn": "01234562"}]', 'noTemplates'],
    ['an empty list', '{"templates": []}', 'noTemplates'],
    ['a newer format', '{"formatVersion": 2, "forms": []}', 'newerFormat'],
    ['5,001 items', JSON.stringify(buildTemplate({ items: buildFindings(5001) })), 'tooManyItems'],
    [
      '1,001 sections',
      JSON.stringify(buildTemplate({ sections: Array(1001).fill(buildSection()) })),
      'tooManySections',
    ],
  ])('names the cause for %s', (_, content, code) => {
    expect(getError(content)?.code).toBe(code);
  });

  test.each([
    ['normaltext', 'Pupils equal', { code: 'unknownKey' }],
    ['label', undefined, { code: 'missingKey' }],
    ['label', null, { code: 'missingKey' }],
    ['label', 'Ger\uFFFDt', { code: 'damagedText' }],
    ['id', '', { code: 'invalidId' }],
    ['id', '__proto__', { code: 'invalidId' }],
    ['unit', 5, { code: 'wrongType', expectedType: 'string' }],
    ['min', '3', { code: 'wrongType', expectedType: 'number' }],
    ['multi', 'true', { code: 'wrongType', expectedType: 'boolean' }],
    ['options', 'left, right', { code: 'wrongType', expectedType: 'array' }],
    [
      'type',
      'Finding',
      {
        code: 'unknownValue',
        allowedValues: ['"choice"', '"finding"', '"number"', '"text"', '"time"', '"variable"'],
      },
    ],
  ])('gives the path and the reason for %s: %p', (key, value, expectedError) => {
    expect(getItemError({ [key]: value })).toEqual({ ...expectedError, path: `sections[0].items[0].${key}` });
  });

  test.each([
    ['version', 1.5, { code: 'wrongType', expectedType: 'integer' }],
    ['updatedAt', '04/01/2027', { code: 'invalidDate' }],
  ])('gives the path from the root of an exported file for %s: %p', (key, value, expectedError) => {
    const bytes = serializeTemplateFile([TEMPLATE, buildTemplate({ id: 'other', [key]: value })]);

    expect(getError(bytes)).toEqual({ ...expectedError, path: `templates[1].${key}` });
  });

  test('names a limit that is too large to store', () => {
    const text = TEMPLATE_TEXT.replace('"label"', '"max": 1e999, "label"');

    expect(getError(text)).toMatchObject({ code: 'wrongType', path: 'sections[0].items[0].max' });
  });

  test('names null in a list of options', () => {
    expect(getItemError({ options: ['left', null] })).toEqual({
      code: 'wrongType',
      expectedType: 'string',
      path: 'sections[0].items[0].options[1]',
    });
  });

  test('names a mistyped required key rather than the missing one', () => {
    expect(getItemError({ label: undefined, Label: 'Pupils' })).toEqual({
      code: 'unknownKey',
      path: 'sections[0].items[0].Label',
    });
  });

  test('names an item id that another section uses too', () => {
    const sections = ['first', 'second'].map((id) => buildSection({ id, items: [buildFinding()] }));

    expect(getError(JSON.stringify(buildTemplate({ sections })))).toEqual({
      code: 'duplicateId',
      path: 'sections[1].items[0].id',
      id: 'pupils',
    });
  });

  test('names a repeated section id', () => {
    const template = buildTemplate({ sections: [buildSection(), buildSection()] });

    expect(getError(JSON.stringify(template))).toEqual({
      code: 'duplicateId',
      path: 'sections[1].id',
      id: 'exam',
    });
  });

  test('names a repeated template id', () => {
    expect(getError(JSON.stringify([TEMPLATE, TEMPLATE]))).toMatchObject({
      code: 'duplicateId',
      path: '[1].id',
    });
  });

  test('names the line of a key that one object has twice', () => {
    const text = TEMPLATE_TEXT.replace('"version"', '"name": "Other",\n"version"');

    expect(getError(text)).toEqual({ code: 'duplicateKey', key: 'name', lineNumber: 5 });
  });

  test('takes the place of an exception for any JSON in place of an item', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (item) => {
        const text = JSON.stringify({ ...TEMPLATE, sections: [{ ...buildSection(), items: [item] }] });

        expect(getError(text)).toMatchObject({ path: expect.stringContaining('sections[0].items[0]') });
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});

test.each([
  [['../Übergabe: ZNA'], 'übergabe_zna.json'],
  [[''], 'backup.json'],
  [['First', 'Second'], 'backup.json'],
])('names the file for the templates %j %s', (names, expectedName) => {
  expect(
    getTemplateFileName(
      names.map((name) => buildTemplate({ name })),
      'backup',
    ),
  ).toBe(expectedName);
});
