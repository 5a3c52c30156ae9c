import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureSheet } from '../../../../components/templates/FailureSheet';
import type { Template } from '../../../../domain/template/template';
import { MAX_ITEM_COUNT, MAX_SECTION_COUNT } from '../../../../domain/template/templateLimits';
import { useTemplateActions } from '../../../../state/useTemplates';
import { useWriteFeedback } from '../../useWriteFeedback';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { BlockPickerSheet } from './BlockPickerSheet';
import { FormSheet } from './FormSheet';
import { ItemActions } from './ItemActions';
import { ItemForm } from './ItemForm';
import { LanguageForm } from './LanguageForm';
import { MoveItemSheet } from './MoveItemSheet';
import { SectionActions } from './SectionActions';
import { SectionForm } from './SectionForm';

export function EditorSheets(): ReactNode {
  const { addCopy } = useTemplateActions();
  const { reportWrite, overlay } = useWriteFeedback();
  return (
    <>
      <OpenSheet onSaveBlock={(block) => reportWrite('saveAsBlock', addCopy(block))} />
      {overlay}
    </>
  );
}

function OpenSheet({ onSaveBlock }: { onSaveBlock: (block: Template) => void }): ReactNode {
  const { t } = useTranslation('editor');
  const { closeSheet } = useEditorActions();
  const sheet = useEditorSelector((state) => state.sheet);
  switch (sheet?.kind) {
    case 'item':
      return (
        <FormSheet title={t('item.edit')}>
          <ItemForm path={sheet.path} />
          <ItemActions path={sheet.path} />
        </FormSheet>
      );
    case 'section':
      return (
        <FormSheet title={t('section.edit')}>
          <SectionForm sectionIndex={sheet.sectionIndex} />
          <SectionActions sectionIndex={sheet.sectionIndex} onSaveBlock={onSaveBlock} />
        </FormSheet>
      );
    case 'language':
      return (
        <FormSheet title={t('language.title')}>
          <LanguageForm />
        </FormSheet>
      );
    case 'moveItem':
      return <MoveItemSheet path={sheet.path} />;
    case 'blockPicker':
      return <BlockPickerSheet />;
    case 'sizeLimit':
      return (
        <FailureSheet
          title={t('sizeLimit.title')}
          cause={t('sizeLimit.cause')}
          advice={t('sizeLimit.advice', { itemLimit: MAX_ITEM_COUNT, sectionLimit: MAX_SECTION_COUNT })}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
