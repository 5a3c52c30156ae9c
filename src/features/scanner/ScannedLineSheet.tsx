import type { ReactNode } from 'react';
import { MedicationLineSheet } from '../../components/inserts/MedicationLineSheet';
import { LibraryEntrySheet } from '../../components/library/LibraryEntrySheet';
import { joinNameAndIngredient, type NamedMedication } from '../../domain/medication/medicationLine';
import { applyLibraryName, canAddToLibrary } from '../../domain/medication/scanSession';
import { AddToLibraryButton } from './AddToLibraryButton';
import type { LibraryLookup } from './useLibraryLookup';
import { useScanActions, useScannedLine } from './useScanSession';

export interface LineSheetRequest {
  lineId: string;
  form: 'line' | 'libraryEntry';
}

interface ScannedLineSheetProps extends LineSheetRequest {
  library: LibraryLookup;
  onOpenSheet: (request: LineSheetRequest) => void;
  onClose: () => void;
}

/** Belongs to the screen, because a row can be recycled while its sheet is open. */
export function ScannedLineSheet({
  lineId,
  form,
  library,
  onOpenSheet,
  onClose,
}: ScannedLineSheetProps): ReactNode {
  const scannedLine = useScannedLine(lineId);
  const { changeLine } = useScanActions();
  if (!scannedLine) {
    return null;
  }
  const line = applyLibraryName(scannedLine, library.entries);

  function handleSaved(entry: NamedMedication): void {
    if (entry.pzn === line.pzn) {
      changeLine(lineId, { name: joinNameAndIngredient(entry) });
    }
    library.reload();
  }

  if (form === 'libraryEntry') {
    return (
      <LibraryEntrySheet
        initialValues={{ pzn: line.pzn, name: line.name }}
        onSaved={handleSaved}
        onClose={onClose}
      />
    );
  }
  return (
    <MedicationLineSheet line={line} onChange={(changes) => changeLine(lineId, changes)} onClose={onClose}>
      {canAddToLibrary(line, library.unknownPzns) && (
        <AddToLibraryButton onPress={() => onOpenSheet({ lineId, form: 'libraryEntry' })} />
      )}
    </MedicationLineSheet>
  );
}
