import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntryProblemMessage } from '../../components/library/useEntryProblemMessage';
import { MAX_LIBRARY_ENTRY_COUNT } from '../../domain/library/libraryEntry';
import {
  type InvalidRow,
  type LibraryFileRefusal,
  MAX_LIBRARY_FILE_MEGABYTE_COUNT,
  type RowProblem,
} from '../../domain/library/libraryFile';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** `failed` is an error of the picker, the file system or the database. */
export type ImportRefusal = LibraryFileRefusal | { code: 'failed' };

interface ImportRefusalSheetProps {
  refusal: ImportRefusal;
  onPickAgain: () => void;
  onClose: () => void;
}

export function ImportRefusalSheet({ refusal, onPickAgain, onClose }: ImportRefusalSheetProps): ReactNode {
  const { t } = useTranslation('library');
  const limits = { maxCount: MAX_LIBRARY_ENTRY_COUNT, maxMegabyteCount: MAX_LIBRARY_FILE_MEGABYTE_COUNT };
  const footer = (
    <>
      <Hint icon={ShieldCheck}>{t('refusal.unchanged')}</Hint>
      <Button label={t('refusal.pickAgain')} onPress={onPickAgain} />
    </>
  );
  return (
    <Sheet title={t('refusal.title')} onClose={onClose} footer={footer}>
      <Notice
        tone="danger"
        icon={CircleAlert}
        title={t(`refusal.${refusal.code}.title`)}
        message={t(`refusal.${refusal.code}.message`, limits)}
      />
      {refusal.code === 'invalidRows' && (
        <>
          <RowGroup>
            {refusal.rows.map((row) => (
              <InvalidRowDetails key={row.rowNumber} {...row} />
            ))}
          </RowGroup>
          {!refusal.isCheckComplete && <Hint>{t('refusal.moreRows')}</Hint>}
        </>
      )}
    </Sheet>
  );
}

function InvalidRowDetails({ rowNumber, problems }: InvalidRow): ReactNode {
  const { t } = useTranslation('library');
  const getEntryProblemMessage = useEntryProblemMessage();
  const getMessage = (problem: RowProblem): string =>
    'field' in problem ? getEntryProblemMessage(problem) : t(`problems.${problem.code}`, problem);
  return (
    <View style={styles.row}>
      <Text isBold>{t('refusal.row', { rowNumber })}</Text>
      <Text variant="caption" color="textSecondary">
        {problems.map(getMessage).join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
