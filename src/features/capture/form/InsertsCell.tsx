import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { MedicationInsertsCard } from '../../../components/inserts/MedicationInsertsCard';
import { ScoreInsertCard } from '../../../components/inserts/ScoreInsertCard';
import type { Section } from '../../../domain/template/template';
import { useRunSelector } from '../../../state/run/useRun';
import { Column } from '../../../ui/Layout';
import { SectionLabel } from '../../../ui/SectionLabel';
import { spacing } from '../../../ui/theme';
import { InsertButtons } from '../insert/InsertButtons';

interface InsertsCellProps {
  section: Section | undefined;
  insertIds: readonly string[];
}

export function InsertsCell({ section, insertIds }: InsertsCellProps): ReactNode {
  const { t } = useTranslation('capture');
  const inserts =
    useRunSelector(useShallow((run) => run.inserts.filter(({ id }) => insertIds.includes(id)))) ?? [];
  const scoreInserts = inserts.filter((insert) => insert.kind === 'score');
  const medicationInserts = inserts.filter((insert) => insert.kind === 'med');
  // An inserted score is reopened from its card.
  const openSources = (section?.insertSources ?? []).filter(
    (source) => !scoreInserts.some(({ tool }) => tool === source),
  );
  return (
    <Column gap="sm" style={styles.cell}>
      {!section && <SectionLabel>{t('section.endOfReport')}</SectionLabel>}
      {scoreInserts.map((insert) => (
        <ScoreInsertCard key={insert.id} insert={insert} />
      ))}
      {medicationInserts.length > 0 && (
        <MedicationInsertsCard key={section?.id} inserts={medicationInserts} />
      )}
      {openSources.length > 0 && <InsertButtons sources={openSources} sectionId={section?.id} />}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { paddingTop: spacing.sm } });
