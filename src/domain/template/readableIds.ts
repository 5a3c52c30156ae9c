import { getTemplateItems, type Item, type Section, type Template } from './template';

const MAX_SLUG_LENGTH = 32;

/** Returns the letters and digits of `label` in lower case, with `_` between words: `b_atmung`. */
export function createSlug(label: string): string {
  const words =
    label
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...words.join('_')].slice(0, MAX_SLUG_LENGTH).join('').replace(/_$/, '');
}

/** Returns the ids of all sections and items but `excludedOwner`. They share the placeholder namespace. */
export function collectIds(template: Template, excludedOwner?: Section | Item): Set<string> {
  const owners = [...template.sections, ...getTemplateItems(template)];
  return new Set(owners.filter((owner) => owner !== excludedOwner).map(({ id }) => id));
}

/** Returns `preferredId`, numbered if it is in `usedIds`, and adds the result to `usedIds`. */
export function reserveId(usedIds: Set<string>, preferredId: string): string {
  let id = preferredId;
  for (let suffix = 2; usedIds.has(id); suffix++) {
    id = `${preferredId}_${suffix}`;
  }
  usedIds.add(id);
  return id;
}
