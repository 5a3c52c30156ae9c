import Blocks from 'lucide-react-native/icons/blocks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTemplateName } from '../../../../components/templates/useTemplateName';
import { useTemplateSummary } from '../../../../components/templates/useTemplateSummary';
import { insertBlock } from '../../../../domain/template/sectionEdits';
import { useTemplatesQuery } from '../../../../state/useTemplates';
import { EmptyState } from '../../../../ui/EmptyState';
import { ActionGroup } from '../../../../ui/MenuSheet';
import { Sheet } from '../../../../ui/Sheet';
import { useEditorActions, useEditorSelector } from '../editorContext';

export function BlockPickerSheet(): ReactNode {
  const { t } = useTranslation('editor');
  const getName = useTemplateName();
  const getSummary = useTemplateSummary();
  const { editTemplate, closeSheet } = useEditorActions();
  const { id, sections } = useEditorSelector(({ history }) => history.present);
  const actions = (useTemplatesQuery().data ?? [])
    .filter((stored) => stored.kind === 'block' && stored.id !== id)
    .map((block) => ({
      label: getName(block),
      description: getSummary(block),
      icon: Blocks,
      onPress: () =>
        editTemplate((template) => insertBlock(template, block), { openSectionIndex: sections.length }),
    }));
  return (
    <Sheet title={t('block.insert')} onClose={closeSheet}>
      <ActionGroup actions={actions} onClose={closeSheet} />
      {actions.length === 0 && (
        <EmptyState icon={Blocks} title={t('block.empty.title')} message={t('block.empty.message')} />
      )}
    </Sheet>
  );
}
