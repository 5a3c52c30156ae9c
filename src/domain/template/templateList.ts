import { matchesSearch } from '../searchText';
import { type Template, TEMPLATE_KINDS, type TemplateKind } from './template';

export type TemplateListRow =
  | { type: 'heading'; kind: TemplateKind }
  | { type: 'template'; template: Template; isFirst: boolean; isLast: boolean };

/** Returns the templates whose name matches `query`, under a heading for each kind. */
export function buildTemplateListRows(templates: readonly Template[], query: string): TemplateListRow[] {
  const matches = templates.filter((template) => matchesSearch(template.name, query));
  return TEMPLATE_KINDS.flatMap((kind): TemplateListRow[] => {
    const rows = matches
      .filter((template) => template.kind === kind)
      .map((template, index, group): TemplateListRow => ({
        type: 'template',
        template,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      }));
    return rows.length > 0 ? [{ type: 'heading', kind }, ...rows] : [];
  });
}
