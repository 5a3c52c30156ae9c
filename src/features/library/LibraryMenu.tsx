import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SaveErrorNotice } from '../../components/StorageStates';
import { useClearLibrary, useLibrarySummaryQuery } from '../../state/library/useLibrary';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { type MenuAction, MenuSheet } from '../../ui/MenuSheet';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/Toast';
import { useLibraryBackup } from './useLibraryBackup';

export function LibraryMenu({ onImport }: { onImport: () => void }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const showToast = useToast();
  const entryCount = useLibrarySummaryQuery().data?.entryCount ?? 0;
  const { startBackup, overlay: backupOverlay } = useLibraryBackup();
  const clearLibrary = useClearLibrary();
  const [openSheet, setOpenSheet] = useState<'menu' | 'clear'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const deleteAllEntries = (): void =>
    clearLibrary.mutate(undefined, { onSuccess: () => showToast(t('clear.done')) });

  const actions: MenuAction[] = [
    {
      label: t('menu.backup'),
      description: t('menu.backupDescription'),
      icon: Archive,
      isDisabled: entryCount === 0,
      onPress: startBackup,
    },
    {
      label: t('menu.restore'),
      description: t('menu.restoreDescription'),
      icon: ArchiveRestore,
      onPress: onImport,
    },
    {
      label: t('menu.importCsv'),
      description: t('menu.importCsvDescription'),
      icon: FileSpreadsheet,
      onPress: onImport,
    },
    {
      label: t('menu.clear'),
      icon: Trash,
      isDestructive: true,
      isDisabled: entryCount === 0,
      onPress: () => setOpenSheet('clear'),
    },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common:moreActions')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={t('common:tabs.library')} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'clear' && (
        <ConfirmSheet
          title={t('clear.title', { count: entryCount })}
          message={t('clear.message')}
          confirmLabel={t('menu.clear')}
          isDestructive
          onConfirm={deleteAllEntries}
          onClose={closeSheet}
        />
      )}
      {clearLibrary.isError && (
        <Sheet
          title={t('clear.failedTitle')}
          onClose={clearLibrary.reset}
          footer={<Button label={t('common:retry')} onPress={deleteAllEntries} />}
        >
          <SaveErrorNotice />
        </Sheet>
      )}
      {backupOverlay}
    </>
  );
}
