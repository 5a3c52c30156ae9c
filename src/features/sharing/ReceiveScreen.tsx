import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTemplateImport } from '../../components/templates/useTemplateImport';
import { parseFragmentInput, type ShareCredentials } from '../../domain/sharing/shareInput';
import { useServices } from '../../state/appContext';
import { Button } from '../../ui/Button';
import { CodeEntryPage } from './CodeEntryPage';
import { DownloadFailurePage } from './DownloadFailurePage';
import { DownloadPromptPage } from './DownloadPromptPage';
import { FailureState } from './FailureState';
import { LeaveGuard } from './LeaveGuard';
import { ProgressState } from './ProgressState';
import { ReceivedTemplatePage } from './ReceivedTemplatePage';
import { SharingPage } from './SharingPage';
import { useShareDownload } from './useShareDownload';

/** Serves `/receive`, and `/share#<code>.<key>` for a link. */
export function ReceiveScreen(): ReactNode {
  const { relayUrl } = useServices();
  return relayUrl ? <DownloadFlow relayUrl={relayUrl} /> : <NoRelayPage />;
}

function DownloadFlow({ relayUrl }: { relayUrl: string }): ReactNode {
  const { t } = useTranslation('sharing');
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  const { download, startDownload, resetDownload } = useShareDownload(relayUrl);
  const [text, setText] = useState('');
  const [handledFragment, setHandledFragment] = useState<string>();
  // A link that arrives while this screen is open changes `fragment`. It waits until a received template is saved.
  const pendingFragment = fragment === handledFragment ? undefined : fragment;

  function acceptLink(credentials: ShareCredentials): void {
    setHandledFragment(fragment);
    void startDownload(credentials);
  }

  function dismissLink(): void {
    setHandledFragment(fragment);
    resetDownload();
  }

  if (download.kind === 'downloading') {
    return (
      <SharingPage flow="receive">
        <ProgressState message={t('receive.downloading')} />
        <LeaveGuard />
      </SharingPage>
    );
  }
  if (download.kind === 'received') {
    return (
      <ReceivedTemplatePage
        template={download.template}
        onSaved={pendingFragment ? resetDownload : () => router.dismissTo('/templates')}
      />
    );
  }
  if (pendingFragment) {
    const link = parseFragmentInput(pendingFragment);
    return link.kind === 'valid' ? (
      <DownloadPromptPage onDownload={() => acceptLink(link.credentials)} />
    ) : (
      <IncompleteLinkPage onEnterCode={dismissLink} />
    );
  }
  if (download.kind === 'idle') {
    return (
      <CodeEntryPage relayUrl={relayUrl} text={text} onChangeText={setText} onDownload={startDownload} />
    );
  }
  return <DownloadFailurePage download={download} onRetry={startDownload} onEnterCode={resetDownload} />;
}

function IncompleteLinkPage({ onEnterCode }: { onEnterCode: () => void }): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <SharingPage flow="receive">
      <FailureState failure="linkIncomplete">
        <Button label={t('receive.enterCode')} onPress={onEnterCode} />
      </FailureState>
    </SharingPage>
  );
}

function NoRelayPage(): ReactNode {
  const { t } = useTranslation('sharing');
  const { importFromPicker, overlay } = useTemplateImport();
  return (
    <SharingPage flow="receive">
      <FailureState failure="noRelay">
        <Button label={t('receive.importFile')} onPress={() => void importFromPicker()} />
      </FailureState>
      {overlay}
    </SharingPage>
  );
}
