import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemsRow } from '../../../domain/run/formRows';
import type { Item } from '../../../domain/template/template';
import { RowGroupCell } from '../../../ui/Card';
import { layoutStyles } from '../../../ui/Layout';
import { spacing } from '../../../ui/theme';
import { ItemField } from '../fields/ItemField';

interface ItemsCellProps {
  row: ItemsRow;
  onRequestSnippet: (item: Item) => void;
}

export function ItemsCell({ row, onRequestSnippet }: ItemsCellProps): ReactNode {
  const { section, items, isFirst, isLast, hasDivider } = row;
  const fieldStyles = [styles.fields, (isFirst || hasDivider) && styles.firstFields];
  return (
    <RowGroupCell isFirst={isFirst} isLast={isLast} hasDivider={hasDivider}>
      {items[0].type === 'finding' ? (
        <ItemField section={section} item={items[0]} />
      ) : (
        <View style={fieldStyles}>
          {items.map((item, index) => (
            <View key={index} style={layoutStyles.fill}>
              <ItemField section={section} item={item} onRequestSnippet={onRequestSnippet} />
            </View>
          ))}
        </View>
      )}
    </RowGroupCell>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 14 },
  firstFields: { paddingTop: 14 },
});
