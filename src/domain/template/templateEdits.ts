import { produce } from 'immer';
import type { Template } from './template';

export function createBlankTemplate({
  id,
  kind,
  updatedAt,
}: Pick<Template, 'id' | 'kind' | 'updatedAt'>): Template {
  const sections = [{ id: 'section', title: '', optional: false, items: [] }];
  return { id, kind, name: '', version: 1, sections, outputPattern: '', updatedAt };
}

/** Copies `changes` into `draft`. An undefined value deletes its key, as JSON has no such value. */
export function assignChanges<Target extends object>(
  draft: Target | undefined,
  changes: Partial<Target>,
): void {
  if (!draft) {
    return;
  }
  Object.assign(draft, changes);
  for (const [key, value] of Object.entries(changes)) {
    if (value === undefined) {
      Reflect.deleteProperty(draft, key);
    }
  }
}

export function updateTemplate(
  template: Template,
  changes: Partial<Pick<Template, 'name' | 'language' | 'outputPattern'>>,
): Template {
  return produce(template, (draft) => assignChanges(draft, changes));
}

/** Returns a copy of `elements` in which the element at `fromIndex` is at `toIndex`. */
export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const reorderedElements = [...elements];
  reorderedElements.splice(toIndex, 0, ...reorderedElements.splice(fromIndex, 1));
  return reorderedElements;
}
