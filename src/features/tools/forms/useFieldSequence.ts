import { type Ref, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { MeasurementId } from '../../../domain/scores/measurements';
import type { Calculator, CalculatorProps } from '../../../state/calculators/calculator';

export interface SequenceFieldProps extends CalculatorProps {
  id: MeasurementId;
  ref: Ref<TextInput>;
  autoFocus: boolean;
  onNext: (() => void) | undefined;
}

/** Returns a function that gives each field its props. The focus prefers fields that lack a valid value. */
export function useFieldSequence(
  calculator: Calculator,
  ids: readonly MeasurementId[],
): (id: MeasurementId) => SequenceFieldProps {
  const inputsById = useRef<Partial<Record<MeasurementId, TextInput | null>>>({});
  const needsValue = (id: MeasurementId): boolean => calculator.getState().values[id] === undefined;
  const [initialFocusId] = useState(ids.find(needsValue));
  return (id) => {
    const laterIds = ids.slice(ids.indexOf(id) + 1);
    const [adjacentId] = laterIds;
    return {
      id,
      calculator,
      ref: (input) => {
        inputsById.current[id] = input;
      },
      autoFocus: id === initialFocusId,
      onNext: adjacentId && (() => inputsById.current[laterIds.find(needsValue) ?? adjacentId]?.focus()),
    };
  };
}
