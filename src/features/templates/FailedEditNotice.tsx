import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTemplateExport } from '../../components/templates/useTemplateExport';
import { useTemplateName } from '../../components/templates/useTemplateName';
import type { Template } from '../../domain/template/template';
import { useTemplateActions } from '../../state/useTemplates';
import { Button } from '../../ui/Button';
import { layoutStyles, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';

/** Offers the two ways to keep an edited `template` that could not be stored. */
export function FailedEditNotice({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const getName = useTemplateName();
  const { saveEdit } = useTemplateActions();
  const { exportTemplates, overlay } = useTemplateExport();
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t('unsaved.title', { name: getName(template) })}
      message={t('unsaved.message')}
    >
      <Row wraps>
        <Button
          label={t('common:retry')}
          variant="surface"
          isCompact
          style={layoutStyles.grow}
          onPress={() => void saveEdit(template)}
        />
        <Button
          label={t('export.action')}
          variant="surface"
          isCompact
          style={layoutStyles.grow}
          onPress={() => void exportTemplates([template])}
        />
      </Row>
      {overlay}
    </Notice>
  );
}
