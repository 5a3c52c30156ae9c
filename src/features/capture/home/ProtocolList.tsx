import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { Template } from '../../../domain/template/template';
import { useHasRun, useRunActions } from '../../../state/run/useRun';
import { useLanguage } from '../../../state/useLanguage';
import { Hint } from '../../../ui/Hint';
import { SectionLabel } from '../../../ui/SectionLabel';
import { TemplateRows } from '../TemplateRows';

export function ProtocolList({ protocols }: { protocols: readonly Template[] }): ReactNode {
  const { t } = useTranslation('capture');
  const language = useLanguage();
  const { startRun } = useRunActions();
  const hasRun = useHasRun();
  const [pendingProtocol, setPendingProtocol] = useState<Template>();

  function openProtocol(protocol: Template): void {
    startRun(protocol, language);
    router.navigate('/run');
  }

  return (
    <>
      <SectionLabel>{t('home.newReport')}</SectionLabel>
      <TemplateRows templates={protocols} onSelect={hasRun ? setPendingProtocol : openProtocol} />
      <Hint icon={ShieldCheck}>{t('home.privacyHint')}</Hint>
      {pendingProtocol && (
        <ConfirmSheet
          title={t('home.replaceDraft.title')}
          message={t('home.replaceDraft.message')}
          confirmLabel={t('home.replaceDraft.confirm')}
          isDestructive
          onConfirm={() => openProtocol(pendingProtocol)}
          onClose={() => setPendingProtocol(undefined)}
        />
      )}
    </>
  );
}
