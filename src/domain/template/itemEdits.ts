import { produce } from 'immer';
import { renamePlaceholders } from './placeholderUses';
import { collectIds, createSlug, reserveId } from './readableIds';
import { addSection } from './sectionEdits';
import type { Item, Template } from './template';
import { assignChanges } from './templateEdits';

/** Items are addressed by position, because an id follows its item's label. */
export interface ItemPath {
  sectionIndex: number;
  itemIndex: number;
}

/** Without `id`, the id is derived from the label. */
export type NewItem = Omit<Item, 'id'> & { id?: string };
export type ItemChanges = Partial<Omit<Item, 'id' | 'type' | 'label'>>;

const TYPE_SPECIFIC_KEYS: Record<Item['type'], readonly (keyof ItemChanges)[]> = {
  finding: ['normalText', 'options'],
  number: ['unit', 'min', 'max', 'scoreInput'],
  choice: ['options', 'multi'],
  text: [],
  time: [],
  variable: [],
};

export function getItem(template: Template, { sectionIndex, itemIndex }: ItemPath): Item | undefined {
  return template.sections[sectionIndex]?.items[itemIndex];
}

/** Appends `newItems` to a section. A template without sections gets one. */
export function addItems(template: Template, sectionIndex: number, newItems: readonly NewItem[]): Template {
  const base = template.sections.length === 0 ? addSection(template) : template;
  const usedIds = collectIds(base);
  const items = newItems.map(({ id, ...item }) => ({
    id: reserveId(usedIds, id ?? (createSlug(item.label) || 'item')),
    ...item,
  }));
  return produce(base, (draft) => void draft.sections[sectionIndex]?.items.push(...items));
}

/** Adds the variable that `{{placeholderId}}` asks for. */
export function addVariable(template: Template, sectionIndex: number, placeholderId: string): Template {
  const words = placeholderId.replaceAll('_', ' ').trim();
  const label = words.charAt(0).toUpperCase() + words.slice(1);
  const base = template.sections.length === 0 ? addSection(template) : template;
  const id = reserveId(collectIds(base), createSlug(label) || 'variable');
  const isSectionId =
    template.kind !== 'snippet' && template.sections.some((section) => section.id === placeholderId);
  const renamed = renamePlaceholders(base, new Map([[placeholderId, id]]));
  // In the output pattern, the placeholder of a section is valid and keeps its meaning.
  const outputPattern = isSectionId ? template.outputPattern : renamed.outputPattern;
  return addItems({ ...renamed, outputPattern }, sectionIndex, [{ id, type: 'variable', label }]);
}

export function updateItem(template: Template, path: ItemPath, changes: ItemChanges): Template {
  return produce(template, (draft) => assignChanges(getItem(draft, path), changes));
}

export function updateOptions(
  template: Template,
  path: ItemPath,
  update: (options: string[]) => string[],
): Template {
  const options = update(getItem(template, path)?.options ?? []);
  return updateItem(template, path, { options: options.length > 0 ? options : undefined });
}

/** Sets the label, derives the id from it and updates the placeholders that print the item. */
export function renameItem(template: Template, path: ItemPath, label: string): Template {
  const item = getItem(template, path);
  if (!item || item.label === label) {
    return template;
  }
  const id = reserveId(collectIds(template, item), createSlug(label) || item.id);
  const renamed = produce(template, (draft) => assignChanges(getItem(draft, path), { id, label }));
  return item.type === 'finding' ? renamed : renamePlaceholders(renamed, new Map([[item.id, id]]));
}

/** Sets the type and deletes the properties that have no meaning for it. */
export function changeItemType(template: Template, path: ItemPath, type: Item['type']): Template {
  const changes: Partial<Item> = { type };
  for (const key of Object.values(TYPE_SPECIFIC_KEYS).flat()) {
    if (!TYPE_SPECIFIC_KEYS[type].includes(key) && getItem(template, path)?.[key] !== undefined) {
      changes[key] = undefined;
    }
  }
  return produce(template, (draft) => assignChanges(getItem(draft, path), changes));
}

export function moveItem(template: Template, fromPath: ItemPath, toPath: ItemPath): Template {
  return produce(template, ({ sections }) => {
    const sourceItems = sections[fromPath.sectionIndex]?.items;
    const targetItems = sections[toPath.sectionIndex]?.items;
    if (sourceItems && targetItems) {
      targetItems.splice(toPath.itemIndex, 0, ...sourceItems.splice(fromPath.itemIndex, 1));
    }
  });
}

export function duplicateItem(template: Template, path: ItemPath): Template {
  const item = getItem(template, path);
  if (!item) {
    return template;
  }
  const copy = { ...item, id: reserveId(collectIds(template), item.id) };
  return produce(
    template,
    (draft) => void draft.sections[path.sectionIndex]?.items.splice(path.itemIndex + 1, 0, copy),
  );
}

export function removeItem(template: Template, { sectionIndex, itemIndex }: ItemPath): Template {
  return produce(template, (draft) => void draft.sections[sectionIndex]?.items.splice(itemIndex, 1));
}
