import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../../ui/Card';
import { IconButton } from '../../../../ui/IconButton';
import { layoutStyles, Row } from '../../../../ui/Layout';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';

interface PositionRowProps {
  index: number;
  siblingCount: number;
  onMove: (toIndex: number) => void;
}

/** Reorders without dragging. */
export function PositionRow({ index, siblingCount, onMove }: PositionRowProps): ReactNode {
  const { t } = useTranslation('editor');
  if (siblingCount < 2) {
    return null;
  }
  return (
    <RowGroup>
      <Row style={styles.row}>
        <Text isBold aria-live="polite" style={layoutStyles.fill}>
          {t('position.label', { position: index + 1, total: siblingCount })}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t('position.moveUp')}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('position.moveDown')}
          isDisabled={index === siblingCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.xs, paddingLeft: spacing.lg } });
