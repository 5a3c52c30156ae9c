import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { removeInsert } from '../../domain/run/inserts';
import {
  calculateScore,
  type CalculatorValues,
  findMissingInputIds,
  type ScoreResult,
} from '../../domain/scores/calculateScore';
import { hasUnavailableLink } from '../../domain/scores/calculatorInputs';
import { formatScoreDetail, formatScoreTotal } from '../../domain/scores/formatScore';
import { readInsertValues, type ScoreInsert } from '../../domain/scores/scoreInsert';
import { useHasUnsavedInputs } from '../../state/calculators/useHasUnsavedInputs';
import { useRunActions, useRunSelector } from '../../state/run/useRun';
import { RowGroup } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles, Row } from '../../ui/Layout';
import { type MenuAction, MenuSheet } from '../../ui/MenuSheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useReportLabels } from '../useReportLabels';
import { ScoreTile } from './ScoreTile';
import { getScoreTone } from './scoreTone';

export function ScoreInsertCard({ insert }: { insert: ScoreInsert }): ReactNode {
  const { t } = useTranslation(['tools', 'common']);
  const values = useRunSelector(useShallow((run) => readInsertValues(insert, run)));
  const { editRun } = useRunActions();
  // An id, not a flag, because a list can reuse this component for another insert.
  const [menuInsertId, setMenuInsertId] = useState<string>();
  if (!values) {
    return null;
  }

  const name = t(`common:insertSources.${insert.tool}`);
  const result = calculateScore(insert.tool, values);
  const openCalculator = (): void => {
    Keyboard.dismiss();
    router.navigate({ pathname: '/calculator/[id]', params: { id: insert.tool, insertId: insert.id } });
  };
  const actions: MenuAction[] = [
    { label: t('common:edit'), icon: Pencil, onPress: openCalculator },
    {
      label: t('card.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => editRun((run) => removeInsert(run, insert.id)),
    },
  ];

  return (
    <>
      <RowGroup>
        <Row gap="xs" style={styles.row}>
          <Touchable onPress={openCalculator} style={styles.summary}>
            {result ? (
              <PrintedScore insert={insert} result={result} />
            ) : (
              <OmittedScore insert={insert} values={values} name={name} />
            )}
          </Touchable>
          <IconButton
            icon={Ellipsis}
            color="textSecondary"
            label={t('card.actions', { name })}
            onPress={() => setMenuInsertId(insert.id)}
          />
        </Row>
      </RowGroup>
      {menuInsertId === insert.id && (
        <MenuSheet title={name} actions={actions} onClose={() => setMenuInsertId(undefined)} />
      )}
    </>
  );
}

function PrintedScore({ insert, result }: { insert: ScoreInsert; result: ScoreResult }): ReactNode {
  const { t } = useTranslation('tools');
  const labels = useReportLabels();
  const hasUnsavedInputs = useHasUnsavedInputs(insert);
  const name = labels.scores.names[insert.tool];
  const detail = formatScoreDetail(result, labels);
  return (
    <>
      <ScoreTile text={formatScoreTotal(result, labels.language)} tone={getScoreTone(result)} />
      <View style={layoutStyles.shrink}>
        <Text isBold>{detail ? `${name} · ${detail}` : name}</Text>
        <Text
          variant="caption"
          color={hasUnsavedInputs ? 'warning' : 'textSecondary'}
          isBold={hasUnsavedInputs}
        >
          {t(hasUnsavedInputs ? 'card.unsaved' : 'card.inReport')}
        </Text>
      </View>
    </>
  );
}

interface OmittedScoreProps {
  insert: ScoreInsert;
  values: CalculatorValues;
  name: string;
}

function OmittedScore({ insert, values, name }: OmittedScoreProps): ReactNode {
  const { t } = useTranslation('tools');
  const isBlockOff = useRunSelector((run) => hasUnavailableLink(run, insert.links));
  const missingIds = findMissingInputIds(insert.tool, values);
  const names = missingIds.map((id) => t(`inputs.${id}`)).join(', ');
  return (
    <>
      <IconTile icon={TriangleAlert} tone="danger" />
      <View style={layoutStyles.fill}>
        <Text isBold>{t('card.leftOut', { name })}</Text>
        <Text variant="caption" color="danger" isBold>
          {isBlockOff ? t('card.blockOff') : t('card.checkInputs', { names })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    // A long band label moves below the score, so that it is not broken inside a word.
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
