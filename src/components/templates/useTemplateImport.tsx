import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ConflictResolution,
  matchStoredTemplates,
  planImport,
  type TemplateWrite,
} from '../../domain/template/importPlan';
import type { Template } from '../../domain/template/template';
import { parseTemplateFile, type TemplateFileResult } from '../../domain/template/templateFile';
import { MAX_FILE_BYTE_COUNT } from '../../domain/template/templateLimits';
import type { FileService } from '../../services/files';
import { useServices } from '../../state/appContext';
import { useTemplateActions } from '../../state/useTemplates';
import { useToast } from '../../ui/Toast';
import { StorageFailureSheet } from './FailureSheet';
import { ImportConflictSheet } from './ImportConflictSheet';
import { type ImportRejection, ImportRejectionSheet } from './ImportRejectionSheet';

type ImportOutcome = 'imported' | 'cancelled' | 'failed';

type ImportPrompt =
  | { kind: 'conflict'; matches: TemplateWrite[]; onResolve: (resolution?: ConflictResolution) => void }
  | { kind: 'rejection'; error: ImportRejection }
  | { kind: 'storageFailure' };

interface TemplateImport {
  importFromPicker: () => Promise<void>;
  /** Asks about conflicts, then stores all of `templates` or none. `overlay` explains a failure. */
  importTemplates: (templates: readonly Template[]) => Promise<ImportOutcome>;
  overlay: ReactNode;
}

/** Resolves to undefined when the user cancels the picker. */
async function pickTemplateFile(files: FileService): Promise<TemplateFileResult | undefined> {
  const file = await files.pickFile();
  if (!file) {
    return undefined;
  }
  try {
    return file.byteCount > MAX_FILE_BYTE_COUNT
      ? { status: 'rejected', error: { code: 'tooLarge' } }
      : parseTemplateFile(await file.readBytes(0, file.byteCount));
  } finally {
    file.deleteCopy();
  }
}

function hasReplacement(writes: readonly TemplateWrite[]): boolean {
  return writes.some((write) => write.replacedTemplate);
}

export function useTemplateImport(): TemplateImport {
  const { t } = useTranslation('templates');
  const { crypto, files } = useServices();
  const { getTemplates, applyWrites } = useTemplateActions();
  const showToast = useToast();
  const [prompt, setPrompt] = useState<ImportPrompt>();
  // The second tap of a double tap arrives before any state could disable the button.
  const isPicking = useRef(false);
  const closePrompt = (): void => setPrompt(undefined);

  async function askForResolution(matches: TemplateWrite[]): Promise<ConflictResolution | undefined> {
    const resolution = await new Promise<ConflictResolution | undefined>((onResolve) =>
      setPrompt({ kind: 'conflict', matches, onResolve }),
    );
    closePrompt();
    return resolution;
  }

  async function importTemplates(templates: readonly Template[]): Promise<ImportOutcome> {
    try {
      const storedTemplates = await getTemplates();
      let writes = matchStoredTemplates(templates, storedTemplates);
      if (hasReplacement(writes)) {
        const resolution = await askForResolution(writes);
        if (!resolution) {
          return 'cancelled';
        }
        writes = planImport(templates, storedTemplates, resolution, () => crypto.createUuid());
      }
      await applyWrites(writes);
      showToast(t(hasReplacement(writes) ? 'import.replaced' : 'import.done', { count: writes.length }));
      return 'imported';
    } catch {
      setPrompt({ kind: 'storageFailure' });
      return 'failed';
    }
  }

  async function importFromPicker(): Promise<void> {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    try {
      const result = await pickTemplateFile(files);
      if (result?.status === 'parsed') {
        await importTemplates(result.templates);
      } else if (result) {
        setPrompt({ kind: 'rejection', error: result.error });
      }
    } catch {
      setPrompt({ kind: 'rejection', error: { code: 'unreadable' } });
    } finally {
      isPicking.current = false;
    }
  }

  const overlay = prompt && <ImportPromptSheet prompt={prompt} onClose={closePrompt} />;
  return { importFromPicker, importTemplates, overlay };
}

function ImportPromptSheet({ prompt, onClose }: { prompt: ImportPrompt; onClose: () => void }): ReactNode {
  const { t } = useTranslation('templates');
  switch (prompt.kind) {
    case 'conflict':
      return <ImportConflictSheet matches={prompt.matches} onResolve={prompt.onResolve} />;
    case 'rejection':
      return <ImportRejectionSheet error={prompt.error} onClose={onClose} />;
    case 'storageFailure':
      return <StorageFailureSheet title={t('import.failed')} onClose={onClose} />;
  }
}
