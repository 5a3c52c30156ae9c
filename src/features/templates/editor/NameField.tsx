import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateTemplate } from '../../../domain/template/templateEdits';
import { useEditorActions, useEditorSelector } from './editorContext';
import { RequiredTextField } from './RequiredTextField';

export function NameField({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const name = useEditorSelector(({ visibleTemplate }) => visibleTemplate.name);
  return (
    <RequiredTextField
      label={t('name')}
      value={name}
      onChangeText={(text) => editValue('name', (template) => updateTemplate(template, { name: text }))}
      blankError={t('problems.emptyName')}
      onNext={onNext}
    />
  );
}
