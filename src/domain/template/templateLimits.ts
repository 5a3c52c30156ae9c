import type { Template } from './template';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ITEM_COUNT = 5000;
export const MAX_SECTION_COUNT = 1000;

export function countItems({ sections }: Template): number {
  return sections.reduce((count, section) => count + section.items.length, 0);
}

export function exceedsTemplateLimits(template: Template): boolean {
  return template.sections.length > MAX_SECTION_COUNT || countItems(template) > MAX_ITEM_COUNT;
}
