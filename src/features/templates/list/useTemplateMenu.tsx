import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useTemplateExport } from '../../../components/templates/useTemplateExport';
import { useTemplateName } from '../../../components/templates/useTemplateName';
import type { Template } from '../../../domain/template/template';
import { useTemplateActions } from '../../../state/useTemplates';
import { type MenuAction, MenuSheet } from '../../../ui/MenuSheet';
import { openEditor, openShareScreen } from '../templateNavigation';
import { useWriteFeedback } from '../useWriteFeedback';

interface TemplateMenu {
  openMenu: (template: Template) => void;
  overlay: ReactNode;
}

export function useTemplateMenu(): TemplateMenu {
  const { t } = useTranslation(['templates', 'common']);
  const getName = useTemplateName();
  const { addCopy, removeTemplate } = useTemplateActions();
  const { exportTemplates, overlay: exportOverlay } = useTemplateExport();
  const { reportWrite, overlay: writeOverlay } = useWriteFeedback();
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'confirmDelete'; template: Template }>();
  const openMenu = useCallback((template: Template) => setSheet({ kind: 'menu', template }), []);
  const closeSheet = (): void => setSheet(undefined);

  const getActions = (template: Template): MenuAction[] => [
    { label: t('common:edit'), icon: Pencil, onPress: () => openEditor(template) },
    { label: t('duplicate.action'), icon: Copy, onPress: () => reportWrite('duplicate', addCopy(template)) },
    { label: t('share'), icon: Share2, onPress: () => openShareScreen(template) },
    { label: t('export.action'), icon: Upload, onPress: () => void exportTemplates([template]) },
    {
      label: t('common:delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setSheet({ kind: 'confirmDelete', template }),
    },
  ];

  const overlay = (
    <>
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={getName(sheet.template)}
          actions={getActions(sheet.template)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'confirmDelete' && (
        <ConfirmSheet
          title={t('delete.title', { name: getName(sheet.template) })}
          message={t('delete.message')}
          confirmLabel={t('delete.confirm')}
          isDestructive
          onConfirm={() => reportWrite('delete', removeTemplate(sheet.template.id))}
          onClose={closeSheet}
        />
      )}
      {exportOverlay}
      {writeOverlay}
    </>
  );
  return { openMenu, overlay };
}
