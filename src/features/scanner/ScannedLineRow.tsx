import BookPlus from 'lucide-react-native/icons/book-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MedicationIntakeToggles } from '../../components/inserts/MedicationIntakeToggles';
import { MedicationLineDetails } from '../../components/inserts/MedicationLineDetails';
import { MedicationLineSheet } from '../../components/inserts/MedicationLineSheet';
import { LibraryEntrySheet } from '../../components/library/LibraryEntrySheet';
import { useReportLabels } from '../../components/useReportLabels';
import {
  formatLineName,
  hasName,
  hasUnreadableCharacter,
  type MedicationLine,
  type MedicationLineChanges,
} from '../../domain/medication/medicationLine';
import { isValidPzn } from '../../domain/medication/pzn';
import { applyLibraryName, setLineChecked, updateLine } from '../../domain/medication/scanSession';
import { useHasRun } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/theme';
import { useIsNarrow } from '../../ui/useIsNarrow';
import type { LibraryLookup } from './useLibraryLookup';
import { useIsLineChecked, useScanActions } from './useScanSession';

const NAME_BUTTON_MIN_WIDTH = 300;

interface EditButtonProps {
  name: string;
  isUnnamed: boolean;
  onPress: () => void;
}

function EditButton({ name, isUnnamed, onPress }: EditButtonProps): ReactNode {
  const { t } = useTranslation('scanner');
  const isNarrow = useIsNarrow(NAME_BUTTON_MIN_WIDTH);
  const label = t(isUnnamed ? 'line.addNameTo' : 'line.edit', { name });
  if (!isUnnamed || isNarrow) {
    return <IconButton icon={Pencil} color="textSecondary" label={label} onPress={onPress} />;
  }
  return (
    <Button
      label={t('line.addName')}
      accessibilityLabel={label}
      icon={Plus}
      variant="plain"
      isCompact
      onPress={onPress}
      style={styles.nameButton}
    />
  );
}

/** Has a checkbox only during a run, since nothing can be inserted without one. */
function LineSummary({ line, onEdit }: { line: MedicationLine; onEdit: () => void }): ReactNode {
  const { t } = useTranslation('scanner');
  const hasRun = useHasRun();
  const isChecked = useIsLineChecked(line.id);
  const { editSession } = useScanActions();
  const name = formatLineName(line, useReportLabels().medication);
  const rowProps = {
    title: name,
    subtitle: line.source.kind === 'package' && hasName(line) ? t('pzn.value', { pzn: line.pzn }) : undefined,
    children: <MedicationLineDetails line={line} />,
    accessory: <EditButton name={name} isUnnamed={!hasName(line)} onPress={onEdit} />,
  };
  return hasRun ? (
    <CheckboxRow
      {...rowProps}
      isChecked={isChecked}
      onChange={(value) => editSession((session) => setLineChecked(session, line.id, value))}
    />
  ) : (
    <ListRow {...rowProps} onPress={onEdit} />
  );
}

interface ScannedLineRowProps {
  line: MedicationLine;
  library: LibraryLookup;
}

export const ScannedLineRow = memo(function ScannedLineRow({
  line: scannedLine,
  library,
}: ScannedLineRowProps): ReactNode {
  const { t } = useTranslation('scanner');
  const { editSession } = useScanActions();
  const [openSheet, setOpenSheet] = useState<'edit' | 'library'>();
  const line = applyLibraryName(scannedLine, library.entries);
  const { pzn = '', name = '' } = line;
  const changeLine = (changes: MedicationLineChanges): void =>
    editSession((session) => updateLine(session, line.id, changes));
  const closeSheet = (): void => setOpenSheet(undefined);
  const canAddToLibrary =
    library.unknownPzns.includes(pzn) && isValidPzn(pzn) && !hasUnreadableCharacter(name);
  const libraryButton = canAddToLibrary && (
    <Button
      label={t('addToLibrary')}
      icon={BookPlus}
      variant="secondary"
      isCompact
      onPress={() => setOpenSheet('library')}
    />
  );
  return (
    <>
      <LineSummary line={line} onEdit={() => setOpenSheet('edit')} />
      {line.hasNote && (
        <View style={styles.actions}>
          <MedicationIntakeToggles line={line} onChange={changeLine} />
        </View>
      )}
      {line.source.kind === 'package' && libraryButton && <View style={styles.actions}>{libraryButton}</View>}
      {openSheet === 'edit' && (
        <MedicationLineSheet line={line} onChange={changeLine} onClose={closeSheet}>
          {libraryButton}
        </MedicationLineSheet>
      )}
      {openSheet === 'library' && (
        <LibraryEntrySheet initialValues={{ pzn, name }} onSaved={library.reload} onClose={closeSheet} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  nameButton: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
