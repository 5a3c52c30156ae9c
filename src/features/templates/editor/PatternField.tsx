import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { listPlaceholderTargets } from '../../../domain/template/placeholderUses';
import { updateTemplate } from '../../../domain/template/templateEdits';
import type { TextFieldProps } from '../../../ui/TextField';
import { useEditorActions, useEditorSelector } from './editorContext';
import { PlaceholderField } from './PlaceholderField';

/** Edits `outputPattern`, which is also the text of a snippet. */
export function PatternField(
  props: Pick<TextFieldProps, 'label' | 'placeholder' | 'error' | 'onBlur' | 'ref'>,
): ReactNode {
  const { editValue } = useEditorActions();
  const { kind, sections, outputPattern } = useEditorSelector((state) => state.visibleTemplate);
  const targets = useMemo(() => listPlaceholderTargets({ kind, sections }), [kind, sections]);
  return (
    <PlaceholderField
      {...props}
      value={outputPattern}
      onChangeText={(text) =>
        editValue('outputPattern', (template) => updateTemplate(template, { outputPattern: text }))
      }
      targets={targets}
      initialChipCount={10}
      sectionIndex={0}
      textVariant="report"
      inputStyle={styles.input}
    />
  );
}

// A longer pattern scrolls inside the field, so that the chips stay in reach above the keyboard.
const styles = StyleSheet.create({ input: { minHeight: 144, maxHeight: 240 } });
