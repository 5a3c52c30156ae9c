import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '../../components/camera/CodeScanner';
import { parseShareInput, type ShareCredentials } from '../../domain/sharing/shareInput';
import { DownloadPromptPage } from './DownloadPromptPage';
import { SharingPage } from './SharingPage';

interface QrScanPageProps {
  relayUrl: string;
  onDownload: (credentials: ShareCredentials) => void;
  onEnterCode: () => void;
}

export function QrScanPage({ relayUrl, onDownload, onEnterCode }: QrScanPageProps): ReactNode {
  const { t } = useTranslation('sharing');
  const [credentials, setCredentials] = useState<ShareCredentials>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleScan(payload: string): void {
    const input = parseShareInput(payload, relayUrl);
    if (input.kind === 'valid') {
      setCredentials(input.credentials);
    } else {
      setErrorMessage(
        t(input.problem === 'otherRelay' ? 'inputProblems.otherRelay' : 'receive.scan.unrecognized'),
      );
    }
  }

  if (credentials) {
    return <DownloadPromptPage onDownload={() => onDownload(credentials)} />;
  }
  return (
    <SharingPage flow="receive">
      <CodeScanner
        formats={['qr']}
        onScan={handleScan}
        hint={t('receive.scan.hint')}
        feedback={errorMessage ? { tone: 'danger', message: errorMessage } : undefined}
        manualAlternative={{ label: t('receive.enterCode'), onPress: onEnterCode }}
      />
    </SharingPage>
  );
}
