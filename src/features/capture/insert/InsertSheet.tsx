import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addBlock, scopeId } from '../../../domain/run/blocks';
import { CALCULATOR_IDS, type Template } from '../../../domain/template/template';
import { useServices } from '../../../state/appContext';
import { useRunActions } from '../../../state/run/useRun';
import { SectionLabel } from '../../../ui/SectionLabel';
import { Sheet } from '../../../ui/Sheet';
import { StoredTemplateRows } from '../TemplateRows';
import { requestFocus } from '../useFocusRequest';
import { InsertButtons } from './InsertButtons';

export function InsertSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('capture');
  const { crypto } = useServices();
  const { editRun } = useRunActions();

  function insertBlock(block: Template): void {
    const copyId = crypto.createUuid();
    const [firstSection] = block.sections;
    editRun((run) => addBlock(run, block, copyId));
    requestFocus(firstSection && scopeId(firstSection.id, copyId));
    onClose();
  }

  return (
    <Sheet title={t('insert.title')} onClose={onClose}>
      <SectionLabel>{t('insert.calculators')}</SectionLabel>
      <InsertButtons sources={CALCULATOR_IDS} onNavigate={onClose} />
      <SectionLabel>{t('insert.medication')}</SectionLabel>
      <InsertButtons sources={['medication']} onNavigate={onClose} />
      <SectionLabel>{t('insert.blocks')}</SectionLabel>
      <StoredTemplateRows kind="block" emptyMessage={t('insert.noBlocks')} onSelect={insertBlock} />
    </Sheet>
  );
}
