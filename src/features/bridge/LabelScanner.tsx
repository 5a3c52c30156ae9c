import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '../../components/camera/CodeScanner';
import { parseWifiLabel } from '../../domain/bridge/pairing';
import type { WifiCredentials } from '../../services/wifi';
import { useServices } from '../../state/appContext';

interface LabelScannerProps {
  /** Called once, for the first valid label. */
  onScan: (credentials: WifiCredentials) => void;
  onEnterManually: () => void;
}

export function LabelScanner({ onScan, onEnterManually }: LabelScannerProps): ReactNode {
  const { t } = useTranslation('bridge');
  const { haptics } = useServices();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const hasScannedRef = useRef(false);

  function handleScan(payload: string): void {
    const credentials = parseWifiLabel(payload);
    if (!credentials) {
      setHasSeenOtherCode(true);
    } else if (!hasScannedRef.current) {
      hasScannedRef.current = true;
      haptics.playEffect('success');
      onScan(credentials);
    }
  }

  return (
    <CodeScanner
      formats={['qr']}
      onScan={handleScan}
      hint={t('pairing.scanHint')}
      feedback={hasSeenOtherCode ? { tone: 'danger', message: t('pairing.invalidLabel') } : undefined}
      manualAlternative={{ label: t('pairing.enterManually'), onPress: onEnterManually }}
    />
  );
}
