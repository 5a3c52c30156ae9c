import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

interface FailureSheetProps extends PropsWithChildren {
  /** The action that failed. */
  title: string;
  cause: string;
  advice: string;
  onClose: () => void;
}

export function FailureSheet({ title, cause, advice, onClose, children }: FailureSheetProps): ReactNode {
  const { t } = useTranslation('templates');
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('acknowledge')} onPress={onClose} />}>
      <Notice tone="danger" icon={CircleAlert} title={cause} message={advice} />
      {children}
    </Sheet>
  );
}

export function StorageFailureSheet(props: Pick<FailureSheetProps, 'title' | 'onClose'>): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  return <FailureSheet {...props} cause={t('storageFailed')} advice={t('common:saveError.message')} />;
}
