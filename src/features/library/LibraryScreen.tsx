import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LibraryEntrySheet } from '../../components/library/LibraryEntrySheet';
import { TabScreen } from '../../components/TabScreen';
import type { LibraryEntry, LibraryEntryValues } from '../../domain/library/libraryEntry';
import { useRunId } from '../../state/run/useRun';
import { Button, type ButtonProps } from '../../ui/Button';
import { layoutStyles, Row } from '../../ui/Layout';
import { LibraryBrowser } from './LibraryBrowser';
import { LibraryEntryRow } from './LibraryEntryRow';
import { LibraryMenu } from './LibraryMenu';
import { EmptyLibraryState } from './LibraryStates';
import { useLibraryImport } from './useLibraryImport';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const runId = useRunId();
  const { startImport, overlay: importOverlay } = useLibraryImport();
  const [newEntryValues, setNewEntryValues] = useState<Partial<LibraryEntryValues>>();
  const [editedEntry, setEditedEntry] = useState<LibraryEntry>();
  const addEntry = (): void => setNewEntryValues({});

  const actions = (
    <Row wraps>
      <Button label={t('add')} icon={Plus} isCompact style={layoutStyles.grow} onPress={addEntry} />
      <ScanPackageButton isCompact style={layoutStyles.grow} />
    </Row>
  );
  const emptyState = (
    <EmptyLibraryState onAdd={addEntry}>
      <ScanPackageButton />
      <Button label={t('empty.importFile')} icon={Download} variant="plain" onPress={startImport} />
    </EmptyLibraryState>
  );
  return (
    <TabScreen title={t('common:tabs.library')} actions={<LibraryMenu onImport={startImport} />}>
      {/* The key wipes the search text with the run, since it can name the patient's medication. */}
      <LibraryBrowser
        key={runId}
        renderEntry={(entry) => <LibraryEntryRow entry={entry} onEdit={setEditedEntry} />}
        actions={actions}
        emptyState={emptyState}
        onAdd={setNewEntryValues}
      />
      {newEntryValues && (
        <LibraryEntrySheet initialValues={newEntryValues} onClose={() => setNewEntryValues(undefined)} />
      )}
      {editedEntry && (
        <LibraryEntrySheet storedEntry={editedEntry} onClose={() => setEditedEntry(undefined)} />
      )}
      {importOverlay}
    </TabScreen>
  );
}

function ScanPackageButton(props: Pick<ButtonProps, 'isCompact' | 'style'>): ReactNode {
  const { t } = useTranslation('library');
  return (
    <Button
      {...props}
      label={t('scanPackage')}
      icon={ScanBarcode}
      variant="secondary"
      onPress={() => router.navigate({ pathname: '/scanner', params: { mode: 'package' } })}
    />
  );
}
