import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanFeedback } from '../../components/camera/CodeScanner';

const OUTCOME_TONES = {
  added: 'success',
  pageRepeated: 'caution',
  pageInReport: 'caution',
  packageRepeated: 'caution',
  packageInReport: 'caution',
  otherPlan: 'danger',
  notPlanCode: 'danger',
  notPackageCode: 'danger',
} as const;

type ScanOutcome = keyof typeof OUTCOME_TONES;

const SUCCESS_DURATION_MS = 1500;
const REFUSAL_DURATION_MS = 5000;

/** Returns the message for the latest scan, which disappears after a timeout, and the function that sets it. */
export function useScanFeedback(): [ScanFeedback | undefined, (outcome: ScanOutcome) => void] {
  const { t } = useTranslation('scanner');
  const [latestScan, setLatestScan] = useState<{ outcome: ScanOutcome }>();

  useEffect(() => {
    if (!latestScan) {
      return;
    }
    const durationMs = latestScan.outcome === 'added' ? SUCCESS_DURATION_MS : REFUSAL_DURATION_MS;
    const timer = setTimeout(() => setLatestScan(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [latestScan]);

  // A package stays in view after it was read, and can carry a second code. Neither may cut the success short.
  const showOutcome = (outcome: ScanOutcome): void =>
    setLatestScan((scan) => (scan?.outcome === 'added' && outcome !== 'added' ? scan : { outcome }));

  const outcome = latestScan?.outcome;
  return [outcome && { tone: OUTCOME_TONES[outcome], message: t(`outcomes.${outcome}`) }, showOutcome];
}
