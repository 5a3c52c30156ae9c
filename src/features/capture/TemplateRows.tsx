import type { ReactNode } from 'react';
import { TEMPLATE_KIND_ICONS } from '../../components/icons';
import { QueryContent } from '../../components/StorageStates';
import { useTemplateName } from '../../components/templates/useTemplateName';
import { useTemplateSummary } from '../../components/templates/useTemplateSummary';
import type { Template, TemplateKind } from '../../domain/template/template';
import { useTemplatesQuery } from '../../state/useTemplates';
import { RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { ListRow } from '../../ui/ListRow';
import { useIsNarrow } from '../../ui/useIsNarrow';

/** Below this width a name such as "Transportverweigerung" would be broken beside the icon. */
const ICON_MIN_WIDTH = 350;

interface TemplateRowsProps {
  templates: readonly Template[];
  onSelect: (template: Template) => void;
}

export function TemplateRows({ templates, onSelect }: TemplateRowsProps): ReactNode {
  const getName = useTemplateName();
  const getSummary = useTemplateSummary();
  const isNarrow = useIsNarrow(ICON_MIN_WIDTH);
  return (
    <RowGroup>
      {templates.map((template) => (
        <ListRow
          key={template.id}
          icon={isNarrow ? undefined : TEMPLATE_KIND_ICONS[template.kind]}
          title={getName(template)}
          subtitle={getSummary(template)}
          onPress={() => onSelect(template)}
        />
      ))}
    </RowGroup>
  );
}

interface StoredTemplateRowsProps extends Pick<TemplateRowsProps, 'onSelect'> {
  kind: TemplateKind;
  emptyMessage: string;
}

export function StoredTemplateRows({ kind, emptyMessage, onSelect }: StoredTemplateRowsProps): ReactNode {
  return (
    <QueryContent query={useTemplatesQuery()}>
      {(templates) => {
        const templatesOfKind = templates.filter((template) => template.kind === kind);
        return templatesOfKind.length > 0 ? (
          <TemplateRows templates={templatesOfKind} onSelect={onSelect} />
        ) : (
          <Hint icon={TEMPLATE_KIND_ICONS[kind]}>{emptyMessage}</Hint>
        );
      }}
    </QueryContent>
  );
}
