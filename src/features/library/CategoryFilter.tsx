import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SearchField } from '../../components/SearchField';
import { matchesSearch } from '../../domain/searchText';
import type { LibrarySummary } from '../../services/storage/libraryRepository';
import { ActionChip, TabChip, TabChipBar } from '../../ui/Chip';
import { Hint } from '../../ui/Hint';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';

const MAX_BAR_CATEGORY_COUNT = 8;
const MAX_SHEET_CATEGORY_COUNT = 60;

interface CategoryFilterProps {
  /** Undefined while it loads. */
  summary: LibrarySummary | undefined;
  category: string | undefined;
  onChange: (category: string | undefined) => void;
}

export function CategoryFilter({ summary, category, onChange }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation('library');
  const barRef = useRef<ScrollView>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetCategory, setSheetCategory] = useState<string>();
  const categories = summary?.categories ?? [];
  // The category chosen in the sheet comes first, where it is visible without scrolling.
  const barCategories = [
    ...new Set([sheetCategory, ...categories.slice(0, MAX_BAR_CATEGORY_COUNT), category]),
  ]
    .filter((name) => name !== undefined)
    .filter((name) => categories.includes(name));

  function selectFromSheet(selectedCategory: string): void {
    setIsSheetOpen(false);
    setSheetCategory(selectedCategory);
    onChange(selectedCategory);
    barRef.current?.scrollTo({ x: 0, animated: false });
  }

  return (
    <>
      <TabChipBar ref={barRef}>
        <TabChip
          label={
            summary ? t('categories.allWithCount', { entryCount: summary.entryCount }) : t('categories.all')
          }
          isSelected={category === undefined}
          onPress={() => onChange(undefined)}
        />
        {barCategories.map((name) => (
          <TabChip key={name} label={name} isSelected={name === category} onPress={() => onChange(name)} />
        ))}
        {categories.length > MAX_BAR_CATEGORY_COUNT && (
          <TabChip
            label={t('categories.more')}
            icon={ListFilter}
            isSelected={false}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </TabChipBar>
      {isSheetOpen && (
        <CategorySheet
          categories={categories}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface CategorySheetProps {
  categories: readonly string[];
  onSelect: (category: string) => void;
  onClose: () => void;
}

function CategorySheet({ categories, onSelect, onClose }: CategorySheetProps): ReactNode {
  const { t } = useTranslation('library');
  const [query, setQuery] = useState('');
  const matches = categories.filter((category) => matchesSearch(category, query));
  const omittedCount = matches.length - MAX_SHEET_CATEGORY_COUNT;
  return (
    <Sheet title={t('categories.title')} onClose={onClose}>
      <SearchField label={t('categories.searchLabel')} value={query} onChangeText={setQuery} />
      <Row wraps>
        {matches.slice(0, MAX_SHEET_CATEGORY_COUNT).map((category) => (
          <ActionChip key={category} label={category} onPress={() => onSelect(category)} />
        ))}
      </Row>
      {matches.length === 0 && <Hint>{t('categories.noMatch')}</Hint>}
      {omittedCount > 0 && <Hint>{t('categories.omitted', { omittedCount })}</Hint>}
    </Sheet>
  );
}
