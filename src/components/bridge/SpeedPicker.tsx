import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TYPE_DELAYS_MS } from '../../domain/settings';
import { useSettings } from '../../state/useSettings';
import { SegmentedControl } from '../../ui/SegmentedControl';

const SPEEDS = ['slow', 'normal', 'fast'] as const;

export function SpeedPicker({ onChange }: { onChange: (typeDelayMs: number) => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { typeDelayMs } = useSettings();
  return (
    <SegmentedControl
      label={t('speed.title')}
      options={SPEEDS.map((speed) => ({ value: TYPE_DELAYS_MS[speed], label: t(`speed.${speed}`) }))}
      value={typeDelayMs}
      onChange={onChange}
    />
  );
}
