import type { Template } from './template';
import { formatJsonPath, type JsonPath, type TemplateFileError } from './templateFileError';
import { countItems, MAX_ITEM_COUNT, MAX_SECTION_COUNT } from './templateLimits';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Replaces U+FFFD in pasted text, so that the editor never makes a template that the import refuses. */
export function replaceDamagedCharacters(text: string): string {
  return text.replaceAll(REPLACEMENT_CHARACTER, '?');
}

/** Returns the first reason to refuse a template that has the right shape. */
export function findContentError(template: Template, path: JsonPath): TemplateFileError | undefined {
  if (countItems(template) > MAX_ITEM_COUNT) {
    return { code: 'tooManyItems', path: formatJsonPath([...path, 'sections']) };
  }
  if (template.sections.length > MAX_SECTION_COUNT) {
    return { code: 'tooManySections', path: formatJsonPath([...path, 'sections']) };
  }
  return findDuplicateId(template, path) ?? findDamagedText(template, path);
}

/** Adds `id` to `ids`, or returns an error if it is there already. */
export function registerId(ids: Set<string>, id: string, ownerPath: JsonPath): TemplateFileError | undefined {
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
