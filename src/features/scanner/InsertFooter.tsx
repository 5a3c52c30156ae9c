import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPageMissingFromRun, insertCheckedLines } from '../../domain/medication/insertEdits';
import {
  clearScanResults,
  getCheckedLines,
  hasScanResults,
  SCAN_MODES,
  type ScanMode,
  type ScanSession,
} from '../../domain/medication/scanSession';
import { useRun, useRunActions } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { useToast } from '../../ui/Toast';
import { useScanActions } from './useScanSession';

interface InsertFooterProps {
  /** With the library's names applied. */
  session: ScanSession;
  mode: ScanMode;
  sectionId?: string;
  isDisabled: boolean;
  /** Called in place of returning to the report while the other mode still has lines to review. */
  onChangeMode: (mode: ScanMode) => void;
}

export function InsertFooter({
  session,
  mode,
  sectionId,
  isDisabled,
  onChangeMode,
}: InsertFooterProps): ReactNode {
  const { t } = useTranslation('scanner');
  const run = useRun();
  const { editRun } = useRunActions();
  const { editSession } = useScanActions();
  const showToast = useToast();
  if (!run) {
    return <Hint icon={Info}>{t('insert.noRun')}</Hint>;
  }
  const checkedLines = getCheckedLines(session, mode);
  const count = checkedLines.length;
  const isPageUpdateOnly =
    count === 0 && mode === 'plan' && session.plan !== undefined && hasPageMissingFromRun(run, session.plan);

  function insertLines(): void {
    editRun((currentRun) => insertCheckedLines(currentRun, session, { mode, sectionId }));
    editSession((currentSession) => clearScanResults(currentSession, mode));
    const pendingMode = SCAN_MODES.find(
      (otherMode) => otherMode !== mode && hasScanResults(session, otherMode),
    );
    if (pendingMode) {
      showToast(t('insert.done'));
      onChangeMode(pendingMode);
    } else {
      router.dismissTo({ pathname: '/run', params: { focusId: checkedLines[0]?.id } });
    }
  }

  return (
    <>
      {mode === 'plan' && <Hint icon={ShieldCheck}>{t('plan.disclaimer')}</Hint>}
      {isPageUpdateOnly ? (
        <Button label={t('insert.updatePages')} onPress={insertLines} />
      ) : (
        <Button
          label={t('insert.action', { count })}
          icon={Plus}
          isDisabled={isDisabled || count === 0}
          onPress={insertLines}
        />
      )}
    </>
  );
}
