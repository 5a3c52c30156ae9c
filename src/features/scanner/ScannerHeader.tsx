import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { StackHeader } from '../../components/StackHeader';
import { clearScanResults, hasScanResults, type ScanMode } from '../../domain/medication/scanSession';
import { Button } from '../../ui/Button';
import { useScanActions, useScanSelector } from './useScanSession';

export function ScannerHeader({ mode }: { mode: ScanMode }): ReactNode {
  const { t } = useTranslation('scanner');
  const hasResults = useScanSelector((session) => hasScanResults(session, mode));
  const { editSession } = useScanActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <StackHeader title={t(`${mode}.title`)} exitAction="close">
      {hasResults && (
        <Button label={t('clear.action')} variant="plain" isCompact onPress={() => setIsConfirming(true)} />
      )}
      {hasResults && isConfirming && (
        <ConfirmSheet
          title={t('clear.title')}
          message={t('clear.message')}
          confirmLabel={t('clear.confirm')}
          isDestructive
          onConfirm={() => editSession((session) => clearScanResults(session, mode))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackHeader>
  );
}
