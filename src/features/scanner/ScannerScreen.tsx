import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RunGate } from '../../components/draft/RunGate';
import { MedicationPagesBanner } from '../../components/inserts/MedicationPagesBanner';
import { hasScanResults, type ScanMode } from '../../domain/medication/scanSession';
import { useHasRun } from '../../state/run/useRun';
import { useKeepAwake } from '../../state/useKeepAwake';
import { useScreenCaptureBlock } from '../../state/useScreenCaptureBlock';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { InsertFooter } from './InsertFooter';
import { LibraryErrorNotice } from './LibraryErrorNotice';
import { ModeTabs } from './ModeTabs';
import { PackageCamera } from './PackageCamera';
import { PackageList } from './PackageList';
import { PlanCamera } from './PlanCamera';
import { PlanNotices } from './PlanNotices';
import { PlanReview } from './PlanReview';
import { PznSheet } from './PznSheet';
import { type LineSheetRequest, ScannedLineSheet } from './ScannedLineSheet';
import { ScannerHeader } from './ScannerHeader';
import { useLibraryLookup } from './useLibraryLookup';
import { useScanSelector } from './useScanSession';

function Scanner(): ReactNode {
  const { t } = useTranslation('scanner');
  const parameters = useLocalSearchParams<{ mode?: string; sectionId?: string }>();
  const [mode, setMode] = useState<ScanMode>(parameters.mode === 'package' ? 'package' : 'plan');
  const [isAddingPage, setIsAddingPage] = useState(false);
  const [isEnteringPzn, setIsEnteringPzn] = useState(false);
  const [lineSheet, setLineSheet] = useState<LineSheetRequest>();
  const library = useLibraryLookup();
  const plan = useScanSelector((session) => session.plan);
  const hasResults = useScanSelector((session) => hasScanResults(session, mode));
  const openPznSheet = (): void => setIsEnteringPzn(true);
  useKeepAwake();
  useScreenCaptureBlock();

  const modeTabs = <ModeTabs value={mode} onChange={setMode} />;
  const footer =
    mode === 'plan' && isAddingPage ? (
      <Button label={t('plan.backToList')} variant="secondary" onPress={() => setIsAddingPage(false)} />
    ) : (
      <InsertFooter mode={mode} sectionId={parameters.sectionId} library={library} onChangeMode={setMode} />
    );

  return (
    <Screen header={<ScannerHeader mode={mode} />} footer={hasResults && footer}>
      {mode === 'plan' && plan && !isAddingPage ? (
        <PlanReview library={library} onOpenSheet={setLineSheet}>
          {modeTabs}
          <MedicationPagesBanner plan={plan} onScan={() => setIsAddingPage(true)} />
          <PlanNotices plan={plan} />
          <LibraryErrorNotice library={library} />
        </PlanReview>
      ) : (
        <ScreenContent key={mode}>
          {modeTabs}
          {mode === 'plan' ? (
            <PlanCamera onPageAdded={() => setIsAddingPage(false)} onEnterPzn={openPznSheet} />
          ) : (
            <PackageCamera
              isCompact={hasResults}
              isPaused={isEnteringPzn || (hasResults && lineSheet !== undefined)}
              onEnterPzn={openPznSheet}
            />
          )}
          {mode === 'package' && hasResults && <PackageList library={library} onOpenSheet={setLineSheet} />}
        </ScreenContent>
      )}
      {lineSheet && (
        <ScannedLineSheet
          {...lineSheet}
          library={library}
          onOpenSheet={setLineSheet}
          onClose={() => setLineSheet(undefined)}
        />
      )}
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
