import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTemplateName } from '../../components/templates/useTemplateName';
import { formatShareLink } from '../../domain/sharing/shareLink';
import { formatSpokenCode } from '../../domain/sharing/spokenCode';
import type { Template } from '../../domain/template/template';
import type { EncryptedShare } from '../../services/sharing/shareEncryption';
import { useServices } from '../../state/appContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Hint } from '../../ui/Hint';
import { IconButton } from '../../ui/IconButton';
import { InlineError } from '../../ui/InlineError';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { QrCard } from './QrCard';
import { SharingPage } from './SharingPage';
import { useRemainingMinutes } from './useRemainingMinutes';

/** From this width, four groups of the code fit on a line in the larger type. */
const LARGE_CODE_MIN_WIDTH = 360;

interface StoredSharePageProps {
  template: Template;
  relayUrl: string;
  share: EncryptedShare;
  expiryMs: number;
  onShareAgain: () => void;
}

export function StoredSharePage({
  template,
  relayUrl,
  share,
  expiryMs,
  onShareAgain,
}: StoredSharePageProps): ReactNode {
  const { t } = useTranslation('sharing');
  const { system } = useServices();
  const showToast = useToast();
  const getName = useTemplateName();
  const remainingMinutes = useRemainingMinutes(expiryMs);
  const isNarrow = useIsNarrow(LARGE_CODE_MIN_WIDTH);
  const [hasSystemFailure, setHasSystemFailure] = useState(false);
  const link = formatShareLink(relayUrl, share);
  const spokenCode = formatSpokenCode(share);

  function trackSystemCall(call: Promise<void>): void {
    setHasSystemFailure(false);
    call.catch(() => setHasSystemFailure(true));
  }

  function copyText(text: string, confirmation: string): void {
    trackSystemCall(system.copyText(text).then(() => showToast(confirmation)));
  }

  function shareLink(): void {
    trackSystemCall(system.shareText(`${t('share.message', { name: getName(template) })}\n${link}`));
  }

  if (remainingMinutes < 0) {
    return <ExpiredSharePage onShareAgain={onShareAgain} />;
  }

  const footer = (
    <>
      {hasSystemFailure && <InlineError message={t('share.systemFailure')} />}
      <Button label={t('share.shareLink')} icon={Share2} onPress={shareLink} />
    </>
  );
  return (
    <SharingPage flow="share" footer={footer}>
      <Row gap="md" wraps style={styles.columns}>
        <View style={styles.column}>
          <QrCard title={getName(template)} link={link} remainingMinutes={remainingMinutes} />
        </View>
        <Column gap="sm" style={styles.column}>
          <SectionLabel>{t('share.spokenCode')}</SectionLabel>
          <CopyCard label={t('share.copyCode')} onCopy={() => copyText(spokenCode, t('share.codeCopied'))}>
            <Text variant="report" style={[styles.spokenCode, isNarrow && styles.narrowSpokenCode]}>
              {spokenCode}
            </Text>
          </CopyCard>
          <CopyCard label={t('share.copyLink')} onCopy={() => copyText(link, t('share.linkCopied'))}>
            <Text variant="report" numberOfLines={1}>
              {link}
            </Text>
          </CopyCard>
          <Hint icon={Lock}>{t('share.privacy')}</Hint>
          <Button
            label={t('share.anotherCode')}
            icon={RefreshCw}
            variant="plain"
            isCompact
            onPress={onShareAgain}
          />
        </Column>
      </Row>
    </SharingPage>
  );
}

function CopyCard({
  label,
  onCopy,
  children,
}: PropsWithChildren<{ label: string; onCopy: () => void }>): ReactNode {
  return (
    <Card style={styles.copyCard}>
      <View style={layoutStyles.fill}>{children}</View>
      <IconButton icon={Copy} label={label} onPress={onCopy} />
    </Card>
  );
}

function ExpiredSharePage({ onShareAgain }: { onShareAgain: () => void }): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <SharingPage flow="share">
      <EmptyState icon={TimerOff} title={t('share.expired.title')} message={t('share.expired.message')}>
        <Button label={t('share.expired.action')} onPress={onShareAgain} />
      </EmptyState>
    </SharingPage>
  );
}

const styles = StyleSheet.create({
  // The columns sit side by side on a tablet.
  columns: { alignItems: 'flex-start' },
  column: { flexBasis: 300, flexGrow: 1, maxWidth: '100%' },
  copyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
    paddingRight: spacing.xs,
  },
  spokenCode: { fontSize: 22, lineHeight: 30, paddingVertical: spacing.md },
  narrowSpokenCode: { fontSize: 18, lineHeight: 26 },
});
