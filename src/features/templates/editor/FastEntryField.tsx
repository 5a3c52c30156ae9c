import type { ReactNode } from 'react';
import { type FastEntryTarget, hasLineBreak } from '../../../domain/template/fastEntry';
import { Hint } from '../../../ui/Hint';
import { Column } from '../../../ui/Layout';
import type { TextFieldProps } from '../../../ui/TextField';
import { useEditorActions, useEditorSelector } from './editorContext';
import { EditorTextField } from './EditorTextField';

interface FastEntryFieldProps extends Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'placeholder' | 'ref'
> {
  target: FastEntryTarget;
  hint: string;
}

/** Adds its line on Enter and keeps the focus for the next one. */
export function FastEntryField({ target, hint, ...fieldProps }: FastEntryFieldProps): ReactNode {
  const { setFastEntry, commitFastEntry } = useEditorActions();
  const value = useEditorSelector(({ fastEntry }) =>
    fastEntry?.target.kind === target.kind ? fastEntry.text : '',
  );

  function changeText(text: string): void {
    setFastEntry({ target, text });
    if (hasLineBreak(text)) {
      commitFastEntry();
    }
  }

  return (
    <Column gap="xs">
      <EditorTextField
        {...fieldProps}
        value={value}
        onChangeText={changeText}
        // A single-line field would join pasted lines.
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        onSubmitEditing={commitFastEntry}
      />
      <Hint>{hint}</Hint>
    </Column>
  );
}
