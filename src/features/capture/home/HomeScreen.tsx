import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/StorageStates';
import { TabScreen } from '../../../components/TabScreen';
import type { Template } from '../../../domain/template/template';
import { useHasRunExpired } from '../../../state/run/useCountdown';
import { useTemplatesQuery } from '../../../state/useTemplates';
import { Notice } from '../../../ui/Notice';
import { ScreenContent } from '../../../ui/Screen';
import { DraftCard } from './DraftCard';
import { NoProtocolsState } from './NoProtocolsState';
import { ProtocolList } from './ProtocolList';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const templatesQuery = useTemplatesQuery();
  return (
    // The banner keeps the draft in reach when the templates cannot be loaded.
    <TabScreen title={t('tabs.capture')} hasDraftBanner={!templatesQuery.isSuccess}>
      <QueryContent query={templatesQuery}>
        {(templates) => <HomeContent templates={templates} />}
      </QueryContent>
    </TabScreen>
  );
}

function HomeContent({ templates }: { templates: readonly Template[] }): ReactNode {
  const { t } = useTranslation('draft');
  const hasExpired = useHasRunExpired();
  const protocols = templates.filter((template) => template.kind === 'protocol');
  return (
    <ScreenContent>
      <DraftCard />
      {hasExpired && (
        <Notice tone="caution" icon={TimerOff} title={t('expired.title')} message={t('expired.message')} />
      )}
      {protocols.length > 0 ? (
        <ProtocolList protocols={protocols} />
      ) : (
        <NoProtocolsState hasOtherTemplates={templates.length > 0} />
      )}
    </ScreenContent>
  );
}
