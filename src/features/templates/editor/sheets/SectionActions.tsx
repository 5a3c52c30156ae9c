import Blocks from 'lucide-react-native/icons/blocks';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import {
  createBlockFromSection,
  duplicateSection,
  moveSection,
  removeSection,
} from '../../../../domain/template/sectionEdits';
import type { Template } from '../../../../domain/template/template';
import { Button } from '../../../../ui/Button';
import { ActionGroup, type MenuAction } from '../../../../ui/MenuSheet';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { PositionRow } from './PositionRow';

interface SectionActionsProps {
  sectionIndex: number;
  onSaveBlock: (block: Template) => void;
}

export function SectionActions({ sectionIndex, onSaveBlock }: SectionActionsProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { editTemplate, closeSheet } = useEditorActions();
  const template = useEditorSelector(({ history }) => history.present);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const section = template.sections[sectionIndex];
  if (!section) {
    return null;
  }

  const moveToIndex = (toIndex: number): void =>
    editTemplate((current) => moveSection(current, sectionIndex, toIndex), {
      sheet: { kind: 'section', sectionIndex: toIndex },
      openSectionIndex: toIndex,
    });
  const deleteSection = (): void =>
    editTemplate((current) => removeSection(current, sectionIndex), {
      sheet: undefined,
      openSectionIndex: undefined,
    });
  const actions: MenuAction[] = [
    {
      label: t('duplicate'),
      icon: Copy,
      onPress: () =>
        editTemplate((current) => duplicateSection(current, sectionIndex), {
          openSectionIndex: sectionIndex + 1,
        }),
    },
    {
      label: t('section.saveAsBlock'),
      icon: Blocks,
      onPress: () => onSaveBlock(createBlockFromSection(template, section)),
    },
  ];
  return (
    <>
      <PositionRow index={sectionIndex} siblingCount={template.sections.length} onMove={moveToIndex} />
      <ActionGroup actions={actions} onClose={closeSheet} />
      <Button
        label={t('section.delete')}
        variant="destructive"
        icon={Trash}
        isCompact
        onPress={section.items.length > 0 ? () => setIsConfirmingDelete(true) : deleteSection}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('section.confirmDelete.title')}
          message={t('section.confirmDelete.message', { count: section.items.length })}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={deleteSection}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
