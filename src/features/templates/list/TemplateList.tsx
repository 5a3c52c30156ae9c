import { FlashList } from '@shopify/flash-list';
import LayoutList from 'lucide-react-native/icons/layout-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import type { Template } from '../../../domain/template/template';
import { buildTemplateListRows, type TemplateListRow } from '../../../domain/template/templateList';
import { Button } from '../../../ui/Button';
import { RowGroupCell } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Column, layoutStyles } from '../../../ui/Layout';
import { KeyboardScrollView, ScreenContent } from '../../../ui/Screen';
import { SectionLabel } from '../../../ui/SectionLabel';
import { spacing } from '../../../ui/theme';
import { AddTemplateButtons } from './AddTemplateButtons';
import { FailedEditNotices } from './FailedEditNotices';
import { TemplateRow } from './TemplateRow';
import { useTemplateMenu } from './useTemplateMenu';

interface TemplateListProps {
  templates: readonly Template[];
  onAddStarters: () => void;
}

export function TemplateList({ templates, onAddStarters }: TemplateListProps): ReactNode {
  const { t } = useTranslation('templates');
  if (templates.length > 0) {
    return <SearchableList templates={templates} />;
  }
  return (
    <ScreenContent>
      <AddTemplateButtons />
      <FailedEditNotices />
      <EmptyState icon={LayoutList} title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('starters.action')} variant="secondary" icon={Sparkles} onPress={onAddStarters} />
      </EmptyState>
    </ScreenContent>
  );
}

function SearchableList({ templates }: Pick<TemplateListProps, 'templates'>): ReactNode {
  const { t } = useTranslation('templates');
  const [query, setQuery] = useState('');
  const rows = useMemo(() => buildTemplateListRows(templates, query), [templates, query]);
  const { openMenu, overlay } = useTemplateMenu();

  const renderRow = (row: TemplateListRow): ReactNode =>
    row.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionLabel>{t(`kinds.${row.kind}.group`)}</SectionLabel>
      </View>
    ) : (
      <RowGroupCell isFirst={row.isFirst} isLast={row.isLast}>
        <TemplateRow template={row.template} onOpenMenu={openMenu} />
      </RowGroupCell>
    );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => (row.type === 'heading' ? row.kind : `template:${row.template.id}`)}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <View style={layoutStyles.page}>{renderRow(item)}</View>}
        renderScrollComponent={KeyboardScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column style={[layoutStyles.page, styles.header]}>
            <SearchField label={t('search')} value={query} onChangeText={setQuery} />
            <AddTemplateButtons />
            <FailedEditNotices />
          </Column>
        }
        ListEmptyComponent={
          <View style={layoutStyles.page}>
            <EmptyState
              icon={SearchX}
              title={t('noMatch.title')}
              message={t('noMatch.message', { query: query.trim() })}
            >
              <Button label={t('noMatch.action')} variant="secondary" onPress={() => setQuery('')} />
            </EmptyState>
          </View>
        }
      />
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
