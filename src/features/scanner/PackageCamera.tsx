import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '../../components/camera/CodeScanner';
import { parsePackageCode } from '../../domain/medication/packageCode';
import type { CodeFormat } from '../../services/camera';
import { useScanFeedback } from './useScanFeedback';
import { useScanActions } from './useScanSession';

const PACKAGE_FORMATS: CodeFormat[] = ['datamatrix', 'code39', 'ean13'];

interface PackageCameraProps {
  isCompact: boolean;
  /** Ignores codes. Behind a sheet, a package that lies in view would be added unnoticed. */
  isPaused: boolean;
  onEnterPzn: () => void;
}

export function PackageCamera({ isCompact, isPaused, onEnterPzn }: PackageCameraProps): ReactNode {
  const { t } = useTranslation('scanner');
  const { collectPackage } = useScanActions();
  const [feedback, showOutcome] = useScanFeedback();

  function handleScan(payload: string): void {
    if (isPaused) {
      return;
    }
    const pzn = parsePackageCode(payload);
    showOutcome(pzn ? collectPackage(pzn) : 'notPackageCode');
  }

  return (
    <CodeScanner
      formats={PACKAGE_FORMATS}
      onScan={handleScan}
      hint={t('package.hint')}
      feedback={feedback}
      manualAlternative={{ label: t('pzn.enter'), onPress: onEnterPzn }}
      isCompact={isCompact}
    />
  );
}
