import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applyLibraryName, canAddToLibrary, getModeLines } from '../../domain/medication/scanSession';
import { RowGroup } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { LibraryErrorNotice } from './LibraryErrorNotice';
import { ScannedLineRow } from './ScannedLineRow';
import type { LineSheetRequest } from './ScannedLineSheet';
import type { LibraryLookup } from './useLibraryLookup';
import { useScanSelector } from './useScanSession';

interface PackageListProps {
  library: LibraryLookup;
  onOpenSheet: (request: LineSheetRequest) => void;
}

/** The latest package comes first, next to the camera. */
export function PackageList({ library, onOpenSheet }: PackageListProps): ReactNode {
  const { t } = useTranslation('scanner');
  const lines = useScanSelector((session) => getModeLines(session, 'package'));
  return (
    <>
      <LibraryErrorNotice library={library} />
      <SectionLabel>{t('package.count', { count: lines.length })}</SectionLabel>
      <RowGroup>
        {[...lines].reverse().map((line) => (
          <ScannedLineRow
            key={line.id}
            line={line}
            name={applyLibraryName(line, library.entries).name}
            hasLibraryButton={canAddToLibrary(line, library.unknownPzns)}
            onOpenSheet={onOpenSheet}
          />
        ))}
      </RowGroup>
    </>
  );
}
