import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BridgeSummary } from '../../components/bridge/BridgeSummary';
import { ConnectionNotices } from '../../components/bridge/ConnectionNotices';
import { OtherBridgeSheet } from '../../components/bridge/OtherBridgeSheet';
import { CountdownButton } from '../../components/draft/CountdownButton';
import { StackHeader } from '../../components/StackHeader';
import { Screen, ScreenContent } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useSend } from './useSend';

/** What every step of a send shows: the header, the bridge and its notices. */
export function SendFrame({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const { t } = useTranslation('send');
  const { progress, preflight, actions } = useSend();
  const failure = preflight.kind === 'failed' ? preflight.failure : undefined;
  const header = (
    <StackHeader title={t('title')}>
      <View style={styles.countdown}>
        <CountdownButton />
      </View>
    </StackHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      {/* The key returns a scrolled report to the top, where the failure is shown. */}
      <ScreenContent key={failure}>
        <BridgeSummary />
        <ConnectionNotices
          failure={failure}
          isLinkLossExplained={progress.phase === 'interrupted' && progress.awaitsBridge}
        />
        {children}
      </ScreenContent>
      {preflight.kind === 'otherBridge' && (
        <OtherBridgeSheet
          bridge={preflight.bridge}
          onConfirm={() => void actions.sendReport(preflight.request, preflight.bridge)}
          onClose={actions.dismissQuestion}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ countdown: { marginRight: spacing.md } });
