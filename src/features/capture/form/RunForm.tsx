import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';
import { buildFormRows, findHeaderRowIndex, findRowIndex, type FormRow } from '../../../domain/run/formRows';
import { getSectionIdsByInsertId } from '../../../domain/run/inserts';
import { getRunSections } from '../../../domain/run/run';
import type { Item } from '../../../domain/template/template';
import { useRunSelector } from '../../../state/run/useRun';
import { TAB_CHIP_BAR_HEIGHT } from '../../../ui/Chip';
import { layoutStyles } from '../../../ui/Layout';
import { useIsNarrow } from '../../../ui/useIsNarrow';
import { useIsShort } from '../../../ui/useIsShort';
import { SnippetSheet } from '../insert/SnippetSheet';
import { useFocusRequest } from '../useFocusRequest';
import { FormList } from './FormList';
import { SectionChips } from './SectionChips';

const NUMBER_PAIR_MIN_WIDTH = 300;

export function RunForm(): ReactNode {
  const structure = useRunSelector(useShallow(({ values: _values, inserts: _inserts, ...rest }) => rest));
  const sectionIdsByInsertId = useRunSelector(useShallow(getSectionIdsByInsertId));
  const canPairNumbers = !useIsNarrow(NUMBER_PAIR_MIN_WIDTH);
  const isShort = useIsShort();
  // Above a small phone's keyboard, a field with its label and error fits only without the chips.
  const areChipsHidden = useKeyboardState((state) => state.isVisible) && isShort;
  const rows = useMemo(
    () =>
      structure && sectionIdsByInsertId ? buildFormRows(structure, sectionIdsByInsertId, canPairNumbers) : [],
    [structure, sectionIdsByInsertId, canPairNumbers],
  );
  const sections = structure ? getRunSections(structure) : [];
  const listRef = useRef<FlashListRef<FormRow>>(null);
  const jumpTargetKey = useRef<string>(undefined);
  const [activeSectionId, setActiveSectionId] = useState(sections[0]?.id);
  const [snippetTarget, setSnippetTarget] = useState<Item>();

  const jumpToRow = useCallback(
    (index: number) => {
      const row = rows[index];
      const list = listRef.current;
      if (row && list) {
        // The fields above an insert stay in view.
        const viewOffset = row.kind === 'inserts' ? -list.getWindowSize().height / 4 : 0;
        Keyboard.dismiss();
        jumpTargetKey.current = row.key;
        setActiveSectionId(row.section?.id);
        void list.scrollToIndex({ index, viewOffset, animated: false });
      }
    },
    [rows],
  );
  const jumpToSection = useCallback(
    (sectionId: string) => jumpToRow(findHeaderRowIndex(rows, sectionId)),
    [jumpToRow, rows],
  );
  useFocusRequest((id) => jumpToRow(findRowIndex(rows, id)));

  // The last sections cannot scroll to the top, so a jump's target stays active until the user scrolls.
  const updateActiveSection = useCallback((visibleRows: FormRow[]) => {
    const activeRow = visibleRows.find((row) => row.key === jumpTargetKey.current) ?? visibleRows[0];
    if (activeRow) {
      setActiveSectionId(activeRow.section?.id);
    }
  }, []);
  const clearJumpTarget = useCallback(() => {
    jumpTargetKey.current = undefined;
  }, []);

  // The inserts at the end of the report have no chip of their own.
  const activeChipId = activeSectionId ?? sections.at(-1)?.id;

  return (
    <View style={layoutStyles.fill}>
      <View style={areChipsHidden && styles.hidden}>
        <SectionChips sections={sections} activeSectionId={activeChipId} onSelect={jumpToSection} />
      </View>
      <FormList
        ref={listRef}
        rows={rows}
        paddingTop={areChipsHidden ? TAB_CHIP_BAR_HEIGHT : 0}
        onVisibleRowsChange={updateActiveSection}
        onUserScroll={clearJumpTarget}
        onRequestSnippet={setSnippetTarget}
      />
      {snippetTarget && (
        <SnippetSheet targetItem={snippetTarget} onClose={() => setSnippetTarget(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
