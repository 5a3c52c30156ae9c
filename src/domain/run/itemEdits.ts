import { produce } from 'immer';
import { getDistinctOptions, type Item, type Section } from '../template/template';
import { getItemState } from './progress';
import { getFieldText, getSelectedOptions, type ItemValue, type Run } from './run';

/** Merges `changes` into the item's value, so a status change keeps the typed detail. */
export function updateItemValue(run: Run, itemId: string, changes: ItemValue): Run {
  return produce(run, (draft) => {
    draft.values[itemId] = { ...run.values[itemId], ...changes };
  });
}

export function getUnrecordedFindings(run: Run, section: Section): Item[] {
  return section.items.filter((item) => item.type === 'finding' && getItemState(run, item) === 'empty');
}

export function confirmRemainingFindings(run: Run, section: Section): Run {
  return produce(run, (draft) => {
    for (const { id } of getUnrecordedFindings(run, section)) {
      draft.values[id] = { ...run.values[id], status: 'confirmed' };
    }
  });
}

/** Selects or deselects `option`. Selected options are kept in template order. */
export function toggleChoiceOption(run: Run, item: Item, option: string): Run {
  const selectedOptions = getSelectedOptions(run.values[item.id]);
  const value = getDistinctOptions(item).filter((candidate) => {
    const isSelected = selectedOptions.includes(candidate);
    return candidate === option ? !isSelected : isSelected && item.multi;
  });
  return updateItemValue(run, item.id, { value });
}

/** Appends `text` to a text field, on a line of its own. */
export function appendFieldText(run: Run, itemId: string, text: string): Run {
  const currentText = getFieldText(run.values[itemId]).trimEnd();
  return updateItemValue(run, itemId, { value: currentText === '' ? text : `${currentText}\n${text}` });
}

export function clearItemValues(run: Run, items: readonly Item[]): Run {
  return produce(run, (draft) => {
    for (const { id } of items) {
      delete draft.values[id];
    }
  });
}
