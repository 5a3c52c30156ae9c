import { type ReactNode, useState } from 'react';
import { isBlank } from '../../../domain/template/templateProblems';
import type { TextFieldProps } from '../../../ui/TextField';
import { EditorTextField } from './EditorTextField';

interface RequiredTextFieldProps extends Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'error'> {
  blankError: string;
  /** Moves the focus on after the first entry. */
  onNext?: () => void;
}

/** If it starts blank, the field takes the focus, and shows no error until the user leaves it. */
export function RequiredTextField({ blankError, onNext, ...fieldProps }: RequiredTextFieldProps): ReactNode {
  const [isFirstEntry, setIsFirstEntry] = useState(isBlank(fieldProps.value));
  return (
    <EditorTextField
      {...fieldProps}
      error={isBlank(fieldProps.value) && !isFirstEntry ? blankError : fieldProps.error}
      autoFocus={isFirstEntry}
      onBlur={() => setIsFirstEntry(false)}
      enterKeyHint="done"
      {...(isFirstEntry &&
        onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
    />
  );
}
