import { type RefCallback, useCallback } from 'react';
import type { TextInput } from 'react-native';
import { findNextSingleLineItem } from '../../../domain/run/formRows';
import type { Item, Section } from '../../../domain/template/template';

/** The mounted single-line inputs, by item. */
const inputs = new WeakMap<Item, TextInput>();

export interface InputFieldProps {
  section: Section;
  item: Item;
  autoFocus?: boolean;
}

interface FieldNavigation {
  ref: RefCallback<TextInput>;
  onNext: (() => void) | undefined;
}

/** Returns the props that connect a field to the following one, which can be in another list row. */
export function useFieldNavigation(section: Section, item: Item): FieldNavigation {
  const ref = useCallback(
    (input: TextInput) => {
      inputs.set(item, input);
      return () => void inputs.delete(item);
    },
    [item],
  );
  const nextItem = findNextSingleLineItem(section, item);
  return { ref, onNext: nextItem && (() => inputs.get(nextItem)?.focus()) };
}
