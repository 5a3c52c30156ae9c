import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '../../components/camera/CodeScanner';
import { parseMedicationPlan } from '../../domain/medication/medicationPlan';
import { getMissingPageNumbers } from '../../domain/medication/scannedPlan';
import type { CodeFormat } from '../../services/camera';
import { useScanFeedback } from './useScanFeedback';
import { useScanActions, useScanSelector } from './useScanSession';

const PLAN_FORMATS: CodeFormat[] = ['datamatrix'];

interface PlanCameraProps {
  onPageAdded: () => void;
  onEnterPzn: () => void;
}

export function PlanCamera({ onPageAdded, onEnterPzn }: PlanCameraProps): ReactNode {
  const { t } = useTranslation('scanner');
  const plan = useScanSelector((session) => session.plan);
  const { collectPlanPage } = useScanActions();
  const [feedback, showOutcome] = useScanFeedback();
  const pageNumber = plan && getMissingPageNumbers(plan)[0];

  function handleScan(payload: string): void {
    const page = parseMedicationPlan(payload);
    const outcome = page ? collectPlanPage(page) : 'notPlanCode';
    if (outcome === 'added') {
      onPageAdded();
    } else {
      showOutcome(outcome);
    }
  }

  return (
    <CodeScanner
      formats={PLAN_FORMATS}
      onScan={handleScan}
      hint={pageNumber ? t('plan.pageHint', { pageNumber }) : t('plan.hint')}
      feedback={feedback}
      manualAlternative={plan ? undefined : { label: t('pzn.enter'), onPress: onEnterPzn }}
    />
  );
}
