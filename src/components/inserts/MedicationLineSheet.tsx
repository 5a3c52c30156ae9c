import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  formatMedicationLine,
  hasName,
  hasUnreadableCharacter,
  type MedicationLine,
  type MedicationLineChanges,
} from '../../domain/medication/medicationLine';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useReportLabels } from '../useReportLabels';
import { MedicationIntakeToggles } from './MedicationIntakeToggles';

interface MedicationLineSheetProps extends PropsWithChildren {
  line: MedicationLine;
  /** Called on each keystroke, so that closing the sheet loses nothing. */
  onChange: (changes: MedicationLineChanges) => void;
  onClose: () => void;
}

export function MedicationLineSheet({
  line,
  onChange,
  onClose,
  children,
}: MedicationLineSheetProps): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const labels = useReportLabels().medication;
  const doseInputRef = useRef<TextInput>(null);
  const [wasOpenedUnnamed] = useState(!hasName(line));
  const { name = '', dose, pzn } = line;
  const getError = (text: string): string | undefined =>
    hasUnreadableCharacter(text) ? t('line.unreadableError') : undefined;
  return (
    <Sheet
      title={pzn ? t('pzn.value', { pzn }) : t('line.editTitle')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <TextField
        label={t('line.name')}
        value={name}
        error={getError(name)}
        autoFocus={wasOpenedUnnamed}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => doseInputRef.current?.focus()}
        onChangeText={(text) => onChange({ name: text })}
      />
      <TextField
        ref={doseInputRef}
        label={t('line.dose')}
        value={dose}
        error={getError(dose)}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={(text) => onChange({ dose: text })}
      />
      <Card>
        <MedicationIntakeToggles line={line} onChange={onChange} />
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('line.preview')}
          </Text>
          <Text variant="report">{formatMedicationLine(line, labels)}</Text>
        </Column>
      </Card>
      {children}
    </Sheet>
  );
}
