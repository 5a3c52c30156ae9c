import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findPatternProblems, isBlank } from '../../../domain/template/templateProblems';
import { TabChip, TabChipBar } from '../../../ui/Chip';
import { layoutStyles } from '../../../ui/Layout';
import { sizes } from '../../../ui/theme';
import { useEditorActions, useEditorSelector } from './editorContext';
import type { EditorView } from './editorStore';
import { PatternView } from './PatternView';
import { PreviewView } from './PreviewView';
import { SnippetView } from './SnippetView';
import { SectionOrderView } from './structure/SectionOrderView';
import { StructureView } from './structure/StructureView';

export const EditorBody = memo(function EditorBody(): ReactNode {
  const hasSidePreview = useWindowDimensions().width >= sizes.tabletMinWidth;
  const view = useEditorSelector((state) =>
    hasSidePreview && state.view === 'preview' ? 'structure' : state.view,
  );
  return (
    <View style={styles.panes}>
      <View style={layoutStyles.fill}>
        <ViewTabs view={view} hasPreviewTab={!hasSidePreview} />
        <SelectedView view={view} />
      </View>
      {hasSidePreview && (
        <View style={layoutStyles.fill}>
          <PreviewView />
        </View>
      )}
    </View>
  );
});

function SelectedView({ view }: { view: EditorView }): ReactNode {
  const isSnippet = useEditorSelector(({ visibleTemplate }) => visibleTemplate.kind === 'snippet');
  switch (view) {
    case 'structure':
      return isSnippet ? <SnippetView /> : <StructureView />;
    case 'sectionOrder':
      return <SectionOrderView />;
    case 'pattern':
      return <PatternView />;
    case 'preview':
      return <PreviewView />;
  }
}

function ViewTabs({ view, hasPreviewTab }: { view: EditorView; hasPreviewTab: boolean }): ReactNode {
  const { t } = useTranslation('editor');
  const template = useEditorSelector((state) => state.visibleTemplate);
  const { unfinishedItemCounts } = useEditorSelector((state) => state.itemAnalysis);
  const hasStructureProblem = isBlank(template.name) || unfinishedItemCounts.some((count) => count > 0);
  const hasPatternProblem = findPatternProblems(template).length > 0;
  const isSnippet = template.kind === 'snippet';
  if (isSnippet && !hasPreviewTab) {
    return null;
  }
  return (
    <TabChipBar>
      <ViewTab
        view="structure"
        label={t(isSnippet ? 'tabs.text' : 'tabs.structure')}
        isSelected={view === 'structure' || view === 'sectionOrder'}
        hasProblem={hasStructureProblem || (isSnippet && hasPatternProblem)}
      />
      {!isSnippet && (
        <ViewTab
          view="pattern"
          label={t('tabs.pattern')}
          isSelected={view === 'pattern'}
          hasProblem={hasPatternProblem}
        />
      )}
      {hasPreviewTab && <ViewTab view="preview" label={t('tabs.preview')} isSelected={view === 'preview'} />}
    </TabChipBar>
  );
}

interface ViewTabProps {
  view: EditorView;
  label: string;
  isSelected: boolean;
  hasProblem?: boolean;
}

const ViewTab = memo(function ViewTab({ view, label, isSelected, hasProblem }: ViewTabProps): ReactNode {
  const { t } = useTranslation('editor');
  const { setLocation } = useEditorActions();
  // The selected view shows its problems inline.
  const isMarked = hasProblem && !isSelected;
  return (
    <TabChip
      label={label}
      isSelected={isSelected}
      {...(isMarked && {
        icon: CircleAlert,
        tone: 'danger',
        accessibilityLabel: t('tabs.withProblem', { label }),
      })}
      onPress={() => setLocation({ view })}
    />
  );
});

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
