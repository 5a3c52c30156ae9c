import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RunGate } from '../../components/draft/RunGate';
import { LibraryEntrySheet } from '../../components/library/LibraryEntrySheet';
import { StackHeader } from '../../components/StackHeader';
import {
  formatEntryDetails,
  type LibraryEntry,
  type LibraryEntryValues,
} from '../../domain/library/libraryEntry';
import { useAppContext } from '../../state/appContext';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { LibraryBrowser } from './LibraryBrowser';
import { EmptyLibraryState } from './LibraryStates';
import { useInsertEntries, useIsInReport } from './useReportInserts';

export function PickMedicationScreen(): ReactNode {
  return (
    <RunGate>
      <MedicationPicker />
    </RunGate>
  );
}

function MedicationPicker(): ReactNode {
  const { t } = useTranslation('library');
  const { sectionId } = useLocalSearchParams<{ sectionId?: string }>();
  const insertEntries = useInsertEntries(sectionId);
  const {
    data: selectedEntries,
    editData: editSelection,
    clearData: clearSelection,
  } = useStore(useAppContext().librarySelectionStore);
  const [newEntryValues, setNewEntryValues] = useState<Partial<LibraryEntryValues>>();

  function changeSelection(entry: LibraryEntry, isSelected: boolean): void {
    editSelection((entries) => {
      const otherEntries = entries.filter(({ pzn }) => pzn !== entry.pzn);
      return isSelected ? [...otherEntries, entry] : otherEntries;
    });
  }

  function insertSelection(): void {
    const [focusId] = insertEntries(selectedEntries);
    clearSelection();
    router.dismissTo({ pathname: '/run', params: { focusId } });
  }

  return (
    <Screen
      header={<StackHeader title={t('picker.title')} exitAction="close" />}
      footer={
        selectedEntries.length > 0 && <SelectionFooter entries={selectedEntries} onInsert={insertSelection} />
      }
    >
      <LibraryBrowser
        renderEntry={(entry) => (
          <SelectableEntryRow
            entry={entry}
            isSelected={selectedEntries.some(({ pzn }) => pzn === entry.pzn)}
            onChange={(isSelected) => changeSelection(entry, isSelected)}
          />
        )}
        emptyState={<EmptyLibraryState onAdd={() => setNewEntryValues({})} />}
        onAdd={setNewEntryValues}
      />
      {newEntryValues && (
        <LibraryEntrySheet
          initialValues={newEntryValues}
          onSaved={(entry) => changeSelection(entry, true)}
          onClose={() => setNewEntryValues(undefined)}
        />
      )}
    </Screen>
  );
}

interface SelectableEntryRowProps {
  entry: LibraryEntry;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function SelectableEntryRow({ entry, isSelected, onChange }: SelectableEntryRowProps): ReactNode {
  const { t } = useTranslation('library');
  const isInReport = useIsInReport(entry);
  return (
    <CheckboxRow
      title={entry.name}
      subtitle={formatEntryDetails(entry)}
      isChecked={isSelected}
      onChange={onChange}
    >
      {isInReport && (
        <View style={styles.badge}>
          <Badge label={t('picker.inReport')} tone="success" icon={CircleCheck} />
        </View>
      )}
    </CheckboxRow>
  );
}

/** Names the selection, because a later search hides the rows that were checked. */
function SelectionFooter({
  entries,
  onInsert,
}: {
  entries: LibraryEntry[];
  onInsert: () => void;
}): ReactNode {
  const { t } = useTranslation('library');
  return (
    <>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {entries.map((entry) => entry.name).join(' · ')}
      </Text>
      <Button label={t('picker.insert', { count: entries.length })} icon={Plus} onPress={onInsert} />
    </>
  );
}

const styles = StyleSheet.create({ badge: { paddingTop: spacing.xs } });
