import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenContent } from '../ui/Screen';
import { navigateHome } from './navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState icon={Unlink} title={t('notFound.title')} message={t('notFound.message')}>
          <Button label={t('notFound.action')} onPress={navigateHome} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
