import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';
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
import { type CalculatorProps, createCalculator } from '../../../state/calculators/calculator';
import { useHasRun, useRunStructure } from '../../../state/run/useRun';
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
    return <CalculatorPage key={expiryCount} tool={tool} />;
  }
  return (
    <RunGate>
      <CalculatorPage
        key={JSON.stringify([tool, sectionId, insertId])}
        tool={tool}
        sectionId={sectionId}
        insertId={insertId}
      />
    </RunGate>
  );
}

/** Subscribes to no input, so a keystroke re-renders only the parts that show it. */
function CalculatorPage({ tool, sectionId, insertId }: CalculatorRequest): ReactNode {
  const context = useAppContext();
  const structure = useRunStructure();
  const targets = useMemo(
    () => (structure ? findScoreTargets(structure, { tool, sectionId, insertId }) : []),
    [structure, tool, sectionId, insertId],
  );
  const [targetIndex, setTargetIndex] = useState(() => {
    const { run } = context.runStore.getState();
    return run ? findInitialTargetIndex(run, targets, context.calculatorStore.getState().data, insertId) : 0;
  });
  const calculator = useMemo(
    () => createCalculator(context, tool, targets[targetIndex] ?? createUnlinkedTarget(tool)),
    [context, tool, targets, targetIndex],
  );
  const Form = FORMS[tool];

  const footer = (
    <>
      <ResultSummary calculator={calculator} />
      {structure && <InsertButton calculator={calculator} laterTargets={targets.slice(targetIndex + 1)} />}
    </>
  );
  return (
    <Screen header={<CalculatorHeader calculator={calculator} />} footer={footer}>
      {targets.length > 1 && (
        <TargetChips targets={targets} selectedIndex={targetIndex} onSelect={setTargetIndex} />
      )}
      <ScreenContent key={targetIndex}>
        {structure && <ReportStatus calculator={calculator} />}
        <Form calculator={calculator} />
        {!structure && <MemoryHint />}
      </ScreenContent>
    </Screen>
  );
}
