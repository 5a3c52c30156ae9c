import { useTranslation } from 'react-i18next';
import type { Template } from '../../domain/template/template';
import { countItems } from '../../domain/template/templateLimits';

/** Returns a function that describes a template's size, such as "11 sections · 46 items". */
export function useTemplateSummary(): (template: Template) => string {
  const { t } = useTranslation('templates');
  return (template) => {
    const count = countItems(template);
    if (template.kind === 'snippet') {
      return count === 0 ? t('summary.fixedText') : t('summary.variables', { count });
    }
    const items = t('summary.items', { count });
    const sectionCount = template.sections.length;
    return sectionCount > 1 ? `${t('summary.sections', { count: sectionCount })} · ${items}` : items;
  };
}
