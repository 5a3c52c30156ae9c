import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../../domain/language';
import { updateTemplate } from '../../../../domain/template/templateEdits';
import { OptionChip } from '../../../../ui/Chip';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { ChipGroup } from './ChipGroup';

export function LanguageForm(): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const selectedLanguage = useEditorSelector(({ history }) => history.present.language);
  return (
    <ChipGroup label={t('language.hint')} role="radiogroup">
      {[undefined, ...LANGUAGES].map((language) => (
        <OptionChip
          key={language ?? 'app'}
          role="radio"
          label={t(`language.${language ?? 'app'}`)}
          isSelected={language === selectedLanguage}
          onPress={() => editValue('language', (template) => updateTemplate(template, { language }))}
        />
      ))}
    </ChipGroup>
  );
}
