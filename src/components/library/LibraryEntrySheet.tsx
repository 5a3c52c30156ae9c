import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';
import {
  cleanEntryValues,
  findEntryProblems,
  type LibraryEntry,
  type LibraryEntryValues,
  MAX_LIBRARY_ENTRY_COUNT,
} from '../../domain/library/libraryEntry';
import type { SaveEntryResult } from '../../services/storage/libraryRepository';
import { useSaveLibraryEntry } from '../../state/library/useLibrary';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/Toast';
import { ConfirmSheet } from '../ConfirmSheet';
import { SaveErrorNotice } from '../StorageStates';
import { DeleteEntryButton } from './DeleteEntryButton';
import { LibraryEntryFields } from './LibraryEntryFields';
import { useDuplicateEntry } from './useDuplicateEntry';

interface LibraryEntrySheetProps {
  /** The entry to edit. Without it, the sheet adds one. */
  storedEntry?: LibraryEntry;
  /** Prefills a new entry. */
  initialValues?: Partial<LibraryEntryValues>;
  onSaved?: (entry: LibraryEntry) => void;
  /** Also called just before `onSaved`. */
  onClose: () => void;
}

export function LibraryEntrySheet(props: LibraryEntrySheetProps): ReactNode {
  const [storedEntry, setStoredEntry] = useState(props.storedEntry);
  return (
    <EntryForm key={storedEntry?.pzn} {...props} storedEntry={storedEntry} onOpenEntry={setStoredEntry} />
  );
}

interface EntryFormProps extends LibraryEntrySheetProps {
  onOpenEntry: (entry: LibraryEntry) => void;
}

function EntryForm({
  storedEntry,
  initialValues = {},
  onSaved,
  onClose,
  onOpenEntry,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const showToast = useToast();
  const saveEntry = useSaveLibraryEntry();
  const [originalValues] = useState(() => cleanEntryValues(storedEntry ?? initialValues));
  const [typedValues, setTypedValues] = useState(originalValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const values = cleanEntryValues(typedValues);
  const problems = findEntryProblems(values);
  const refusedDuplicate =
    saveEntry.data?.status === 'duplicate' && saveEntry.data.existingEntry.pzn === values.pzn
      ? saveEntry.data.existingEntry
      : undefined;
  const duplicateEntry = useDuplicateEntry(values.pzn, storedEntry?.pzn) ?? refusedDuplicate;

  function handleSaveResult(result: SaveEntryResult): void {
    if (result.status === 'saved') {
      showToast(t('form.saved'));
      onClose();
      onSaved?.(result.entry);
    }
  }

  function submitForm(): void {
    // The keyboard could cover a field's error.
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (problems.length === 0) {
      saveEntry.mutate({ values, storedEntry }, { onSuccess: handleSaveResult });
    }
  }

  const footer = (
    <>
      {saveEntry.isError && <SaveErrorNotice />}
      {saveEntry.data?.status === 'libraryFull' && <LibraryFullNotice />}
      <Button label={t('common:save')} isLoading={saveEntry.isPending} onPress={submitForm} />
    </>
  );
  return (
    <>
      <Sheet
        title={t(storedEntry ? 'form.editTitle' : 'form.addTitle')}
        onClose={shallow(values, originalValues) ? onClose : () => setIsConfirmingDiscard(true)}
        footer={footer}
      >
        <LibraryEntryFields
          values={typedValues}
          // Unfinished input is an error only after Save.
          problems={problems.filter(
            ({ code }) => hasSubmitted || code === 'pznCheckDigit' || code === 'tooLong',
          )}
          autoFocusField={findEntryProblems(originalValues)[0]?.field}
          pznNotice={duplicateEntry && <DuplicateNotice entry={duplicateEntry} onOpenEntry={onOpenEntry} />}
          onChange={(field, text) => setTypedValues((current) => ({ ...current, [field]: text }))}
        />
        <Hint icon={Lock}>{t('form.storageHint')}</Hint>
        {storedEntry && <DeleteEntryButton entry={storedEntry} onDeleted={onClose} />}
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

interface DuplicateNoticeProps {
  entry: LibraryEntry;
  onOpenEntry: (entry: LibraryEntry) => void;
}

function DuplicateNotice({ entry, onOpenEntry }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation('library');
  return (
    <Notice tone="caution" icon={Info} title={t('form.duplicateTitle')} message={entry.name}>
      <Button label={t('form.openExisting')} variant="surface" isCompact onPress={() => onOpenEntry(entry)} />
    </Notice>
  );
}

function LibraryFullNotice(): ReactNode {
  const { t } = useTranslation('library');
  const message = t('form.fullMessage', { maxCount: MAX_LIBRARY_ENTRY_COUNT });
  return <Notice tone="danger" icon={CircleAlert} title={t('form.fullTitle')} message={message} />;
}
