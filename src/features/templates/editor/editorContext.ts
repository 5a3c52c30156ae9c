import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { EditorActions, EditorState, EditorStore } from './editorStore';

export const EditorContext = createContext<EditorStore | undefined>(undefined);

export function useEditorStore(): EditorStore {
  const store = useContext(EditorContext);
  if (!store) {
    throw new Error('useEditorStore was called outside EditorContext');
  }
  return store;
}

/** Re-renders only when the selected value changes. */
export function useEditorSelector<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditorStore(), selector);
}

export function useEditorActions(): EditorActions {
  return useEditorStore().getState().actions;
}
