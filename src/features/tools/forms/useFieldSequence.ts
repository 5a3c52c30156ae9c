import { type Ref, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { MeasurementId } from '../../../domain/scores/measurements';
import type { Calculator, CalculatorProps } from '../calculator/useCalculator';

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
  const needsValue = (id: MeasurementId): boolean => calculator.values[id] === undefined;
  const [initialFocusId] = useState(ids.find(needsValue));
  return (id) => {
    const laterIds = ids.slice(ids.indexOf(id) + 1);
    // Only the last field has no `onNext`: `NumberField` remounts when that changes, and would take the focus.
    const nextId = laterIds.find(needsValue) ?? laterIds[0];
    return {
      id,
      calculator,
      ref: (input) => {
        inputsById.current[id] = input;
      },
      autoFocus: id === initialFocusId,
      onNext: nextId && (() => inputsById.current[nextId]?.focus()),
    };
  };
}
