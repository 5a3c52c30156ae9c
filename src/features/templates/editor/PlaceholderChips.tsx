import Braces from 'lucide-react-native/icons/braces';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Search from 'lucide-react-native/icons/search';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/SearchField';
import { matchesSearch } from '../../../domain/searchText';
import type { PlaceholderTarget } from '../../../domain/template/placeholderUses';
import { ActionChip } from '../../../ui/Chip';
import { Hint } from '../../../ui/Hint';
import { Column, Row } from '../../../ui/Layout';

const TARGET_ICONS = { variable: Braces, section: Rows3, field: TextCursorInput };
const MAX_CHIP_COUNT = 24;

interface PlaceholderChipsProps {
  targets: readonly PlaceholderTarget[];
  /** The number of chips before the user asks for more. */
  initialChipCount: number;
  onInsert: (target: PlaceholderTarget) => void;
}

export function PlaceholderChips({ targets, initialChipCount, onInsert }: PlaceholderChipsProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => (query === '' ? targets : targets.filter(({ label }) => matchesSearch(label, query))),
    [targets, query],
  );
  // A "1 more" chip would take the room of the one chip that it hides.
  const collapsedChipCount = targets.length === initialChipCount + 1 ? targets.length : initialChipCount;
  const shownTargets = matches.slice(0, isExpanded ? MAX_CHIP_COUNT : collapsedChipCount);
  const hiddenCount = matches.length - shownTargets.length;
  if (targets.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <Hint>{t('placeholders.title')}</Hint>
      {isExpanded && <SearchField label={t('placeholders.search')} value={query} onChangeText={setQuery} />}
      <Row wraps>
        {shownTargets.map((target) => {
          const label = target.label.trim() || t('common:untitled');
          return (
            <ActionChip
              key={target.id}
              label={label}
              accessibilityLabel={t('placeholders.insert', { label })}
              icon={TARGET_ICONS[target.kind]}
              onPress={() => onInsert(target)}
            />
          );
        })}
        {hiddenCount > 0 && !isExpanded && (
          <ActionChip
            label={t('placeholders.more', { hiddenCount })}
            icon={Search}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {hiddenCount > 0 && isExpanded && <Hint>{t('placeholders.searchForMore', { hiddenCount })}</Hint>}
      {matches.length === 0 && <Hint>{t('placeholders.noMatch')}</Hint>}
    </Column>
  );
}
