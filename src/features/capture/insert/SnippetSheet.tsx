import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { renderSnippet } from '../../../domain/report/renderSnippet';
import { findSectionProblems } from '../../../domain/report/runProblems';
import { scopeTemplateIds } from '../../../domain/run/blocks';
import { appendFieldText, clearItemValues } from '../../../domain/run/itemEdits';
import { getTemplateItems, type Item, type Section, type Template } from '../../../domain/template/template';
import { useRunActions, useRunSelector } from '../../../state/run/useRun';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { ItemField } from '../fields/ItemField';
import { StoredTemplateRows } from '../TemplateRows';

interface SnippetSheetProps {
  targetItem: Item;
  onClose: () => void;
}

/** Chooses a snippet, asks for its variables and appends the text to `targetItem`. */
export function SnippetSheet({ targetItem, onClose }: SnippetSheetProps): ReactNode {
  const { t } = useTranslation('capture');
  const { editRun } = useRunActions();
  const [selectedSnippet, setSelectedSnippet] = useState<Template>();

  function insertSnippet(snippet: Template): void {
    editRun((run) => appendFieldText(run, targetItem.id, renderSnippet(snippet, run)));
    editRun((run) => clearItemValues(run, getTemplateItems(snippet)));
    onClose();
  }

  function selectSnippet(snippet: Template): void {
    if (getTemplateItems(snippet).length === 0) {
      insertSnippet(snippet);
    } else {
      // The variables are values of the run, so they survive closing the sheet and are wiped with the run.
      setSelectedSnippet(scopeTemplateIds(snippet, snippet.id));
    }
  }

  if (selectedSnippet) {
    return (
      <VariablesSheet
        snippet={selectedSnippet}
        onInsert={() => insertSnippet(selectedSnippet)}
        onClose={() => setSelectedSnippet(undefined)}
      />
    );
  }
  return (
    <Sheet title={t('snippet.open')} onClose={onClose}>
      <StoredTemplateRows kind="snippet" emptyMessage={t('snippet.none')} onSelect={selectSnippet} />
    </Sheet>
  );
}

/** Returns the variables as one section. A mark on every label would distinguish none, so it is left out. */
function buildVariablesSection(snippet: Template): Section {
  const items = getTemplateItems(snippet);
  const areAllRequired = items.every((item) => item.required);
  return {
    id: snippet.id,
    title: '',
    optional: false,
    items: areAllRequired ? items.map((item) => ({ ...item, required: false })) : items,
  };
}

interface VariablesSheetProps {
  snippet: Template;
  onInsert: () => void;
  onClose: () => void;
}

function VariablesSheet({ snippet, onInsert, onClose }: VariablesSheetProps): ReactNode {
  const { t } = useTranslation('capture');
  const section = useMemo(() => buildVariablesSection(snippet), [snippet]);
  const isIncomplete = useRunSelector((run) => findSectionProblems(run, snippet.sections).length > 0);
  const text = useRunSelector((run) => renderSnippet(snippet, run, isIncomplete ? '[…]' : ''));
  const footer = <Button label={t('snippet.insert')} isDisabled={isIncomplete || !text} onPress={onInsert} />;
  return (
    <Sheet title={snippet.name} onClose={onClose} footer={footer}>
      {section.items.map((item, index) => (
        <ItemField key={item.id} section={section} item={item} autoFocus={index === 0} />
      ))}
      {text ? (
        <Card>
          <Text variant="report">{text}</Text>
        </Card>
      ) : null}
    </Sheet>
  );
}
