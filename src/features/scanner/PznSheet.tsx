import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/NumberField';
import { parsePznInput } from '../../domain/medication/pzn';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { Sheet } from '../../ui/Sheet';
import { useScanActions, useScanSelector } from './useScanSession';

interface PznSheetProps {
  onAdded: () => void;
  /** Also called just before `onAdded`. */
  onClose: () => void;
}

export function PznSheet({ onAdded, onClose }: PznSheetProps): ReactNode {
  const { t } = useTranslation('scanner');
  const pznText = useScanSelector((session) => session.pznText);
  const { editSession, collectPackage } = useScanActions();
  const [submitError, setSubmitError] = useState<string>();
  const input = parsePznInput(pznText);

  function changeText(text: string): void {
    setSubmitError(undefined);
    editSession((session) => ({ ...session, pznText: text }));
  }

  function submitPzn(): void {
    if (input.status !== 'valid') {
      setSubmitError(t(`pzn.${input.status}`));
      return;
    }
    const outcome = collectPackage(input.pzn);
    if (outcome !== 'added') {
      setSubmitError(t(`outcomes.${outcome}`));
      return;
    }
    changeText('');
    onClose();
    onAdded();
  }

  return (
    <Sheet
      title={t('pzn.enter')}
      onClose={onClose}
      footer={<Button label={t('pzn.add')} icon={Plus} onPress={submitPzn} />}
    >
      <NumberField
        label={t('pzn.label')}
        inputMode="numeric"
        autoFocus
        value={pznText}
        error={input.status === 'wrongCheckDigit' ? t('pzn.wrongCheckDigit') : submitError}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitPzn}
      />
      {input.status === 'valid' ? (
        <Badge tone="success" icon={Check} label={t('pzn.valid')} />
      ) : (
        <Hint>{t('pzn.hint')}</Hint>
      )}
    </Sheet>
  );
}
