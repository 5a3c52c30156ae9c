import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { previewConfirmedLine } from '../../../domain/report/itemLines';
import { updateItemValue } from '../../../domain/run/itemEdits';
import type { FindingStatus } from '../../../domain/run/run';
import type { Item } from '../../../domain/template/template';
import { REPORT_LABELS } from '../../../i18n/reportLabels';
import { useServices } from '../../../state/appContext';
import { useRunActions, useRunSelector } from '../../../state/run/useRun';
import { layoutStyles } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useIsNarrow } from '../../../ui/useIsNarrow';
import { FindingDetail } from './FindingDetail';
import { StatusToggle } from './StatusToggle';
import { useItemLabel } from './useItem';

/** Below this width a long German word no longer fits beside the toggle. */
const SIDE_BY_SIDE_MIN_WIDTH = 350;

export function FindingRow({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('capture');
  const { haptics } = useServices();
  const { editRun } = useRunActions();
  const isStacked = useIsNarrow(SIDE_BY_SIDE_MIN_WIDTH);
  const label = useItemLabel(item);
  const status = useRunSelector((run) => run.values[item.id]?.status) ?? 'none';
  const confirmedLine = useRunSelector((run) => previewConfirmedLine(run, item, REPORT_LABELS[run.language]));
  // An id, not a flag, because the list reuses this component for other findings.
  const [itemIdToFocus, setItemIdToFocus] = useState<string>();

  function changeStatus(newStatus: FindingStatus): void {
    haptics.playEffect('selection');
    editRun((run) => updateItemValue(run, item.id, { status: newStatus }));
    const shouldFocusDetail = newStatus === 'deviant' && status !== 'deviant' && !item.options?.length;
    setItemIdToFocus(shouldFocusDetail ? item.id : undefined);
    if (!shouldFocusDetail) {
      // Text meant for this finding would otherwise go into the field that still has the focus.
      Keyboard.dismiss();
    }
  }

  return (
    <View style={styles.row}>
      <View style={[styles.summary, !isStacked && styles.sideBySide]}>
        <View style={!isStacked && layoutStyles.fill}>
          <Text isBold>{label}</Text>
          {status === 'deviant' ? (
            <Text variant="caption" color="warning" isBold>
              {t('status.deviant')}
            </Text>
          ) : (
            <Text variant="caption" color="textSecondary">
              {confirmedLine}
            </Text>
          )}
        </View>
        <StatusToggle label={label} status={status} onChange={changeStatus} />
      </View>
      {status === 'deviant' && (
        <FindingDetail
          key={item.id}
          item={item}
          autoFocus={itemIdToFocus === item.id}
          onFocus={() => setItemIdToFocus(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 10 },
  summary: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
});
