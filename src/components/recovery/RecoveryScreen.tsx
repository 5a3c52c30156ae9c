import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRun } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenContent } from '../../ui/Screen';
import { SheetHost } from '../../ui/SheetHost';
import { RecoveredDraft } from './RecoveredDraft';

/**
 * The navigator is unmounted here, so this replaces the root route: the root layout mounts again, with a new
 * boundary and without the screen that failed. The stores are above the router and keep their state.
 */
function restartAtHome(): void {
  router.replace('/');
}

export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation(['recovery', 'common']);
  const run = useRun();
  return (
    <SheetHost closeLabel={t('common:close')}>
      <Screen footer={<Button label={t('goToStart')} onPress={restartAtHome} />}>
        <ScreenContent>
          <EmptyState icon={LifeBuoy} title={t('title')} message={t('message')} />
          {run && <RecoveredDraft run={run} />}
        </ScreenContent>
      </Screen>
    </SheetHost>
  );
}
