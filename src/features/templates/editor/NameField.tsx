import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateTemplate } from '../../../domain/template/templateEdits';
import { useEditorActions, useEditorSelector } from './editorContext';
import { EditorTextField } from './EditorTextField';

export function NameField({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const name = useEditorSelector(({ visibleTemplate }) => visibleTemplate.name);
  const isBlank = name.trim() === '';
  // A field that starts blank takes the focus, and is not an error until the user moves on.
  const [isFirstEntry, setIsFirstEntry] = useState(isBlank);
  return (
    <EditorTextField
      label={t('name')}
      value={name}
      onChangeText={(text) => editValue('name', (template) => updateTemplate(template, { name: text }))}
      error={isBlank && !isFirstEntry ? t('problems.emptyName') : undefined}
      autoFocus={isFirstEntry}
      onBlur={() => setIsFirstEntry(false)}
      enterKeyHint={isFirstEntry ? 'next' : 'done'}
      onSubmitEditing={isFirstEntry ? onNext : undefined}
    />
  );
}
