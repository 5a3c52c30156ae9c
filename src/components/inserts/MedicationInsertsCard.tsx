import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeMedicationInserts } from '../../domain/medication/insertEdits';
import {
  formatFreeTextRemark,
  groupLinesBySource,
  type LineGroup,
  type MedicationList,
} from '../../domain/medication/lineGroups';
import type { MedicationInsert } from '../../domain/medication/medicationInsert';
import { useRunActions } from '../../state/run/useRun';
import { RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { ConfirmSheet } from '../ConfirmSheet';
import { INSERT_SOURCE_ICONS } from '../icons';
import { useReportLabels } from '../useReportLabels';
import { MedicationInsertRow } from './MedicationInsertRow';
import { MedicationPagesBanner } from './MedicationPagesBanner';

const HEADER_ICON_MIN_WIDTH = 360;

function ListHeader({ list }: { list: MedicationList }): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { editRun } = useRunActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const isNarrow = useIsNarrow(HEADER_ICON_MIN_WIDTH);
  const lines = list.groups.flatMap((group) => group.lines);
  return (
    <Row gap="md" style={styles.header}>
      {!isNarrow && <IconTile icon={INSERT_SOURCE_ICONS.medication} />}
      <View style={layoutStyles.fill}>
        <Text role="heading" isBold>
          {list.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('inReport', { count: lines.length })}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        color="textSecondary"
        label={t('remove.listAction', { title: list.title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('remove.title')}
          message={t('remove.listMessage', { count: lines.length })}
          confirmLabel={t('common:remove')}
          isDestructive
          onConfirm={() => editRun((run) => removeMedicationInserts(run, lines))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

function GroupRows({ heading, lines }: LineGroup): ReactNode {
  return (
    <>
      {heading && (
        <Text variant="caption" color="accent" isBold style={styles.heading}>
          {heading}
        </Text>
      )}
      {lines.map((line, index) => (
        <MedicationInsertRow key={line.id} line={line} hasDivider={index > 0} />
      ))}
    </>
  );
}

function ListCard({ list }: { list: MedicationList }): ReactNode {
  const labels = useReportLabels().medication;
  const freeTextRemark = list.plan && formatFreeTextRemark(list.plan, labels);
  return (
    <>
      {list.plan && (
        <MedicationPagesBanner plan={list.plan} onScan={() => router.push('/scanner?mode=plan')} />
      )}
      <RowGroup>
        <ListHeader list={list} />
        {list.groups.map((group) => (
          <GroupRows key={group.lines[0]?.id} {...group} />
        ))}
        {freeTextRemark && (
          <View style={styles.remark}>
            <Hint icon={Info}>{freeTextRemark}</Hint>
          </View>
        )}
      </RowGroup>
    </>
  );
}

/** The medication lines of one section, grouped as the report prints them. */
export function MedicationInsertsCard({ inserts }: { inserts: readonly MedicationInsert[] }): ReactNode {
  const lists = groupLinesBySource(inserts, useReportLabels().medication);
  return (
    <Column>
      {lists.map((list) => (
        <ListCard key={list.plan?.id ?? list.title} list={list} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  remark: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
