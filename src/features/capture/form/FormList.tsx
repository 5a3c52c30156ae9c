import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode, type Ref, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FormRow } from '../../../domain/run/formRows';
import type { Item } from '../../../domain/template/template';
import { EmptyState } from '../../../ui/EmptyState';
import { layoutStyles } from '../../../ui/Layout';
import { KeyboardScrollView } from '../../../ui/Screen';
import { spacing } from '../../../ui/theme';
import { useDrawDistance } from '../../../ui/useDrawDistance';
import { InsertsCell } from './InsertsCell';
import { ItemsCell } from './ItemsCell';
import { SectionHeader } from './SectionHeader';

/** The threshold is a share of the list, not of the row: a long text field is many screens high. */
const VIEWABILITY_CONFIG = { minimumViewTime: 50, viewAreaCoveragePercentThreshold: 8 };

interface FormListProps {
  rows: readonly FormRow[];
  /** Replaces a bar that was hidden above the list, so that no row moves. */
  paddingTop: number;
  onVisibleRowsChange: (rows: FormRow[]) => void;
  onUserScroll: () => void;
  onRequestSnippet: (item: Item) => void;
  ref: Ref<FlashListRef<FormRow>>;
}

function getRowType(row: FormRow): string {
  return row.kind === 'items' ? row.items[0].type : row.kind;
}

function isSectionEnd(row: FormRow, nextRow: FormRow | undefined): boolean {
  return !nextRow || nextRow.section !== row.section;
}

export const FormList = memo(function FormList({
  rows,
  paddingTop,
  onVisibleRowsChange,
  onUserScroll,
  onRequestSnippet,
  ref,
}: FormListProps): ReactNode {
  const { t } = useTranslation('capture');
  const drawDistance = useDrawDistance();
  const renderRow = useCallback(
    ({ item: row, index }: ListRenderItemInfo<FormRow>) => (
      <View style={[layoutStyles.page, isSectionEnd(row, rows[index + 1]) && styles.sectionEnd]}>
        {row.kind === 'header' && <SectionHeader section={row.section} />}
        {row.kind === 'items' && <ItemsCell row={row} onRequestSnippet={onRequestSnippet} />}
        {row.kind === 'inserts' && <InsertsCell section={row.section} insertIds={row.insertIds} />}
      </View>
    ),
    [rows, onRequestSnippet],
  );
  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={getRowType}
      renderItem={renderRow}
      drawDistance={drawDistance}
      ListEmptyComponent={
        <EmptyState icon={FileText} title={t('emptyTemplate.title')} message={t('emptyTemplate.message')} />
      }
      renderScrollComponent={KeyboardScrollView}
      contentContainerStyle={{ paddingTop, paddingBottom: spacing.lg }}
      onScrollBeginDrag={onUserScroll}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        onVisibleRowsChange(viewableItems.map(({ item }) => item))
      }
    />
  );
});

const styles = StyleSheet.create({ sectionEnd: { paddingBottom: spacing.xl } });
