import { useSyncExternalStore } from 'react';
import { updateItemValue } from '../../domain/run/itemEdits';
import type { Run } from '../../domain/run/run';
import { calculateScore, type CalculatorValues, type ScoreResult } from '../../domain/scores/calculateScore';
import {
  type CalculatorChoices,
  type CalculatorInputs,
  clearLinkedFields,
  EMPTY_INPUTS,
  type LinkedFields,
  parseCalculatorValues,
  readLinkedFields,
} from '../../domain/scores/calculatorInputs';
import type { MeasurementId } from '../../domain/scores/measurements';
import type { ScoreTarget } from '../../domain/scores/scoreTargets';
import type { CalculatorId } from '../../domain/template/template';
import type { AppContextValue } from '../appContext';

interface CalculatorState {
  run: Run | undefined;
  inputs: CalculatorInputs;
  fields: LinkedFields;
  values: CalculatorValues;
  result: ScoreResult | undefined;
}

/** A view of one score's inputs, which live in the run and the calculator store. */
export interface Calculator {
  tool: CalculatorId;
  target: ScoreTarget;
  /** Returns the same object until the run or the inputs change. */
  getState(): CalculatorState;
  subscribe(listener: () => void): () => void;
  /** Writes to the report's field if the measurement has one. */
  setText(id: MeasurementId, text: string): void;
  selectChoices(choices: CalculatorChoices): void;
  /** Also empties the linked fields of the report. */
  clearInputs(): void;
}

export interface CalculatorProps {
  calculator: Calculator;
}

export function createCalculator(
  { runStore, calculatorStore, services }: AppContextValue,
  tool: CalculatorId,
  target: ScoreTarget,
): Calculator {
  const { editRun } = runStore.getState().actions;
  let state: CalculatorState | undefined;

  function getState(): CalculatorState {
    const { run } = runStore.getState();
    const inputs = calculatorStore.getState().data[target.key] ?? target.insert?.inputs ?? EMPTY_INPUTS;
    if (state?.inputs !== inputs || state.run !== run) {
      const fields = run ? readLinkedFields(run, target.links) : {};
      const values = parseCalculatorValues(inputs, fields);
      state = { run, inputs, fields, values, result: calculateScore(tool, values) };
    }
    return state;
  }

  function setInputs(inputs: CalculatorInputs): void {
    calculatorStore.getState().editData((pendingInputs) => ({ ...pendingInputs, [target.key]: inputs }));
  }

  return {
    tool,
    target,
    getState,
    subscribe(listener) {
      const unsubscribeFromRun = runStore.subscribe(listener);
      const unsubscribeFromInputs = calculatorStore.subscribe(listener);
      return () => {
        unsubscribeFromRun();
        unsubscribeFromInputs();
      };
    },
    setText(id, text) {
      const { inputs, fields } = getState();
      const field = fields[id];
      if (field) {
        editRun((run) => updateItemValue(run, field.item.id, { value: text }));
      } else {
        setInputs({ ...inputs, texts: { ...inputs.texts, [id]: text } });
      }
    },
    selectChoices(choices) {
      const { inputs } = getState();
      services.haptics.playEffect('selection');
      setInputs({ ...inputs, choices: { ...inputs.choices, ...choices } });
    },
    clearInputs() {
      const { fields } = getState();
      setInputs(EMPTY_INPUTS);
      editRun((run) => clearLinkedFields(run, fields));
    },
  };
}

/** Re-renders only when the selected value changes. */
export function useCalculatorSelector<Selection>(
  calculator: Calculator,
  selector: (state: CalculatorState) => Selection,
): Selection {
  return useSyncExternalStore(calculator.subscribe, () => selector(calculator.getState()));
}
