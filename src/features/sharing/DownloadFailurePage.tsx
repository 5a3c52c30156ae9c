import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportRejectionSheet } from '../../components/templates/ImportRejectionSheet';
import type { ShareCredentials } from '../../domain/sharing/shareInput';
import type { TemplateFileError } from '../../domain/template/templateFileError';
import { Button } from '../../ui/Button';
import { FailureState, isTemporaryFailure } from './FailureState';
import { SharingPage } from './SharingPage';
import type { FailedDownload } from './useShareDownload';

interface DownloadFailurePageProps {
  download: FailedDownload;
  onRetry: (credentials: ShareCredentials) => void;
  onEnterCode: () => void;
}

export function DownloadFailurePage({ download, onRetry, onEnterCode }: DownloadFailurePageProps): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const canRetry = download.kind === 'failed' && isTemporaryFailure(download.failure);
  return (
    <SharingPage flow="receive">
      <FailureState failure={download.kind === 'failed' ? download.failure : 'invalidTemplate'}>
        {canRetry && <Button label={t('common:retry')} onPress={() => onRetry(download.credentials)} />}
        <Button
          label={t('receive.enterOtherCode')}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={onEnterCode}
        />
        {download.kind === 'rejected' && <RejectionDetailsButton error={download.error} />}
      </FailureState>
    </SharingPage>
  );
}

function RejectionDetailsButton({ error }: { error: TemplateFileError }): ReactNode {
  const { t } = useTranslation('sharing');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label={t('receive.showDetails')} variant="secondary" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ImportRejectionSheet error={error} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
