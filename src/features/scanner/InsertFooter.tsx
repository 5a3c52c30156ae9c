import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPageMissingFromRun, insertCheckedLines } from '../../domain/medication/insertEdits';
import {
  applyLibraryName,
  clearScanResults,
  getCheckedLines,
  hasScanResults,
  SCAN_MODES,
  type ScanMode,
} from '../../domain/medication/scanSession';
import { useRun, useRunActions } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { useToast } from '../../ui/Toast';
import type { LibraryLookup } from './useLibraryLookup';
import { useScanActions, useScanSession } from './useScanSession';

interface InsertFooterProps {
  mode: ScanMode;
  sectionId?: string;
  library: LibraryLookup;
  /** Called in place of returning to the report while the other mode still has lines to review. */
  onChangeMode: (mode: ScanMode) => void;
}

export function InsertFooter({ mode, sectionId, library, onChangeMode }: InsertFooterProps): ReactNode {
  const { t } = useTranslation('scanner');
  const session = useScanSession();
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
    const lines = session.lines.map((line) => applyLibraryName(line, library.entries));
    editRun((currentRun) => insertCheckedLines(currentRun, { ...session, lines }, { mode, sectionId }));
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
          isDisabled={library.status === 'pending' || count === 0}
          onPress={insertLines}
        />
      )}
    </>
  );
}
