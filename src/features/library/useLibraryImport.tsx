import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImportMode, planImport } from '../../domain/library/importPlan';
import { LibraryFileError } from '../../domain/library/libraryFile';
import {
  applyStagedImport,
  discardStagedImport,
  type StagedImport,
  stageLibraryFile,
} from '../../services/library/libraryImport';
import { useAppContext } from '../../state/appContext';
import { useInvalidateLibrary } from '../../state/library/useLibrary';
import { useToast } from '../../ui/Toast';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { type ImportRefusal, ImportRefusalSheet } from './ImportRefusalSheet';
import { TaskCancelledError, useProgressTask } from './useProgressTask';

type ImportState =
  | { step: 'idle' | 'reading' }
  | { step: 'refused'; refusal: ImportRefusal }
  | { step: 'preview' | 'writing' | 'writeFailed'; stagedImport: StagedImport };

/** The flow for backups and CSV files: pick, check, preview, write. The caller renders `overlay`. */
export function useLibraryImport(): { startImport: () => void; overlay: ReactNode } {
  const { t } = useTranslation('library');
  const { database, services } = useAppContext();
  const showToast = useToast();
  const invalidateLibrary = useInvalidateLibrary();
  const { runTask, progressSheet } = useProgressTask();
  const [state, setState] = useState<ImportState>({ step: 'idle' });

  async function stagePickedFile(): Promise<ImportState> {
    const file = await services.files.pickFile();
    if (!file) {
      return { step: 'idle' };
    }
    const createId = (): string => services.crypto.createUuid();
    const updatedAt = new Date(services.clock.getTimestamp().wallClockMs).toISOString();
    const stagedImport = await runTask(t('progress.reading'), (onProgress) =>
      stageLibraryFile(database, file, { createId, updatedAt, onProgress }),
    ).finally(() => file.deleteCopy());
    return { step: 'preview', stagedImport };
  }

  function handleReadError(error: unknown): void {
    const refusal: ImportRefusal = error instanceof LibraryFileError ? error.refusal : { code: 'failed' };
    setState(error instanceof TaskCancelledError ? { step: 'idle' } : { step: 'refused', refusal });
  }

  function startImport(): void {
    if (state.step !== 'reading') {
      setState({ step: 'reading' });
      stagePickedFile().then(setState, handleReadError);
    }
  }

  async function applyImport(stagedImport: StagedImport, mode: ImportMode): Promise<void> {
    setState({ step: 'writing', stagedImport });
    try {
      await runTask(t('progress.writing'), (onProgress) =>
        applyStagedImport(database, stagedImport, mode, onProgress),
      );
    } catch (error) {
      setState({ step: error instanceof TaskCancelledError ? 'preview' : 'writeFailed', stagedImport });
      return;
    }
    invalidateLibrary();
    setState({ step: 'idle' });
    showToast(t('import.done', { count: planImport(stagedImport.comparison, mode).resultCount }));
  }

  function closePreview(): void {
    if (state.step !== 'writing') {
      setState({ step: 'idle' });
      // This only frees space. The next import clears the staging table in any case.
      discardStagedImport(database).catch(() => undefined);
    }
  }

  const overlay = (
    <>
      {state.step === 'refused' && (
        <ImportRefusalSheet
          refusal={state.refusal}
          onPickAgain={startImport}
          onClose={() => setState({ step: 'idle' })}
        />
      )}
      {'stagedImport' in state && (
        <ImportPreviewSheet
          stagedImport={state.stagedImport}
          step={state.step}
          onConfirm={(mode) => void applyImport(state.stagedImport, mode)}
          onClose={closePreview}
        />
      )}
      {progressSheet}
    </>
  );
  return { startImport, overlay };
}
