import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMedicationInserts } from '../../domain/medication/insertEdits';
import { getPlanLines } from '../../domain/medication/lineGroups';
import { countFreeTextLines, type ScannedPlan } from '../../domain/medication/scannedPlan';
import { useRun } from '../../state/run/useRun';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';

export function PlanNotices({ plan }: { plan: ScannedPlan }): ReactNode {
  const { t } = useTranslation('scanner');
  const insertedLineCount = getPlanLines(getMedicationInserts(useRun()), plan).length;
  const freeTextCount = countFreeTextLines(plan);
  const { pages, pageCount } = plan;
  return (
    <>
      {pageCount > 1 && pages.length === pageCount && (
        <Notice tone="success" icon={Check} title={t('plan.complete', { pageCount })} />
      )}
      {freeTextCount > 0 && (
        <Notice
          tone="accent"
          icon={Info}
          title={t('plan.freeTextTitle', { count: freeTextCount })}
          message={t('plan.freeTextMessage')}
        />
      )}
      {insertedLineCount > 0 && (
        <Hint icon={Check}>{t('plan.alreadyInserted', { count: insertedLineCount })}</Hint>
      )}
    </>
  );
}
