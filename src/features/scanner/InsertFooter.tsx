import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPageMissingFromRun } from '../../domain/medication/insertEdits';
import {
  getCheckedLines,
  hasScanResults,
  SCAN_MODES,
  type ScanMode,
} from '../../domain/medication/scanSession';
import { useRun } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { useToast } from '../../ui/Toast';
import type { LibraryLookup } from './useLibraryLookup';
import { useScanActions, useScanSelector } from './useScanSession';

interface InsertFooterProps {
  mode: ScanMode;
  sectionId?: string;
  library: LibraryLookup;
  /** Called in place of returning to the report while the other mode still has lines to review. */
  onChangeMode: (mode: ScanMode) => void;
}

export function InsertFooter({ mode, sectionId, library, onChangeMode }: InsertFooterProps): ReactNode {
  const { t } = useTranslation('scanner');
  const run = useRun();
  const { moveLinesToRun } = useScanActions();
  const showToast = useToast();
  const plan = useScanSelector((session) => (mode === 'plan' ? session.plan : undefined));
  const checkedLineIds = useScanSelector((session) => getCheckedLines(session, mode).map(({ id }) => id));
  const pendingMode = useScanSelector((session) =>
    SCAN_MODES.find((otherMode) => otherMode !== mode && hasScanResults(session, otherMode)),
  );
  if (!run) {
    return <Hint icon={Info}>{t('insert.noRun')}</Hint>;
  }
  const count = checkedLineIds.length;
  const isPageUpdateOnly = count === 0 && plan !== undefined && hasPageMissingFromRun(run, plan);

  function insertLines(): void {
    moveLinesToRun({ mode, sectionId }, library.entries);
    if (pendingMode) {
      showToast(t('insert.done'));
      onChangeMode(pendingMode);
    } else {
      router.dismissTo({ pathname: '/run', params: { focusId: checkedLineIds[0] } });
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
