import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/StackHeader';
import { Screen, ScreenContent } from '../../ui/Screen';

interface SharingPageProps extends PropsWithChildren {
  flow: 'share' | 'receive';
  footer?: ReactNode;
}

/** The frame of every state of the Share and Receive screens. */
export function SharingPage({ flow, footer, children }: SharingPageProps): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <Screen header={<StackHeader title={t(`${flow}.title`)} exitAction="close" />} footer={footer}>
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}
