import { type ArkErrors, type } from 'arktype';
import { findDuplicateJsonKey } from './duplicateJsonKey';
import { createSlug } from './readableIds';
import { type Template, templateSchema } from './template';
import { convertSchemaError, formatJsonPath, type TemplateFileError } from './templateFileError';
import { countItems, MAX_FILE_BYTE_COUNT, MAX_ITEM_COUNT, MAX_SECTION_COUNT } from './templateLimits';

const FORMAT_NAME = 'einsatzbericht-templates';
const FORMAT_VERSION = 1;
const GZIP_SIGNATURE = [0x1f, 0x8b];
const REPLACEMENT_CHARACTER = '\uFFFD';

// An undeclared key is refused, because the value of a mistyped one would be missing from every report.
const strictTemplateSchema = templateSchema.onDeepUndeclaredKey('reject');
const templateListSchema = strictTemplateSchema.array();
const exportedFileSchema = type({
  '+': 'reject',
  'format?': type.unit(FORMAT_NAME),
  'formatVersion?': type.unit(FORMAT_VERSION),
  templates: templateListSchema,
});
const newerFileSchema = type({ formatVersion: type.number.moreThan(FORMAT_VERSION) });
const libraryBackupSchema = type({ format: /library/ });

export type TemplateFileResult =
  { status: 'parsed'; templates: Template[] } | { status: 'rejected'; error: TemplateFileError };

type JsonPath = readonly PropertyKey[];

export function serializeTemplateFile(templates: readonly Template[]): Uint8Array {
  const file = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, templates };
  return new TextEncoder().encode(`${JSON.stringify(file, undefined, 2)}\n`);
}

/** Names the file after its only template, or else `fallbackName`. */
export function getTemplateFileName(templates: readonly Template[], fallbackName: string): string {
  const [template, ...otherTemplates] = templates;
  const slug = template && otherTemplates.length === 0 ? createSlug(template.name) : '';
  return `${slug || fallbackName}.json`;
}

/** Reads an exported file, a single template or an array of templates. See docs/template-format.md. */
export function parseTemplateFile(bytes: Uint8Array): TemplateFileResult {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    return rejectFile({ code: 'tooLarge' });
  }
  if (GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return rejectFile({ code: 'libraryBackup' });
  }
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return rejectFile({ code: 'notUtf8' });
  }
  return parseText(text);
}

function rejectFile(error: TemplateFileError): TemplateFileResult {
  return { status: 'rejected', error };
}

function parseText(text: string): TemplateFileResult {
  if (text.trim() === '') {
    return rejectFile({ code: 'empty' });
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return rejectFile({ code: 'notJson' });
  }
  const duplicateKey = findDuplicateJsonKey(text);
  return duplicateKey ? rejectFile({ code: 'duplicateKey', ...duplicateKey }) : parseJson(json);
}

function parseJson(json: unknown): TemplateFileResult {
  if (libraryBackupSchema.allows(json)) {
    return rejectFile({ code: 'libraryBackup' });
  }
  if (newerFileSchema.allows(json)) {
    return rejectFile({ code: 'newerFormat' });
  }
  if (Array.isArray(json)) {
    return checkTemplates(templateListSchema(json), (index) => [index]);
  }
  if (hasAnyKey(json, ['templates', 'formatVersion'])) {
    const file = exportedFileSchema(json);
    return checkTemplates(file instanceof type.errors ? file : file.templates, (index) => [
      'templates',
      index,
    ]);
  }
  if (hasAnyKey(json, ['sections', 'kind', 'outputPattern'])) {
    const template = strictTemplateSchema(json);
    return checkTemplates(template instanceof type.errors ? template : [template], () => []);
  }
  return rejectFile({ code: 'noTemplates' });
}

function hasAnyKey(json: unknown, keys: readonly string[]): boolean {
  return typeof json === 'object' && json !== null && keys.some((key) => key in json);
}

function checkTemplates(
  templates: Template[] | ArkErrors,
  getTemplatePath: (index: number) => JsonPath,
): TemplateFileResult {
  if (templates instanceof type.errors) {
    // A mistyped key also causes a missing one, and is the more useful of the two to report.
    const errors = [...templates];
    const error = errors.find(({ code }) => code === 'undeclared') ?? errors[0];
    return rejectFile(error ? convertSchemaError(error) : { code: 'noTemplates' });
  }
  const templateIds = new Set<string>();
  for (const [index, template] of templates.entries()) {
    const path = getTemplatePath(index);
    const error =
      registerId(templateIds, template.id, path) ??
      findLimitError(template, path) ??
      findDuplicateId(template, path) ??
      findDamagedText(template, path);
    if (error) {
      return rejectFile(error);
    }
  }
  return templates.length > 0 ? { status: 'parsed', templates } : rejectFile({ code: 'noTemplates' });
}

function findLimitError(template: Template, templatePath: JsonPath): TemplateFileError | undefined {
  const path = formatJsonPath([...templatePath, 'sections']);
  if (countItems(template) > MAX_ITEM_COUNT) {
    return { code: 'tooManyItems', path };
  }
  return template.sections.length > MAX_SECTION_COUNT ? { code: 'tooManySections', path } : undefined;
}

/** Adds `id` to `ids`, or returns an error if it is there already. */
function registerId(ids: Set<string>, id: string, ownerPath: JsonPath): TemplateFileError | undefined {
  if (ids.has(id)) {
    return { code: 'duplicateId', path: formatJsonPath([...ownerPath, 'id']), id };
  }
  ids.add(id);
  return undefined;
}

function findDuplicateId(template: Template, templatePath: JsonPath): TemplateFileError | undefined {
  const sectionIds = new Set<string>();
  const itemIds = new Set<string>();
  let error: TemplateFileError | undefined;
  for (const [sectionIndex, section] of template.sections.entries()) {
    const sectionPath = [...templatePath, 'sections', sectionIndex];
    error ??= registerId(sectionIds, section.id, sectionPath);
    for (const [itemIndex, item] of section.items.entries()) {
      error ??= registerId(itemIds, item.id, [...sectionPath, 'items', itemIndex]);
    }
  }
  return error;
}

/** Finds U+FFFD, which an editor writes in place of the umlauts of a file that it opened in the wrong encoding. */
function findDamagedText(value: unknown, path: JsonPath): TemplateFileError | undefined {
  if (!JSON.stringify(value).includes(REPLACEMENT_CHARACTER)) {
    return undefined;
  }
  if (typeof value !== 'object' || value === null) {
    return { code: 'damagedText', path: formatJsonPath(path) };
  }
  let error: TemplateFileError | undefined;
  for (const [key, child] of Array.isArray(value) ? value.entries() : Object.entries(value)) {
    error ??= findDamagedText(child, [...path, key]);
  }
  return error;
}
