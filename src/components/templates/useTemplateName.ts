import { useTranslation } from 'react-i18next';
import type { Template } from '../../domain/template/template';

/** Returns a function that gives a template's name or, while it has none, "Untitled". */
export function useTemplateName(): (template: Pick<Template, 'name'>) => string {
  const { t } = useTranslation();
  return ({ name }) => name.trim() || t('untitled');
}
