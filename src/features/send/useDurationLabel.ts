import { useTranslation } from 'react-i18next';

const MAX_SHOWN_SECONDS = 90;

export function useDurationLabel(durationMs: number): string {
  const { t } = useTranslation('send');
  const seconds = Math.max(1, Math.ceil(durationMs / 1000));
  return seconds > MAX_SHOWN_SECONDS
    ? t('minutes', { minutes: Math.round(seconds / 60) })
    : t('seconds', { seconds });
}
