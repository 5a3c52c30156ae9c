import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MedicationIntakeToggles } from '../../components/inserts/MedicationIntakeToggles';
import { MedicationLineDetails } from '../../components/inserts/MedicationLineDetails';
import { useReportLabels } from '../../components/useReportLabels';
import { formatLineName, hasName, type MedicationLine } from '../../domain/medication/medicationLine';
import { setLineChecked } from '../../domain/medication/scanSession';
import { useHasRun } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/theme';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { AddToLibraryButton } from './AddToLibraryButton';
import type { LineSheetRequest } from './ScannedLineSheet';
import { useScanActions, useScanSelector } from './useScanSession';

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
  const isChecked = useScanSelector((session) => !session.uncheckedLineIds.includes(line.id));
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
  /** The line's own name, or else the library's. It is passed separately so that `line` keeps its identity. */
  name: string | undefined;
  hasLibraryButton?: boolean;
  onOpenSheet: (request: LineSheetRequest) => void;
}

export const ScannedLineRow = memo(function ScannedLineRow({
  line,
  name,
  hasLibraryButton,
  onOpenSheet,
}: ScannedLineRowProps): ReactNode {
  const { changeLine } = useScanActions();
  const namedLine = { ...line, name };
  return (
    <>
      <LineSummary line={namedLine} onEdit={() => onOpenSheet({ lineId: line.id, form: 'line' })} />
      {line.hasNote && (
        <View style={styles.actions}>
          <MedicationIntakeToggles line={namedLine} onChange={(changes) => changeLine(line.id, changes)} />
        </View>
      )}
      {hasLibraryButton && (
        <View style={styles.actions}>
          <AddToLibraryButton onPress={() => onOpenSheet({ lineId: line.id, form: 'libraryEntry' })} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  nameButton: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
