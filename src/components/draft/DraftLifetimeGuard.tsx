import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasRun, useRunActions } from '../../state/run/useRun';
import { useAppStateChange } from '../../state/useAppStateChange';
import { useScreenCaptureBlock } from '../../state/useScreenCaptureBlock';
import { useSettings } from '../../state/useSettings';
import { layoutStyles } from '../../ui/Layout';
import { useTheme } from '../../ui/theme';
import { ExpiryWarning } from './ExpiryWarning';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Runs the draft's countdown and protects the draft on every screen. */
export function DraftLifetimeGuard({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { draftTtlMin } = useSettings();
  const { checkExpiry } = useRunActions();
  const hasRun = useHasRun();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => checkExpiry(draftTtlMin), EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [checkExpiry, draftTtlMin]);

  // Timers stop in the background. The cover stays until expiry has been checked on return.
  useAppStateChange((status) => {
    checkExpiry(draftTtlMin);
    setIsInBackground(status === 'background');
  });

  return (
    <View style={layoutStyles.fill}>
      <View aria-hidden={isInBackground} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {hasRun && <ScreenCaptureBlock />}
      <ExpiryWarning />
      {isInBackground && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />}
    </View>
  );
}

function ScreenCaptureBlock(): ReactNode {
  useScreenCaptureBlock();
  return null;
}
