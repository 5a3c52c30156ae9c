import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicationPagesBanner } from '../../components/inserts/MedicationPagesBanner';
import { useReportLabels } from '../../components/useReportLabels';
import { getMedicationInserts } from '../../domain/medication/insertEdits';
import { getPlanLines, groupPlanLines } from '../../domain/medication/lineGroups';
import type { MedicationLine } from '../../domain/medication/medicationLine';
import { countFreeTextLines, type ScannedPlan } from '../../domain/medication/scannedPlan';
import { useRun } from '../../state/run/useRun';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { SectionLabel } from '../../ui/SectionLabel';
import { LibraryErrorNotice } from './LibraryErrorNotice';
import { ScannedLineRow } from './ScannedLineRow';
import type { LibraryLookup } from './useLibraryLookup';

function PlanNotices({ plan }: { plan: ScannedPlan }): ReactNode {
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

interface PlanReviewProps {
  plan: ScannedPlan;
  lines: readonly MedicationLine[];
  library: LibraryLookup;
  onScanPage: () => void;
}

export function PlanReview({ plan, lines, library, onScanPage }: PlanReviewProps): ReactNode {
  const { t } = useTranslation('scanner');
  const groups = groupPlanLines(getPlanLines(lines, plan), useReportLabels().medication);
  return (
    <>
      <MedicationPagesBanner plan={plan} onScan={onScanPage} />
      <PlanNotices plan={plan} />
      <LibraryErrorNotice library={library} />
      {groups.map((group) => (
        <Fragment key={group.lines[0]?.id}>
          {group.heading && <SectionLabel>{group.heading}</SectionLabel>}
          <RowGroup>
            {group.lines.map((line) => (
              <ScannedLineRow key={line.id} line={line} library={library} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState icon={ClipboardList} title={t('plan.emptyTitle')} message={t('plan.emptyMessage')} />
      )}
    </>
  );
}
