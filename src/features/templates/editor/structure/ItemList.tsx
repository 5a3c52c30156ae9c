import { memo, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { moveItem } from '../../../../domain/template/itemEdits';
import type { Item } from '../../../../domain/template/template';
import { findItemProblems } from '../../../../domain/template/templateProblems';
import { describeItem, describeItemProblem } from '../descriptions';
import { useEditorActions, useEditorSelector } from '../editorContext';
import type { RowTextProps } from './RowText';
import { SortableList } from './SortableList';

interface ItemListProps {
  sectionIndex: number;
  items: readonly Item[];
}

export const ItemList = memo(function ItemList({ sectionIndex, items }: ItemListProps): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate, setLocation } = useEditorActions();
  const fieldIds = useEditorSelector(({ itemAnalysis }) => itemAnalysis.fieldIds);

  function getRowText(item: Item): RowTextProps {
    const [problem] = findItemProblems(item, fieldIds);
    return {
      title: item.label.trim() || t(`itemTypes.${item.type}`),
      subtitle: describeItem(item, t),
      error: problem && describeItemProblem(problem, t),
    };
  }
  const openItem = useCallback(
    (itemIndex: number) => setLocation({ sheet: { kind: 'item', path: { sectionIndex, itemIndex } } }),
    [setLocation, sectionIndex],
  );
  const reorderItem = useCallback(
    (fromIndex: number, toIndex: number) =>
      editTemplate((template) =>
        moveItem(template, { sectionIndex, itemIndex: fromIndex }, { sectionIndex, itemIndex: toIndex }),
      ),
    [editTemplate, sectionIndex],
  );

  return <SortableList elements={items} getRowText={getRowText} onOpen={openItem} onMove={reorderItem} />;
});
