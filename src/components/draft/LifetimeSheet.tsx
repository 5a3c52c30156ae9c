import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveSettings, useSettings } from '../../state/useSettings';
import { Hint } from '../../ui/Hint';
import { SectionLabel } from '../../ui/SectionLabel';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SaveErrorNotice } from '../StorageStates';
import { LifetimeChips } from './LifetimeChips';

export function LifetimeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('draft');
  const { draftTtlMin } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Sheet title={t('lifetime.title')} onClose={onClose}>
      <Text color="textSecondary">{t('lifetime.explanation', { minutes: draftTtlMin })}</Text>
      <SectionLabel>{t('lifetime.chooseLonger')}</SectionLabel>
      <LifetimeChips
        selectedMinutes={draftTtlMin}
        minimumMinutes={draftTtlMin}
        onSelect={(minutes) => saveSettings.mutate({ draftTtlMin: minutes }, { onSuccess: onClose })}
      />
      {saveSettings.isError && <SaveErrorNotice />}
      <Hint>{t('lifetime.appliesToLaterDrafts')}</Hint>
    </Sheet>
  );
}
