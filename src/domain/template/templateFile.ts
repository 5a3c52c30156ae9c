import { type } from 'arktype';
import { convertToIsoDate } from './dateSpelling';
import { findDuplicateJsonKey } from './duplicateJsonKey';
import { createSlug } from './readableIds';
import { type Template, templateSchema } from './template';
import { findContentError, registerId } from './templateContentErrors';
import { convertSchemaErrors, type JsonPath, type TemplateFileError } from './templateFileError';
import { MAX_FILE_BYTE_COUNT } from './templateLimits';

const FORMAT_NAME = 'incident-report-templates';
const FORMAT_VERSION = 1;

/** How a library backup starts, as saved and after unpacking. */
const GZIP_SIGNATURE = [0x1f, 0x8b];
const UNPACKED_BACKUP_PREFIX = '{"format":"incident-report-library"';

// An undeclared key is refused, because the value of a mistyped one would be missing from every report.
const strictTemplateSchema = templateSchema.onDeepUndeclaredKey('reject');
const exportedFileSchema = type({
  '+': 'reject',
  'format?': type.unit(FORMAT_NAME),
  'formatVersion?': type.unit(FORMAT_VERSION),
  templates: 'unknown[]',
});
const isoDateSchema = templateSchema.get('updatedAt');
const newerFileSchema = type({ formatVersion: type.number.moreThan(FORMAT_VERSION) });

export type TemplateFileResult =
  { status: 'parsed'; templates: Template[] } | { status: 'rejected'; error: TemplateFileError };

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
  if (text.startsWith(UNPACKED_BACKUP_PREFIX)) {
    return rejectFile({ code: 'libraryBackup' });
  }
  let json: unknown;
  try {
    json = JSON.parse(text, normalizeJsonValue);
  } catch {
    return rejectFile({ code: 'notJson' });
  }
  const duplicateKey = findDuplicateJsonKey(text);
  return duplicateKey ? rejectFile({ code: 'duplicateKey', ...duplicateKey }) : parseJson(json);
}

/** Accepts what people and scripts write by hand: `null` for an absent key, and other spellings of the date. */
function normalizeJsonValue(key: string, value: unknown): unknown {
  if (key === 'updatedAt' && (typeof value === 'string' || typeof value === 'number')) {
    return isoDateSchema.allows(value) ? value : (convertToIsoDate(value) ?? value);
  }
  return value ?? undefined;
}

function parseJson(json: unknown): TemplateFileResult {
  if (newerFileSchema.allows(json)) {
    return rejectFile({ code: 'newerFormat' });
  }
  if (Array.isArray(json)) {
    return parseTemplates(json, (index) => [index]);
  }
  if (!hasAnyKey(json, ['templates', 'formatVersion'])) {
    return parseTemplates([json], () => []);
  }
  const file = exportedFileSchema(json);
  return file instanceof type.errors
    ? rejectFile(convertSchemaErrors(file, []))
    : parseTemplates(file.templates, (index) => ['templates', index]);
}

function hasAnyKey(json: unknown, keys: readonly string[]): boolean {
  return typeof json === 'object' && json !== null && keys.some((key) => key in json);
}

function parseTemplates(
  values: readonly unknown[],
  getPath: (index: number) => JsonPath,
): TemplateFileResult {
  if (!values.some((value) => hasAnyKey(value, ['sections', 'kind', 'outputPattern']))) {
    return rejectFile({ code: 'noTemplates' });
  }
  const templates: Template[] = [];
  const templateIds = new Set<string>();
  for (const [index, value] of values.entries()) {
    const path = getPath(index);
    const template = strictTemplateSchema(value);
    if (template instanceof type.errors) {
      return rejectFile(convertSchemaErrors(template, path));
    }
    const error = registerId(templateIds, template.id, path) ?? findContentError(template, path);
    if (error) {
      return rejectFile(error);
    }
    templates.push(template);
  }
  return { status: 'parsed', templates };
}
