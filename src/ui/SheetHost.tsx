import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { layoutStyles } from './Layout';

/** Open sheets by id, the topmost last. */
type SheetStore = StoreApi<{ sheets: ReadonlyMap<string, ReactNode> }>;

const SheetStoreContext = createContext<SheetStore | undefined>(undefined);

export const SheetCloseLabelContext = createContext('');

/**
 * Draws sheets above the app, in the same native window. A native modal is avoided because iOS refuses to
 * present a second one, a picker or the share sheet while the first is closing.
 */
export function SheetHost({ closeLabel, children }: PropsWithChildren<{ closeLabel: string }>): ReactNode {
  const [store] = useState<SheetStore>(() => createStore(() => ({ sheets: new Map() })));
  const sheets = Array.from(useStore(store, (state) => state.sheets));
  return (
    <SheetStoreContext value={store}>
      <SheetCloseLabelContext value={closeLabel}>
        <View aria-hidden={sheets.length > 0} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
        {sheets.map(([id, sheet], index) => (
          <View
            key={id}
            aria-hidden={index < sheets.length - 1}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {sheet}
          </View>
        ))}
      </SheetCloseLabelContext>
    </SheetStoreContext>
  );
}

/** Renders `children` in the `SheetHost` while mounted. */
export function SheetPortal({ children }: PropsWithChildren): ReactNode {
  const store = useContext(SheetStoreContext);
  const id = useId();
  if (!store) {
    throw new Error('SheetPortal was rendered outside SheetHost');
  }

  useLayoutEffect(() => {
    store.setState(({ sheets }) => ({ sheets: new Map(sheets).set(id, children) }));
  }, [store, id, children]);

  useLayoutEffect(
    () => () =>
      store.setState(({ sheets }) => ({
        sheets: new Map([...sheets].filter(([sheetId]) => sheetId !== id)),
      })),
    [store, id],
  );

  return null;
}
