import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { selectLanguage } from './domain/language';
import { createI18n } from './i18n/createI18n';
import { AppContext, type AppContextValue } from './state/appContext';
import { useAppStateChange } from './state/useAppStateChange';
import { darkTheme, lightTheme, ThemeContext } from './ui/theme';

export function AppProviders({
  context,
  children,
}: PropsWithChildren<{ context: AppContextValue }>): ReactNode {
  const getPhoneLanguage = (): string => selectLanguage(context.services.system.getLanguageCodes());
  const [i18n] = useState(() => createI18n(getPhoneLanguage()));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  // Android keeps the app running when the phone's language changes.
  useAppStateChange(() => {
    if (getPhoneLanguage() !== i18n.language) {
      void i18n.changeLanguage(getPhoneLanguage());
    }
  });

  return (
    <AppContext value={context}>
      <QueryClientProvider client={context.queryClient}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </AppContext>
  );
}
