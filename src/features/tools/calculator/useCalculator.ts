import { useStore } from 'zustand';
import { updateItemValue } from '../../../domain/run/itemEdits';
import {
  calculateScore,
  type CalculatorValues,
  type ScoreResult,
} from '../../../domain/scores/calculateScore';
import {
  type CalculatorChoices,
  type CalculatorInputs,
  clearLinkedFields,
  EMPTY_INPUTS,
  getMeasurementText,
  type LinkedFields,
  parseCalculatorValues,
  readLinkedFields,
} from '../../../domain/scores/calculatorInputs';
import type { MeasurementId } from '../../../domain/scores/measurements';
import type { ScoreTarget } from '../../../domain/scores/scoreTargets';
import type { CalculatorId } from '../../../domain/template/template';
import { useAppContext } from '../../../state/appContext';
import { useRun, useRunActions } from '../../../state/run/useRun';

export interface Calculator {
  tool: CalculatorId;
  inputs: CalculatorInputs;
  fields: LinkedFields;
  values: CalculatorValues;
  result: ScoreResult | undefined;
  getText(id: MeasurementId): string;
  /** Writes to the report's field if the measurement has one. */
  setText(id: MeasurementId, text: string): void;
  selectChoices(choices: CalculatorChoices): void;
  /** Also empties the linked fields of the report. */
  clearInputs(): void;
}

export interface CalculatorProps {
  calculator: Calculator;
}

export function useCalculator(tool: CalculatorId, target: ScoreTarget): Calculator {
  const { calculatorStore, services } = useAppContext();
  const { data: pendingInputs, editData } = useStore(calculatorStore);
  const run = useRun();
  const { editRun } = useRunActions();

  const savedInputs = target.insert?.inputs ?? EMPTY_INPUTS;
  const inputs = pendingInputs[target.key] ?? savedInputs;
  const fields = run ? readLinkedFields(run, target.links) : {};
  const values = parseCalculatorValues(inputs, fields);
  const editInputs = (update: (current: CalculatorInputs) => CalculatorInputs): void =>
    editData((pending) => ({ ...pending, [target.key]: update(pending[target.key] ?? savedInputs) }));

  return {
    tool,
    inputs,
    fields,
    values,
    result: calculateScore(tool, values),
    getText: (id) => getMeasurementText(id, inputs, fields),
    setText(id, text) {
      const field = fields[id];
      if (field) {
        editRun((currentRun) => updateItemValue(currentRun, field.item.id, { value: text }));
      } else {
        editInputs((current) => ({ ...current, texts: { ...current.texts, [id]: text } }));
      }
    },
    selectChoices(choices) {
      services.haptics.playEffect('selection');
      editInputs((current) => ({ ...current, choices: { ...current.choices, ...choices } }));
    },
    clearInputs() {
      editInputs(() => EMPTY_INPUTS);
      editRun((currentRun) => clearLinkedFields(currentRun, fields));
    },
  };
}
