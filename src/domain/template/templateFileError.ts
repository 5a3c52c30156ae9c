import type { ArkErrors } from 'arktype';

const JSON_TYPES = ['string', 'number', 'integer', 'boolean', 'array', 'object'] as const;

/** Why a file was refused. `path` is written like `sections[2].items[0].type`. */
export type TemplateFileError =
  | { code: 'tooLarge' | 'empty' | 'libraryBackup' | 'notUtf8' | 'notJson' | 'noTemplates' | 'newerFormat' }
  | { code: 'duplicateKey'; key: string; lineNumber: number }
  | { code: 'missingKey' | 'unknownKey' | 'invalidId' | 'invalidDate'; path: string }
  | { code: 'damagedText' | 'tooManyItems' | 'tooManySections'; path: string }
  | { code: 'wrongType'; path: string; expectedType: (typeof JSON_TYPES)[number] }
  | { code: 'unknownValue'; path: string; allowedValues: string[] }
  | { code: 'duplicateId'; path: string; id: string };

export type JsonPath = readonly PropertyKey[];

export function formatJsonPath(segments: JsonPath): string {
  return segments
    .map((segment) => (typeof segment === 'number' ? `[${segment}]` : `.${String(segment)}`))
    .join('')
    .replace(/^\./, '');
}

/** Maps the arktype errors of the value at `valuePath`, whose messages are English, to one translatable code. */
export function convertSchemaErrors(errors: ArkErrors, valuePath: JsonPath): TemplateFileError {
  const [firstError] = errors;
  // A mistyped key also causes a missing one, and is the more useful of the two to report.
  const error = [...errors].find(({ code }) => code === 'undeclared') ?? firstError;
  if (!error) {
    throw new Error('convertSchemaErrors was called with empty errors');
  }
  const path = formatJsonPath([...valuePath, ...error.path]);
  const key = error.path.at(-1);
  if (error.code === 'required') {
    return { code: 'missingKey', path };
  }
  if (error.code === 'undeclared') {
    return { code: 'unknownKey', path };
  }
  if (key === 'id') {
    return { code: 'invalidId', path };
  }
  if (key === 'updatedAt') {
    return { code: 'invalidDate', path };
  }
  const allowedValues = error.expected.match(/"[^"]+"|\d+/g);
  if (allowedValues) {
    return { code: 'unknownValue', path, allowedValues: [...allowedValues] };
  }
  const expectedType = JSON_TYPES.find((jsonType) => error.expected.includes(jsonType)) ?? 'object';
  return { code: 'wrongType', path, expectedType };
}
