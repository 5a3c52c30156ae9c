import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RunGate } from '../../components/draft/RunGate';
import { getModeLines, hasScanResults, type ScanMode } from '../../domain/medication/scanSession';
import { useHasRun } from '../../state/run/useRun';
import { useKeepAwake } from '../../state/useKeepAwake';
import { useScreenCaptureBlock } from '../../state/useScreenCaptureBlock';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { InsertFooter } from './InsertFooter';
import { ModeTabs } from './ModeTabs';
import { PackageCamera } from './PackageCamera';
import { PackageList } from './PackageList';
import { PlanCamera } from './PlanCamera';
import { PlanReview } from './PlanReview';
import { PznSheet } from './PznSheet';
import { ScannerHeader } from './ScannerHeader';
import { useLibraryLookup } from './useLibraryLookup';
import { useScanSession } from './useScanSession';

function Scanner(): ReactNode {
  const { t } = useTranslation('scanner');
  const parameters = useLocalSearchParams<{ mode?: string; sectionId?: string }>();
  const [mode, setMode] = useState<ScanMode>(parameters.mode === 'package' ? 'package' : 'plan');
  const [isAddingPage, setIsAddingPage] = useState(false);
  const [isEnteringPzn, setIsEnteringPzn] = useState(false);
  const library = useLibraryLookup();
  const session = useScanSession();
  const lines = getModeLines(session, mode);
  const openPznSheet = (): void => setIsEnteringPzn(true);
  useKeepAwake();
  useScreenCaptureBlock();

  const planContent =
    session.plan && !isAddingPage ? (
      <PlanReview
        plan={session.plan}
        lines={lines}
        library={library}
        onScanPage={() => setIsAddingPage(true)}
      />
    ) : (
      <PlanCamera onPageAdded={() => setIsAddingPage(false)} onEnterPzn={openPznSheet} />
    );
  const packageContent = (
    <>
      <PackageCamera isCompact={lines.length > 0} onEnterPzn={openPznSheet} />
      {lines.length > 0 && <PackageList lines={lines} library={library} />}
    </>
  );
  const footer =
    mode === 'plan' && isAddingPage ? (
      <Button label={t('plan.backToList')} variant="secondary" onPress={() => setIsAddingPage(false)} />
    ) : (
      <InsertFooter mode={mode} sectionId={parameters.sectionId} library={library} onChangeMode={setMode} />
    );

  return (
    <Screen header={<ScannerHeader mode={mode} />} footer={hasScanResults(session, mode) && footer}>
      <ScreenContent key={mode}>
        <ModeTabs value={mode} onChange={setMode} />
        {mode === 'plan' ? planContent : packageContent}
      </ScreenContent>
      {isEnteringPzn && (
        <PznSheet onAdded={() => setMode('package')} onClose={() => setIsEnteringPzn(false)} />
      )}
    </Screen>
  );
}

/** Works with and without a run. When opened during a run, it closes with that run. */
export function ScannerScreen(): ReactNode {
  const [wasOpenedDuringRun] = useState(useHasRun());
  return wasOpenedDuringRun ? (
    <RunGate>
      <Scanner />
    </RunGate>
  ) : (
    <Scanner />
  );
}
