import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressListener } from '../../services/library/progress';
import { useKeepAwake } from '../../state/useKeepAwake';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const REPORT_INTERVAL_MS = 100;

export class TaskCancelledError extends Error {}

interface ProgressTask {
  /** Rejects with `TaskCancelledError` if the user cancels. */
  runTask: <Result>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
  /** Appears only once a task has run for `REPORT_INTERVAL_MS`, so a small file causes no flicker. */
  progressSheet: ReactNode;
}

export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<{ title: string; fraction: number }>();
  const isCancelled = useRef(false);

  const runTask: ProgressTask['runTask'] = (title, task) => {
    isCancelled.current = false;
    let lastReportMs = performance.now();
    return task(async (fraction) => {
      if (performance.now() - lastReportMs >= REPORT_INTERVAL_MS) {
        setProgress({ title, fraction });
        // Lets the screen draw and handle taps.
        await new Promise((resolve) => setTimeout(resolve));
        lastReportMs = performance.now();
      }
      if (isCancelled.current) {
        throw new TaskCancelledError();
      }
    }).finally(() => setProgress(undefined));
  };

  function cancelTask(): void {
    isCancelled.current = true;
  }

  return { runTask, progressSheet: progress && <ProgressSheet {...progress} onCancel={cancelTask} /> };
}

interface ProgressSheetProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

/** A tap outside or Android back asks first, since a large file takes long to read again. */
function ProgressSheet({ title, fraction, onCancel }: ProgressSheetProps): ReactNode {
  const { t } = useTranslation('library');
  const [isConfirming, setIsConfirming] = useState(false);
  useKeepAwake();
  const footer = isConfirming ? (
    <>
      <Button label={t('progress.stop')} variant="destructive" onPress={onCancel} />
      <Button label={t('progress.continue')} variant="plain" onPress={() => setIsConfirming(false)} />
    </>
  ) : (
    <Button label={t('progress.stop')} variant="secondary" onPress={onCancel} />
  );
  return (
    <Sheet
      title={isConfirming ? t('progress.stopTitle') : title}
      onClose={() => setIsConfirming(!isConfirming)}
      footer={footer}
    >
      <Card>
        <Text variant="title">{t('progress.percentage', { percentage: Math.floor(fraction * 100) })}</Text>
        <ProgressBar label={title} fraction={fraction} />
        <Hint>{t(isConfirming ? 'progress.stopMessage' : 'progress.keepOpen')}</Hint>
      </Card>
    </Sheet>
  );
}
