import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportLabels } from '../../components/useReportLabels';
import { findRunProblems, type RunProblem } from '../../domain/report/runProblems';
import { useRun } from '../../state/run/useRun';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';

function ProblemRow({ problem }: { problem: RunProblem }): ReactNode {
  const { t } = useTranslation(['send', 'common']);
  const reason = t(`problems.${problem.kind}`);
  const isScore = problem.kind === 'invalidScore';
  const isEmpty = problem.kind === 'missingRequired';
  return (
    <ListRow
      title={isScore ? t(`common:insertSources.${problem.tool}`) : problem.label}
      subtitle={!isScore && problem.sectionTitle ? `${reason} · ${problem.sectionTitle}` : reason}
      icon={isEmpty ? CircleDashed : CircleAlert}
      tone={isEmpty ? 'caution' : 'danger'}
      onPress={() => router.dismissTo({ pathname: '/run', params: { focusId: problem.id } })}
    />
  );
}

/** The flagged and the empty required fields, each a link to its field. */
export function ProblemList(): ReactNode {
  const { t } = useTranslation('send');
  const run = useRun();
  const labels = useReportLabels();
  const problems = run ? findRunProblems(run, labels) : [];
  if (problems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('problems.title')}</SectionLabel>
      <RowGroup>
        {problems.map((problem) => (
          <ProblemRow key={problem.id} problem={problem} />
        ))}
      </RowGroup>
    </>
  );
}
