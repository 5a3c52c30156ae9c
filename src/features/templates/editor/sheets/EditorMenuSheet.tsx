import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Languages from 'lucide-react-native/icons/languages';
import Share2 from 'lucide-react-native/icons/share-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type MenuAction, MenuSheet } from '../../../../ui/MenuSheet';
import { useEditorActions, useEditorSelector } from '../editorContext';

interface EditorMenuSheetProps {
  title: string;
  canShare: boolean;
  onShare: () => void;
  onExport: () => void;
}

export function EditorMenuSheet({ title, canShare, onShare, onExport }: EditorMenuSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'templates']);
  const { setLocation, closeSheet } = useEditorActions();
  const { kind, language, sections } = useEditorSelector(({ history }) => history.present);
  const reorderAction: MenuAction = {
    label: t('section.reorder'),
    icon: ArrowUpDown,
    onPress: () => setLocation({ view: 'sectionOrder', openSectionIndex: undefined }),
  };
  const languageAction: MenuAction = {
    label: t('language.title'),
    description: t(`language.${language ?? 'app'}`),
    icon: Languages,
    onPress: () => setLocation({ sheet: { kind: 'language' } }),
  };
  const actions: MenuAction[] = [
    ...(kind !== 'snippet' && sections.length > 1 ? [reorderAction] : []),
    // A block or snippet prints in the language of the run that it is added to.
    ...(kind === 'protocol' ? [languageAction] : []),
    { label: t('templates:share'), icon: Share2, isDisabled: !canShare, onPress: onShare },
    { label: t('templates:export.action'), icon: Upload, onPress: onExport },
  ];
  return <MenuSheet title={title} actions={actions} onClose={closeSheet} />;
}
