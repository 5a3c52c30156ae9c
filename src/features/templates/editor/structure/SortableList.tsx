import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useServices } from '../../../../state/appContext';
import { EditorScrollContext } from '../EditorScrollView';
import { usePagination } from '../usePagination';
import type { RowTextProps } from './RowText';
import { SortableRow, type SortableRowActions } from './SortableRow';

/** Long enough that a scroll which starts on a handle stays a scroll. */
const DRAG_ACTIVATION_DELAY_MS = 100;

interface SortableListProps<Element> extends SortableRowActions {
  elements: readonly Element[];
  getRowText: (element: Element) => RowTextProps;
}

/** Rows that are reordered by dragging their handle, or with a screen reader's actions. */
export function SortableList<Element extends { id: string }>({
  elements,
  getRowText,
  onOpen,
  onMove,
}: SortableListProps<Element>): ReactNode {
  const { haptics } = useServices();
  const scrollRef = useContext(EditorScrollContext);
  const { pageElements, startIndex, pageControls } = usePagination(elements);
  if (elements.length === 0) {
    return null;
  }
  return (
    <View>
      {pageControls}
      <Sortable.Grid
        data={pageElements}
        renderItem={({ item: element, index }) => (
          <SortableRow
            {...getRowText(element)}
            index={startIndex + index}
            isLast={startIndex + index === elements.length - 1}
            onOpen={onOpen}
            onMove={onMove}
          />
        )}
        customHandle
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        overDrag="vertical"
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragStart={() => haptics.playEffect('selection')}
        onDragEnd={({ fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) {
            onMove(startIndex + fromIndex, startIndex + toIndex);
          }
        }}
      />
    </View>
  );
}
