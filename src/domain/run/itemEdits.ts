import { produce } from 'immer';
import type { ItemValue, Run } from './run';

/** Merges `changes` into the item's value, so a status change keeps the typed detail. */
export function updateItemValue(run: Run, itemId: string, changes: ItemValue): Run {
  return produce(run, (draft) => {
    draft.values[itemId] = { ...run.values[itemId], ...changes };
  });
}
