import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/TabScreen';

export function BridgeScreen(): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.bridge')} />;
}
