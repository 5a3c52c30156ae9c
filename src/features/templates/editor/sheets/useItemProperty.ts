import { getItem, type ItemPath } from '../../../../domain/template/itemEdits';
import type { Item } from '../../../../domain/template/template';
import { useEditorSelector } from '../editorContext';

/** Re-renders only when this property changes, so a keystroke renders only its own field. */
export function useItemProperty<Key extends keyof Item>(path: ItemPath, key: Key): Item[Key] | undefined {
  return useEditorSelector(({ history }) => getItem(history.present, path)?.[key]);
}
