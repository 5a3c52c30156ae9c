import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEMPLATE_KIND_ICONS } from '../../../components/icons';
import { useTemplateName } from '../../../components/templates/useTemplateName';
import { useTemplateSummary } from '../../../components/templates/useTemplateSummary';
import type { Template } from '../../../domain/template/template';
import { findTemplateProblems } from '../../../domain/template/templateProblems';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { spacing } from '../../../ui/theme';
import { openEditor } from '../templateNavigation';

interface TemplateRowProps {
  template: Template;
  onOpenMenu: (template: Template) => void;
}

export const TemplateRow = memo(function TemplateRow({ template, onOpenMenu }: TemplateRowProps): ReactNode {
  const { t } = useTranslation('templates');
  const getName = useTemplateName();
  const getSummary = useTemplateSummary();
  const name = getName(template);
  return (
    <ListRow
      title={name}
      subtitle={getSummary(template)}
      icon={TEMPLATE_KIND_ICONS[template.kind]}
      onPress={() => openEditor(template)}
      accessory={
        <IconButton
          icon={Ellipsis}
          label={t('actionsFor', { name })}
          color="textSecondary"
          onPress={() => onOpenMenu(template)}
        />
      }
    >
      {findTemplateProblems(template).length > 0 && (
        <View style={styles.badge}>
          <Badge label={t('unfinished')} tone="caution" icon={TriangleAlert} />
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ badge: { paddingTop: spacing.xs } });
