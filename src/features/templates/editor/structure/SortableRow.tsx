import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Divider } from '../../../../ui/Card';
import { Icon } from '../../../../ui/Icon';
import { radii, sizes, spacing, useTheme } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { RowText, type RowTextProps } from './RowText';

export interface SortableRowActions {
  onOpen: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

interface SortableRowProps extends RowTextProps, SortableRowActions {
  index: number;
  isLast: boolean;
}

export const SortableRow = memo(function SortableRow({
  index,
  isLast,
  onOpen,
  onMove,
  ...rowText
}: SortableRowProps): ReactNode {
  const { t } = useTranslation('editor');
  const backgroundColor = useTheme().colors.surface;
  const moves = [
    ...(index === 0 ? [] : [{ name: 'moveUp', label: t('position.moveUp'), toIndex: index - 1 }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('position.moveDown'), toIndex: index + 1 }]),
  ];
  return (
    <View style={[styles.container, { backgroundColor }]}>
      {index > 0 && <Divider />}
      <View style={styles.row}>
        <Sortable.Handle style={styles.handle}>
          <Icon source={GripVertical} color="textSecondary" size={20} />
        </Sortable.Handle>
        <Touchable
          onPress={() => onOpen(index)}
          accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const move = moves.find(({ name }) => name === nativeEvent.actionName);
            if (move) {
              onMove(index, move.toIndex);
            }
          }}
          style={styles.pressableArea}
        >
          <RowText {...rowText} />
          <Icon source={ChevronRight} color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  row: { flexDirection: 'row' },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  pressableArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
