import { useTranslation } from 'react-i18next';
import { updateItemValue } from '../../../domain/run/itemEdits';
import type { ItemValue } from '../../../domain/run/run';
import type { Item } from '../../../domain/template/template';
import { useRunActions, useRunSelector } from '../../../state/run/useRun';

/** Subscribes to one item, so that an edit re-renders no other row. */
export function useItemValue(item: Item): [ItemValue | undefined, (changes: ItemValue) => void] {
  const { editRun } = useRunActions();
  const itemValue = useRunSelector((run) => run.values[item.id]);
  return [itemValue, (changes) => editRun((run) => updateItemValue(run, item.id, changes))];
}

/** Returns the item's label, with a mark if it is required. */
export function useItemLabel(item: Item): string {
  const { t } = useTranslation(['capture', 'common']);
  const label = item.label || t('common:untitled');
  return item.required ? t('requiredLabel', { label }) : label;
}
