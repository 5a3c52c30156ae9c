import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseShareInput, type ShareCredentials } from '../../domain/sharing/shareInput';
import { useServices } from '../../state/appContext';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { ListRow } from '../../ui/ListRow';
import { CodeField } from './CodeField';
import { QrScanPage } from './QrScanPage';
import { SharingPage } from './SharingPage';

interface CodeEntryPageProps {
  relayUrl: string;
  text: string;
  onChangeText: (text: string) => void;
  onDownload: (credentials: ShareCredentials) => void;
}

export function CodeEntryPage({ relayUrl, text, onChangeText, onDownload }: CodeEntryPageProps): ReactNode {
  const { t } = useTranslation('sharing');
  const { system } = useServices();
  const [isScanning, setIsScanning] = useState(false);
  const [failedAction, setFailedAction] = useState<'submit' | 'paste'>();
  const input = parseShareInput(text, relayUrl);

  function changeText(newText: string): void {
    setFailedAction(undefined);
    onChangeText(newText);
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await system.readClipboardText().catch(() => '');
    if (clipboardText.trim()) {
      changeText(clipboardText);
    } else {
      setFailedAction('paste');
    }
  }

  function submitInput(): void {
    if (input.kind === 'valid') {
      onDownload(input.credentials);
    } else {
      setFailedAction('submit');
    }
  }

  if (isScanning) {
    return (
      <QrScanPage relayUrl={relayUrl} onDownload={onDownload} onEnterCode={() => setIsScanning(false)} />
    );
  }
  return (
    <SharingPage
      flow="receive"
      footer={<Button label={t('receive.download')} icon={Download} onPress={submitInput} />}
    >
      <CodeField
        text={text}
        input={input}
        failedAction={failedAction}
        onChangeText={changeText}
        onPaste={() => void pasteText()}
        onSubmit={submitInput}
      />
      <RowGroup>
        <ListRow
          icon={ScanQrCode}
          title={t('receive.scan.title')}
          subtitle={t('receive.scan.subtitle')}
          onPress={() => setIsScanning(true)}
        />
      </RowGroup>
      <Hint icon={Lock}>{t('receive.privacy')}</Hint>
    </SharingPage>
  );
}
