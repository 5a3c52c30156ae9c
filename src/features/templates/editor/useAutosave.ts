import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Template } from '../../../domain/template/template';
import { useServices } from '../../../state/appContext';
import { useAppStateChange } from '../../../state/useAppStateChange';
import { getIsoTime, useTemplateActions, useUnsavedEdit } from '../../../state/useTemplates';
import { useEditorStore } from './editorContext';
import { getEditedTemplate } from './editorStore';

const AUTOSAVE_DELAY_MS = 800;

export type SaveStatus = 'new' | 'saving' | 'saved' | 'failed';

interface Autosave {
  status: SaveStatus;
  /** Starts a pending save at once, and returns the template as it is being stored. */
  flushChanges: () => Template;
}

/** Stores the template after a pause in the input, on leaving the screen and on leaving the foreground. */
export function useAutosave(isNew: boolean): Autosave {
  const store = useEditorStore();
  const { clock } = useServices();
  const { saveEdit } = useTemplateActions();
  const initialTemplate = store.getInitialState().history.present;
  const unsavedEdit = useUnsavedEdit(initialTemplate.id);
  // One visit to the editor makes one new version, however often it saves.
  const [version] = useState(isNew ? initialTemplate.version : initialTemplate.version + 1);
  const [isSaveScheduled, setIsSaveScheduled] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const savedTemplate = useRef(initialTemplate);

  const flushChanges = useCallback(() => {
    if (timer.current !== undefined) {
      clearTimeout(timer.current);
      timer.current = undefined;
      savedTemplate.current = {
        ...getEditedTemplate(store.getState()),
        version,
        updatedAt: getIsoTime(clock),
      };
      void saveEdit(savedTemplate.current);
      setIsSaveScheduled(false);
    }
    return savedTemplate.current;
  }, [store, version, clock, saveEdit]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (
          state.history.present !== previousState.history.present ||
          state.fastEntry !== previousState.fastEntry
        ) {
          clearTimeout(timer.current);
          timer.current = setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
          setIsSaveScheduled(true);
        }
      }),
    [store, flushChanges],
  );
  useFocusEffect(useCallback(() => () => void flushChanges(), [flushChanges]));
  useAppStateChange(flushChanges);

  const idleStatus = unsavedEdit?.status ?? (isNew ? 'new' : 'saved');
  return { status: isSaveScheduled && idleStatus !== 'failed' ? 'saving' : idleStatus, flushChanges };
}
