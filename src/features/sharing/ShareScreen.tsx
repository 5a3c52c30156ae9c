import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../components/navigation';
import { QueryContent } from '../../components/StorageStates';
import { useTemplateExport } from '../../components/templates/useTemplateExport';
import type { Template } from '../../domain/template/template';
import { useServices } from '../../state/appContext';
import { useEditedTemplates, useTemplatesQuery } from '../../state/useTemplates';
import { Button } from '../../ui/Button';
import { FailureState, isTemporaryFailure, type SharingFailure } from './FailureState';
import { ProgressState } from './ProgressState';
import { SharingPage } from './SharingPage';
import { StoredSharePage } from './StoredSharePage';
import { useShareUpload } from './useShareUpload';

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { relayUrl } = useServices();
  const templatesQuery = useTemplatesQuery();
  const template = useEditedTemplates()?.find((candidate) => candidate.id === id);

  if (!template) {
    return (
      <SharingPage flow="share">
        <QueryContent query={templatesQuery}>
          {() => (
            <FailureState failure="templateMissing">
              <Button label={t('back')} onPress={navigateBack} />
            </FailureState>
          )}
        </QueryContent>
      </SharingPage>
    );
  }
  return relayUrl ? (
    <UploadFlow key={id} template={template} relayUrl={relayUrl} />
  ) : (
    <UploadFailurePage template={template} failure="noRelay" />
  );
}

function UploadFlow({ template, relayUrl }: { template: Template; relayUrl: string }): ReactNode {
  const { t } = useTranslation('sharing');
  const { upload, repeatUpload } = useShareUpload(template, relayUrl);
  switch (upload.kind) {
    case 'uploading':
      return (
        <SharingPage flow="share">
          <ProgressState message={t('share.uploading')} />
        </SharingPage>
      );
    case 'failed':
      return (
        <UploadFailurePage
          template={template}
          failure={upload.failure}
          onRetry={isTemporaryFailure(upload.failure) ? repeatUpload : undefined}
        />
      );
    case 'stored':
      return (
        <StoredSharePage
          template={template}
          relayUrl={relayUrl}
          share={upload.share}
          expiryMs={upload.expiryMs}
          onShareAgain={repeatUpload}
        />
      );
  }
}

interface UploadFailurePageProps {
  template: Template;
  failure: SharingFailure;
  onRetry?: () => void;
}

function UploadFailurePage({ template, failure, onRetry }: UploadFailurePageProps): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const { exportTemplates, overlay } = useTemplateExport();
  return (
    <SharingPage flow="share">
      <FailureState failure={failure}>
        {onRetry && <Button label={t('common:retry')} onPress={onRetry} />}
        <Button
          label={t('share.exportFile')}
          variant={onRetry ? 'secondary' : 'primary'}
          onPress={() => void exportTemplates([template])}
        />
      </FailureState>
      {overlay}
    </SharingPage>
  );
}
