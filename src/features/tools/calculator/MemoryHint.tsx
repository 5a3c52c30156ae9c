import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../state/useSettings';
import { Hint } from '../../../ui/Hint';

/** Says how long inputs last while there is no run. */
export function MemoryHint(): ReactNode {
  const { t } = useTranslation('tools');
  return <Hint icon={ShieldCheck}>{t('status.memoryOnly', { minutes: useSettings().draftTtlMin })}</Hint>;
}
