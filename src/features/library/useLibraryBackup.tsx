import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBackupFileName } from '../../domain/library/backupFormat';
import { LibraryFileError, MAX_LIBRARY_FILE_MEGABYTE_COUNT } from '../../domain/library/libraryFile';
import { writeLibraryBackup } from '../../services/library/libraryBackup';
import { useAppContext } from '../../state/appContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { TaskCancelledError, useProgressTask } from './useProgressTask';

/** Writes a backup and hands it to the share sheet. The caller renders `overlay`. */
export function useLibraryBackup(): { startBackup: () => void; overlay: ReactNode } {
  const { t } = useTranslation(['library', 'common']);
  const { database, services } = useAppContext();
  const { runTask, progressSheet } = useProgressTask();
  const [failure, setFailure] = useState<'tooLarge' | 'failed'>();

  function handleError(error: unknown): void {
    if (!(error instanceof TaskCancelledError)) {
      setFailure(error instanceof LibraryFileError ? 'tooLarge' : 'failed');
    }
  }

  function startBackup(): void {
    setFailure(undefined);
    services.files
      .shareFile({
        name: formatBackupFileName(t('backup.fileName'), new Date(services.clock.getTimestamp().wallClockMs)),
        mimeType: 'application/gzip',
        writeContent: (appendBytes) =>
          runTask(t('progress.backingUp'), (onProgress) =>
            writeLibraryBackup(database, appendBytes, onProgress),
          ),
      })
      .catch(handleError);
  }

  const failureSheet = failure && (
    <Sheet
      title={t('backup.failedTitle')}
      onClose={() => setFailure(undefined)}
      footer={failure === 'failed' && <Button label={t('common:retry')} onPress={startBackup} />}
    >
      <Notice
        tone="danger"
        icon={CircleAlert}
        title={t(`backup.${failure}.title`)}
        message={t(`backup.${failure}.message`, { maxMegabyteCount: MAX_LIBRARY_FILE_MEGABYTE_COUNT })}
      />
    </Sheet>
  );
  return { startBackup, overlay: progressSheet ?? failureSheet };
}
