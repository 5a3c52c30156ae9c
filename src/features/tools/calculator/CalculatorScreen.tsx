import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { RunGate } from '../../../components/draft/RunGate';
import {
  type CalculatorRequest,
  createUnlinkedTarget,
  findInitialTargetIndex,
  findScoreTargets,
} from '../../../domain/scores/scoreTargets';
import { CALCULATOR_IDS, type CalculatorId } from '../../../domain/template/template';
import { useAppContext } from '../../../state/appContext';
import { useHasRun, useRun } from '../../../state/run/useRun';
import { useScreenCaptureBlock } from '../../../state/useScreenCaptureBlock';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { BmiForm } from '../forms/BmiForm';
import { EcgAxisForm } from '../forms/EcgAxisForm';
import { GcsForm } from '../forms/GcsForm';
import { LamsForm } from '../forms/LamsForm';
import { News2Form } from '../forms/News2Form';
import { PackYearsForm } from '../forms/PackYearsForm';
import { CalculatorHeader } from './CalculatorHeader';
import { InsertButton } from './InsertButton';
import { MemoryHint } from './MemoryHint';
import { ReportStatus } from './ReportStatus';
import { ResultSummary } from './ResultSummary';
import { TargetChips } from './TargetChips';
import { type CalculatorProps, useCalculator } from './useCalculator';

const FORMS: Record<CalculatorId, ComponentType<CalculatorProps>> = {
  news2: News2Form,
  gcs: GcsForm,
  lams: LamsForm,
  ecgAxis: EcgAxisForm,
  bmi: BmiForm,
  packYears: PackYearsForm,
};

export function CalculatorScreen(): ReactNode {
  const { id, sectionId, insertId } = useLocalSearchParams<{
    id: string;
    sectionId?: string;
    insertId?: string;
  }>();
  const [wasOpenedWithRun] = useState(useHasRun());
  const expiryCount = useStore(useAppContext().runStore, (state) => state.expiryCount);
  useScreenCaptureBlock();

  const tool = CALCULATOR_IDS.find((calculatorId) => calculatorId === id);
  if (!tool) {
    return <Redirect href="/tools" />;
  }
  if (!wasOpenedWithRun) {
    // Remounting at expiry also discards the undo history of the native fields.
    return <CalculatorPage key={expiryCount} request={{ tool }} />;
  }
  return (
    <RunGate>
      <CalculatorPage
        key={JSON.stringify([tool, sectionId, insertId])}
        request={{ tool, sectionId, insertId }}
      />
    </RunGate>
  );
}

function CalculatorPage({ request }: { request: CalculatorRequest }): ReactNode {
  const { calculatorStore } = useAppContext();
  const run = useRun();
  const targets = run ? findScoreTargets(run, request) : [];
  const [targetIndex, setTargetIndex] = useState(() =>
    run ? findInitialTargetIndex(run, targets, calculatorStore.getState().data, request.insertId) : 0,
  );
  const target = targets[targetIndex] ?? createUnlinkedTarget(request.tool);
  const calculator = useCalculator(request.tool, target);
  const Form = FORMS[request.tool];

  const footer = (
    <>
      <ResultSummary calculator={calculator} />
      {run && (
        <InsertButton calculator={calculator} target={target} laterTargets={targets.slice(targetIndex + 1)} />
      )}
    </>
  );
  return (
    <Screen
      header={<CalculatorHeader calculator={calculator} sectionId={target.sectionId} />}
      footer={footer}
    >
      {targets.length > 1 && (
        <TargetChips targets={targets} selectedIndex={targetIndex} onSelect={setTargetIndex} />
      )}
      <ScreenContent key={targetIndex}>
        {run && <ReportStatus calculator={calculator} run={run} target={target} />}
        <Form calculator={calculator} />
        {!run && <MemoryHint />}
      </ScreenContent>
    </Screen>
  );
}
