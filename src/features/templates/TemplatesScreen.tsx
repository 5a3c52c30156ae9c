import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/StorageStates';
import { TabScreen } from '../../components/TabScreen';
import { useAddStarterTemplates } from '../../components/templates/useAddStarterTemplates';
import { useTemplateExport } from '../../components/templates/useTemplateExport';
import { useEditedTemplates, useTemplatesQuery } from '../../state/useTemplates';
import { IconButton } from '../../ui/IconButton';
import { type MenuAction, MenuSheet } from '../../ui/MenuSheet';
import { TemplateList } from './list/TemplateList';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const templatesQuery = useTemplatesQuery();
  const templates = useEditedTemplates() ?? [];
  const { addStarterTemplates, overlay: starterOverlay } = useAddStarterTemplates();
  const { exportTemplates, overlay: exportOverlay } = useTemplateExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = t('common:tabs.templates');

  const menuActions: MenuAction[] = [
    {
      label: t('export.all'),
      description: t('export.allDescription'),
      icon: Upload,
      isDisabled: templates.length === 0,
      onPress: () => void exportTemplates(templates),
    },
    {
      label: t('starters.action'),
      description: t('starters.description'),
      icon: Sparkles,
      onPress: addStarterTemplates,
    },
  ];
  return (
    <TabScreen
      title={title}
      actions={
        <IconButton icon={Ellipsis} label={t('common:moreActions')} onPress={() => setIsMenuOpen(true)} />
      }
    >
      <QueryContent query={templatesQuery}>
        {() => <TemplateList templates={templates} onAddStarters={addStarterTemplates} />}
      </QueryContent>
      {isMenuOpen && <MenuSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />}
      {starterOverlay}
      {exportOverlay}
    </TabScreen>
  );
}
