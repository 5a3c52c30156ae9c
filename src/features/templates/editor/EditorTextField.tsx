import type { ReactNode } from 'react';
import { replaceDamagedCharacters } from '../../../domain/template/templateContentErrors';
import { TextField, type TextFieldProps } from '../../../ui/TextField';

/** The field for all text that becomes part of a template. */
export function EditorTextField({ onChangeText, ...fieldProps }: TextFieldProps): ReactNode {
  return <TextField {...fieldProps} onChangeText={(text) => onChangeText(replaceDamagedCharacters(text))} />;
}
