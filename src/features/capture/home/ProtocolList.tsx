import { router, useNavigation } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { Template } from '../../../domain/template/template';
import { useAppContext } from '../../../state/appContext';
import { useRunActions } from '../../../state/run/useRun';
import { useLanguage } from '../../../state/useLanguage';
import { Hint } from '../../../ui/Hint';
import { SectionLabel } from '../../../ui/SectionLabel';
import { TemplateRows } from '../TemplateRows';

export function ProtocolList({ protocols }: { protocols: readonly Template[] }): ReactNode {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const language = useLanguage();
  const { startRun } = useRunActions();
  const { runStore } = useAppContext();
  const [pendingProtocol, setPendingProtocol] = useState<Template>();

  function openProtocol(protocol: Template): void {
    startRun(protocol, language);
    router.navigate('/run');
  }

  function selectProtocol(protocol: Template): void {
    if (!runStore.getState().run) {
      openProtocol(protocol);
    } else if (navigation.isFocused()) {
      // The second tap of a double tap arrives while the form slides in, and must not offer to replace it.
      setPendingProtocol(protocol);
    }
  }

  return (
    <>
      <SectionLabel>{t('home.newReport')}</SectionLabel>
      <TemplateRows templates={protocols} onSelect={selectProtocol} />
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
