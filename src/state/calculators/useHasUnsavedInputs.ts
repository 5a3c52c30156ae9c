import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { ScoreInsert } from '../../domain/scores/scoreInsert';
import { useAppContext } from '../appContext';

/** Whether `insert` was changed in its calculator without being updated in the report. */
export function useHasUnsavedInputs({ id, inputs }: ScoreInsert): boolean {
  return useStore(useAppContext().calculatorStore, ({ data: pendingInputs }) => {
    const { texts, choices } = pendingInputs[id] ?? inputs;
    return !shallow(texts, inputs.texts) || !shallow(choices, inputs.choices);
  });
}
