import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftLifetimeGuard } from '../components/draft/DraftLifetimeGuard';
import { RecoveryBoundary } from '../components/recovery/RecoveryBoundary';
import { StartupGate } from '../components/StartupGate';
import { SendOutcomeNotifier } from '../features/send/SendOutcomeNotifier';
import { TermsGate } from '../features/terms/TermsGate';
import { SheetHost } from '../ui/SheetHost';
import { useTheme } from '../ui/theme';
import { ToastHost } from '../ui/Toast';

/** A screen that a link opens has the tabs below it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <StartupGate>
      <StatusBar style="auto" />
      <TermsGate>
        <DraftLifetimeGuard>
          <ToastHost>
            <RecoveryBoundary>
              <SheetHost closeLabel={t('close')}>
                <Stack
                  screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
                />
                <SendOutcomeNotifier />
              </SheetHost>
            </RecoveryBoundary>
          </ToastHost>
        </DraftLifetimeGuard>
      </TermsGate>
    </StartupGate>
  );
}
