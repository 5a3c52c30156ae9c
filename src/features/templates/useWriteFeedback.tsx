import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageFailureSheet } from '../../components/templates/FailureSheet';
import { useToast } from '../../ui/Toast';

type WriteAction = 'duplicate' | 'delete' | 'saveAsBlock';

interface WriteFeedback {
  /** Confirms `write` with a toast, or explains its failure in `overlay`. */
  reportWrite: (action: WriteAction, write: Promise<void>) => void;
  overlay: ReactNode;
}

export function useWriteFeedback(): WriteFeedback {
  const { t } = useTranslation('templates');
  const showToast = useToast();
  const [failedAction, setFailedAction] = useState<WriteAction>();

  function reportWrite(action: WriteAction, write: Promise<void>): void {
    write.then(
      () => showToast(t(`${action}.done`)),
      () => setFailedAction(action),
    );
  }

  const overlay = failedAction && (
    <StorageFailureSheet title={t(`${failedAction}.failed`)} onClose={() => setFailedAction(undefined)} />
  );
  return { reportWrite, overlay };
}
