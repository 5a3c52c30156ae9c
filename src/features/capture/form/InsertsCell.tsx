import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MedicationInsertsCard } from '../../../components/inserts/MedicationInsertsCard';
import { ScoreInsertCard } from '../../../components/inserts/ScoreInsertCard';
import type { Insert } from '../../../domain/run/run';
import type { Section } from '../../../domain/template/template';
import { Column } from '../../../ui/Layout';
import { SectionLabel } from '../../../ui/SectionLabel';
import { spacing } from '../../../ui/theme';
import { InsertButtons } from '../insert/InsertButtons';

interface InsertsCellProps {
  section: Section | undefined;
  inserts: readonly Insert[];
}

export function InsertsCell({ section, inserts }: InsertsCellProps): ReactNode {
  const { t } = useTranslation('capture');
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
