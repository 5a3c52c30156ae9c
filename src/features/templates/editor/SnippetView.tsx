import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { findSnippetProblem } from '../../../domain/template/templateProblems';
import { RowGroup } from '../../../ui/Card';
import { Hint } from '../../../ui/Hint';
import { Column } from '../../../ui/Layout';
import { SectionLabel } from '../../../ui/SectionLabel';
import { spacing } from '../../../ui/theme';
import { useEditorSelector } from './editorContext';
import { EditorScrollView } from './EditorScrollView';
import { NameField } from './NameField';
import { PatternField } from './PatternField';
import { AddItemChips } from './structure/AddItemChips';
import { ItemList } from './structure/ItemList';

export function SnippetView(): ReactNode {
  const { t } = useTranslation('editor');
  const textRef = useRef<TextInput>(null);
  const snippet = useEditorSelector((state) => state.visibleTemplate);
  // The text of a new snippet counts as missing only once the user has been in its field.
  const [isFirstEntry, setIsFirstEntry] = useState(snippet.name === '');
  const problem = isFirstEntry && snippet.outputPattern === '' ? undefined : findSnippetProblem(snippet);
  return (
    <EditorScrollView>
      <NameField onNext={() => textRef.current?.focus()} />
      <PatternField
        ref={textRef}
        onBlur={() => setIsFirstEntry(false)}
        label={t('snippet.text')}
        error={problem && t(`problems.${problem.code}`, { label: '', ...problem })}
      />
      <SectionLabel>{t('snippet.variables')}</SectionLabel>
      <RowGroup>
        {snippet.sections.map(
          ({ items }, index) =>
            items.length > 0 && <ItemList key={index} sectionIndex={index} items={items} />,
        )}
        <Column gap="sm" style={styles.footer}>
          <Hint>{t('snippet.variablesHint')}</Hint>
          <AddItemChips sectionIndex={0} />
        </Column>
      </RowGroup>
    </EditorScrollView>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
