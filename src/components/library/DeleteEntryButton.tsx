import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { useDeleteLibraryEntry } from '../../state/library/useLibrary';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/Toast';
import { ConfirmSheet } from '../ConfirmSheet';
import { SaveErrorNotice } from '../StorageStates';

interface DeleteEntryButtonProps {
  entry: LibraryEntry;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entry, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const showToast = useToast();
  const deleteEntry = useDeleteLibraryEntry();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted(): void {
    showToast(t('form.deleted'));
    onDeleted();
  }

  return (
    <>
      {deleteEntry.isError && <SaveErrorNotice />}
      <Button
        label={t('form.delete')}
        icon={Trash}
        variant="destructive"
        isCompact
        isLoading={deleteEntry.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('form.deleteTitle', { name: entry.name })}
          message={t('form.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => deleteEntry.mutate(entry.pzn, { onSuccess: handleDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
