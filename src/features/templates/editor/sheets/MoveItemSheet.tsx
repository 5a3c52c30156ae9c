import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ItemPath, moveItem } from '../../../../domain/template/itemEdits';
import { MenuSheet } from '../../../../ui/MenuSheet';
import { describeSection, getSectionTitle } from '../descriptions';
import { useEditorActions, useEditorSelector } from '../editorContext';

export function MoveItemSheet({ path }: { path: ItemPath }): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate, closeSheet } = useEditorActions();
  const sections = useEditorSelector(({ history }) => history.present.sections);
  const actions = sections.map((section, sectionIndex) => ({
    label: getSectionTitle(section, t),
    description: describeSection(section, t),
    icon: Rows3,
    onPress: () =>
      editTemplate(
        (template) => moveItem(template, path, { sectionIndex, itemIndex: section.items.length }),
        {
          openSectionIndex: sectionIndex,
        },
      ),
  }));
  return (
    <MenuSheet
      title={t('item.moveToSection')}
      actions={actions.toSpliced(path.sectionIndex, 1)}
      onClose={closeSheet}
    />
  );
}
