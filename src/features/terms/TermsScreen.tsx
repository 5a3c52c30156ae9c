import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/StackHeader';
import { Screen, ScreenContent } from '../../ui/Screen';
import { TermsClauses } from './TermsClauses';

export function TermsScreen(): ReactNode {
  const { t } = useTranslation('terms');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScreenContent>
        <TermsClauses />
      </ScreenContent>
    </Screen>
  );
}
