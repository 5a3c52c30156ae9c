import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MedicationLine } from '../../domain/medication/medicationLine';
import { RowGroup } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { LibraryErrorNotice } from './LibraryErrorNotice';
import { ScannedLineRow } from './ScannedLineRow';
import type { LibraryLookup } from './useLibraryLookup';

/** The latest pack comes first, next to the camera. */
export function PackageList({
  lines,
  library,
}: {
  lines: readonly MedicationLine[];
  library: LibraryLookup;
}): ReactNode {
  const { t } = useTranslation('scanner');
  return (
    <>
      <LibraryErrorNotice library={library} />
      <SectionLabel>{t('package.count', { count: lines.length })}</SectionLabel>
      <RowGroup>
        {[...lines].reverse().map((line) => (
          <ScannedLineRow key={line.id} line={line} library={library} />
        ))}
      </RowGroup>
    </>
  );
}
