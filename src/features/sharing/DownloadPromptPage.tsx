import Download from 'lucide-react-native/icons/download';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SharingPage } from './SharingPage';

/** Follows an opened or scanned link, so that only a tap spends the share's one download. */
export function DownloadPromptPage({ onDownload }: { onDownload: () => void }): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <SharingPage
      flow="receive"
      footer={<Button label={t('receive.download')} icon={Download} onPress={onDownload} />}
    >
      <EmptyState icon={FileLock} title={t('receive.prompt.title')} message={t('receive.prompt.message')} />
    </SharingPage>
  );
}
