import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addVariable } from '../../../domain/template/itemEdits';
import {
  insertPlaceholder,
  type PlaceholderTarget,
  type TextSelection,
} from '../../../domain/template/placeholderUses';
import { findUnknownPlaceholderIds } from '../../../domain/template/templateProblems';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Layout';
import type { TextFieldProps } from '../../../ui/TextField';
import { describeItemProblem } from './descriptions';
import { useEditorActions } from './editorContext';
import { EditorTextField } from './EditorTextField';
import { PlaceholderChips } from './PlaceholderChips';

interface PlaceholderFieldProps extends TextFieldProps {
  targets: readonly PlaceholderTarget[];
  initialChipCount: number;
  /** The section that receives a variable created for an unknown placeholder. */
  sectionIndex: number;
}

/** A text field whose placeholders are checked as they are typed, and inserted at the cursor from chips. */
export function PlaceholderField({
  targets,
  initialChipCount,
  sectionIndex,
  error,
  ...fieldProps
}: PlaceholderFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate } = useEditorActions();
  const selection = useRef<TextSelection>(undefined);
  // Set for one insertion only. A permanently controlled selection makes the cursor jump on Android.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const knownIds = useMemo(() => new Set(targets.map(({ id }) => id)), [targets]);
  const [unknownId] = findUnknownPlaceholderIds(fieldProps.value, knownIds);

  function insertTarget(target: PlaceholderTarget): void {
    const { text, cursorIndex } = insertPlaceholder(fieldProps.value, selection.current, target);
    selection.current = { start: cursorIndex, end: cursorIndex };
    setForcedSelection(selection.current);
    fieldProps.onChangeText(text);
  }

  return (
    <Column gap="sm">
      <EditorTextField
        {...fieldProps}
        multiline
        error={
          unknownId === undefined
            ? error
            : describeItemProblem({ code: 'unknownPlaceholder', placeholderId: unknownId }, t)
        }
        selection={forcedSelection}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      {unknownId ? (
        <Button
          label={t('placeholders.createVariable', { name: unknownId })}
          variant="secondary"
          icon={Plus}
          isCompact
          onPress={() => editTemplate((template) => addVariable(template, sectionIndex, unknownId))}
        />
      ) : null}
      <PlaceholderChips targets={targets} initialChipCount={initialChipCount} onInsert={insertTarget} />
    </Column>
  );
}
