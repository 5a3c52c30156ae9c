import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface TableRowProps {
  name: string;
  value: string;
  note?: string;
  /** Marks the row that the current result falls in. */
  isCurrent?: boolean;
}

/** One row of a published table. Belongs in a `RowGroup`. */
export function TableRow({ name, value, note, isCurrent }: TableRowProps): ReactNode {
  const color = isCurrent ? 'accent' : 'text';
  return (
    <Row accessible wraps gap="xs" style={styles.row}>
      <Row style={layoutStyles.shrink}>
        <View style={layoutStyles.shrink}>
          <Text color={color} isBold={isCurrent}>
            {name}
          </Text>
          {note ? (
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          ) : null}
        </View>
        {isCurrent && <Icon source={Check} size={18} />}
      </Row>
      <Text variant="control" color={color} isBold style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { marginLeft: 'auto' },
});
