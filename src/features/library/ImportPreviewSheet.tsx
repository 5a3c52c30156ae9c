import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SaveErrorNotice } from '../../components/StorageStates';
import { type ImportMode, type ImportPlan, planImport } from '../../domain/library/importPlan';
import { MAX_LIBRARY_ENTRY_COUNT } from '../../domain/library/libraryEntry';
import type { StagedImport } from '../../services/library/libraryImport';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { InlineError } from '../../ui/InlineError';
import { layoutStyles, Row } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const IMPORT_MODES: readonly ImportMode[] = ['merge', 'replace'];
const COUNT_KEYS: readonly (keyof ImportPlan)[] = [
  'deletedCount',
  'addedCount',
  'updatedCount',
  'keptNewerCount',
  'unchangedCount',
  'resultCount',
];

interface ImportPreviewSheetProps {
  stagedImport: StagedImport;
  step: 'preview' | 'writing' | 'writeFailed';
  onConfirm: (mode: ImportMode) => void;
  onClose: () => void;
}

export function ImportPreviewSheet({
  stagedImport,
  step,
  onConfirm,
  onClose,
}: ImportPreviewSheetProps): ReactNode {
  const { t } = useTranslation('library');
  const [mode, setMode] = useState<ImportMode>('merge');
  const { format, comparison, ignoredColumnNames } = stagedImport;
  const plan = planImport(comparison, mode);
  const isLibraryEmpty = comparison.storedCount === 0;
  const isOverLimit = plan.resultCount > MAX_LIBRARY_ENTRY_COUNT;
  const confirmLabel =
    plan.deletedCount > 0
      ? t('import.confirm.replaceAndDelete', { deletedCount: plan.deletedCount })
      : t(`import.confirm.${isLibraryEmpty ? 'intoEmpty' : mode}`);

  const footer = (
    <>
      {step === 'writeFailed' && <SaveErrorNotice />}
      {isOverLimit && <InlineError message={t('import.overLimit', { maxCount: MAX_LIBRARY_ENTRY_COUNT })} />}
      <Button
        label={confirmLabel}
        variant={mode === 'replace' ? 'destructive' : 'primary'}
        isDisabled={isOverLimit}
        isLoading={step === 'writing'}
        onPress={() => onConfirm(mode)}
      />
    </>
  );
  return (
    <Sheet title={t(`import.previewTitle.${format}`)} onClose={onClose} footer={footer}>
      <Card>
        <FileSummary stagedImport={stagedImport} />
        {!isLibraryEmpty && (
          <>
            <SegmentedControl
              label={t('import.modeLabel')}
              options={IMPORT_MODES.map((value) => ({ value, label: t(`import.modes.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            <Hint>{t(`import.modeHints.${mode}`)}</Hint>
          </>
        )}
      </Card>
      <PlanCounts plan={plan} />
      {ignoredColumnNames.length > 0 && (
        <Hint icon={Info}>{t('import.ignoredColumns', { columnNames: ignoredColumnNames.join(', ') })}</Hint>
      )}
    </Sheet>
  );
}

function FileSummary({ stagedImport }: { stagedImport: StagedImport }): ReactNode {
  const { t } = useTranslation('library');
  return (
    <Row gap="md">
      <IconTile icon={stagedImport.format === 'csv' ? FileSpreadsheet : FileArchive} />
      <View style={layoutStyles.fill}>
        <Text isBold>{t('entryCount', { count: stagedImport.comparison.fileCount })}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {stagedImport.fileName}
        </Text>
      </View>
    </Row>
  );
}

function PlanCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const { t, i18n } = useTranslation('library');
  return (
    <RowGroup>
      {COUNT_KEYS.filter((key) => plan[key] > 0).map((key) => {
        const label = t(`import.counts.${key}`);
        const count = plan[key].toLocaleString(i18n.language);
        const color = key === 'deletedCount' ? 'danger' : 'text';
        return (
          <Row key={key} accessible role="group" aria-label={`${label}: ${count}`} style={styles.countRow}>
            <Text
              color={color}
              isBold={key === 'resultCount' || key === 'deletedCount'}
              style={layoutStyles.fill}
            >
              {label}
            </Text>
            <Text color={color} isBold>
              {count}
            </Text>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  countRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
