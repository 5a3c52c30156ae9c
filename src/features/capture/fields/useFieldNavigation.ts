import { type RefCallback, useCallback } from 'react';
import type { TextInput } from 'react-native';
import { findNextKeypadItem } from '../../../domain/run/formRows';
import type { Item, Section } from '../../../domain/template/template';

/** The mounted number and time inputs, by item. */
const inputs = new WeakMap<Item, TextInput>();

interface KeypadNavigation {
  ref: RefCallback<TextInput>;
  onNext: (() => void) | undefined;
}

/** Returns the props that connect a `NumberField` to the following one, which is in another list row. */
export function useKeypadNavigation(section: Section, item: Item): KeypadNavigation {
  const ref = useCallback(
    (input: TextInput) => {
      inputs.set(item, input);
      return () => void inputs.delete(item);
    },
    [item],
  );
  const nextItem = findNextKeypadItem(section, item);
  return { ref, onNext: nextItem && (() => inputs.get(nextItem)?.focus()) };
}
