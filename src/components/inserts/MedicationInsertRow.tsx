import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeMedicationInserts, updateMedicationInsert } from '../../domain/medication/insertEdits';
import { formatLineName, type MedicationLine } from '../../domain/medication/medicationLine';
import { useRunActions } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ConfirmSheet } from '../ConfirmSheet';
import { useReportLabels } from '../useReportLabels';
import { MedicationLineDetails } from './MedicationLineDetails';
import { MedicationLineSheet } from './MedicationLineSheet';

interface MedicationInsertRowProps {
  line: MedicationLine;
  hasDivider: boolean;
}

export const MedicationInsertRow = memo(function MedicationInsertRow({
  line,
  hasDivider,
}: MedicationInsertRowProps): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { editRun } = useRunActions();
  const [openSheet, setOpenSheet] = useState<'edit' | 'remove'>();
  const name = formatLineName(line, useReportLabels().medication);
  return (
    <>
      {hasDivider && <Divider />}
      <ListRow title={name} onPress={() => setOpenSheet('edit')}>
        <MedicationLineDetails line={line} />
      </ListRow>
      {openSheet === 'edit' && (
        <MedicationLineSheet
          line={line}
          onChange={(changes) => editRun((run) => updateMedicationInsert(run, line.id, changes))}
          onClose={() => setOpenSheet(undefined)}
        >
          <Button
            label={t('remove.action')}
            icon={Trash}
            variant="destructive"
            isCompact
            onPress={() => setOpenSheet('remove')}
          />
        </MedicationLineSheet>
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={t('remove.title')}
          message={t('remove.lineMessage', { name })}
          confirmLabel={t('common:remove')}
          isDestructive
          onConfirm={() => editRun((run) => removeMedicationInserts(run, [line]))}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
});
