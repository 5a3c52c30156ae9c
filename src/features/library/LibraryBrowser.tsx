import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../components/SearchField';
import { LoadErrorState, LoadingState } from '../../components/StorageStates';
import {
  type LibraryEntry,
  type LibraryEntryValues,
  toInitialValues,
} from '../../domain/library/libraryEntry';
import type { LibraryFilter } from '../../services/storage/librarySearch';
import { useInvalidateLibrary, useLibrarySummaryQuery } from '../../state/library/useLibrary';
import { useLibrarySearch } from '../../state/library/useLibrarySearch';
import { RowGroupCell } from '../../ui/Card';
import { layoutStyles } from '../../ui/Layout';
import { spacing } from '../../ui/theme';
import { CategoryFilter } from './CategoryFilter';
import { NoMatchState } from './LibraryStates';

const NO_FILTER: LibraryFilter = { query: '' };

interface LibraryBrowserProps {
  renderEntry: (entry: LibraryEntry) => ReactNode;
  /** Shown below the search field. They scroll away with the list. */
  actions?: ReactNode;
  emptyState: ReactNode;
  onAdd: (initialValues: Partial<LibraryEntryValues>) => void;
}

/** The search field, the category filter and the paged list. */
export function LibraryBrowser({ renderEntry, actions, emptyState, onAdd }: LibraryBrowserProps): ReactNode {
  const { t } = useTranslation('library');
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const listRef = useRef<FlashListRef<LibraryEntry>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const { result, loadNextPage } = useLibrarySearch(filter);
  const { data: summary, isError: hasSummaryError } = useLibrarySummaryQuery();
  const reloadLibrary = useInvalidateLibrary();

  function changeFilter(changes: Partial<LibraryFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // A filter must not outlive its control, which disappears with the last entry of the library or the category.
  if (summary?.entryCount === 0 && filter !== NO_FILTER) {
    setFilter(NO_FILTER);
  } else if (summary && filter.category !== undefined && !summary.categories.includes(filter.category)) {
    setFilter({ query: filter.query });
  }

  if (result.status === 'error' || hasSummaryError) {
    return <LoadErrorState onRetry={reloadLibrary} />;
  }
  if (result.status !== 'success') {
    return <LoadingState />;
  }
  const isFiltered = result.filter.query.trim() !== '' || result.filter.category !== undefined;
  if (result.entries.length === 0 && !isFiltered) {
    return emptyState;
  }

  const renderCell = ({ item, index }: { item: LibraryEntry; index: number }): ReactElement => (
    <View style={layoutStyles.page}>
      <RowGroupCell isFirst={index === 0} isLast={index === result.entries.length - 1}>
        {renderEntry(item)}
      </RowGroupCell>
    </View>
  );
  return (
    <>
      <View style={[layoutStyles.page, styles.controls]}>
        <SearchField
          label={t('searchLabel')}
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
      </View>
      <FlashList
        ref={listRef}
        data={result.entries}
        keyExtractor={(entry) => entry.pzn}
        renderItem={renderCell}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {/* Hidden during a search, to leave room for the results above the keyboard. */}
            {actions && filter.query === '' && (
              <View style={[layoutStyles.page, styles.actions]}>{actions}</View>
            )}
            <CategoryFilter
              summary={summary}
              category={filter.category}
              onChange={(category) => changeFilter({ category })}
            />
          </View>
        }
        ListEmptyComponent={
          <NoMatchState
            category={result.filter.category}
            onSearchAll={() => changeFilter({ category: undefined })}
            onAdd={() => onAdd(toInitialValues(filter.query))}
          />
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  actions: { paddingBottom: spacing.md },
  listHeader: { paddingVertical: spacing.xs },
});
