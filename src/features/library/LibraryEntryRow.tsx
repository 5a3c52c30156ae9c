import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatEntryDetails, type LibraryEntry } from '../../domain/library/libraryEntry';
import { useHasRun } from '../../state/run/useRun';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { useInsertEntries, useIsInReport } from './useReportInserts';

interface LibraryEntryRowProps {
  entry: LibraryEntry;
  onEdit: (entry: LibraryEntry) => void;
}

export const LibraryEntryRow = memo(function LibraryEntryRow({
  entry,
  onEdit,
}: LibraryEntryRowProps): ReactNode {
  const hasRun = useHasRun();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onEdit(entry)} style={styles.pressableArea}>
        <View style={styles.text}>
          <Text isBold>{entry.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatEntryDetails(entry)}
          </Text>
        </View>
        {entry.category !== '' && <Badge label={entry.category} />}
      </Touchable>
      {hasRun && <InsertEntryButton entry={entry} />}
    </View>
  );
});

function InsertEntryButton({ entry }: { entry: LibraryEntry }): ReactNode {
  const { t } = useTranslation('library');
  const showToast = useToast();
  const insertEntries = useInsertEntries();
  const isInReport = useIsInReport(entry);

  function insertEntry(): void {
    insertEntries([entry]);
    showToast(t('picker.inserted'));
  }

  if (isInReport) {
    return (
      <View accessible role="img" aria-label={t('picker.inReport')} style={styles.inReportMark}>
        <Icon source={CircleCheck} color="success" size={24} />
      </View>
    );
  }
  return (
    <IconButton
      icon={ClipboardPlus}
      label={t('picker.insertEntry', { name: entry.name })}
      onPress={insertEntry}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  // The badge moves below the text when both do not fit on one line.
  pressableArea: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  inReportMark: { padding: spacing.md },
});
