import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { duplicateItem, type ItemPath, moveItem, removeItem } from '../../../../domain/template/itemEdits';
import { Button } from '../../../../ui/Button';
import { ActionGroup, type MenuAction } from '../../../../ui/MenuSheet';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { PositionRow } from './PositionRow';

export function ItemActions({ path }: { path: ItemPath }): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate, setLocation, closeSheet } = useEditorActions();
  const sectionCount = useEditorSelector(({ history }) => history.present.sections.length);
  const itemCount = useEditorSelector(
    ({ history }) => history.present.sections[path.sectionIndex]?.items.length ?? 0,
  );

  function moveToIndex(itemIndex: number): void {
    const toPath = { ...path, itemIndex };
    editTemplate((template) => moveItem(template, path, toPath), { sheet: { kind: 'item', path: toPath } });
  }

  const moveAction: MenuAction = {
    label: t('item.moveToSection'),
    icon: FolderInput,
    onPress: () => setLocation({ sheet: { kind: 'moveItem', path } }),
  };
  const duplicateAction: MenuAction = {
    label: t('duplicate'),
    icon: Copy,
    onPress: () => editTemplate((template) => duplicateItem(template, path)),
  };
  const actions = sectionCount > 1 ? [moveAction, duplicateAction] : [duplicateAction];
  return (
    <>
      <PositionRow index={path.itemIndex} siblingCount={itemCount} onMove={moveToIndex} />
      <ActionGroup actions={actions} onClose={closeSheet} />
      <Button
        label={t('item.delete')}
        variant="destructive"
        icon={Trash}
        isCompact
        onPress={() => editTemplate((template) => removeItem(template, path), { sheet: undefined })}
      />
    </>
  );
}
