import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '../components/theme/ThemeProvider';
import { useAppFonts } from '../components/theme/useAppFonts';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/session/SessionProvider';
import { createI18n } from './locales/createI18n';
import { SessionGate } from './screens/account/SessionGate';
import { RootNavigator } from './screens/navigation/RootNavigator';
import type { Services } from './services/types';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [i18n] = useState(() => createI18n(services.locale.getLanguageCode()));
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <SessionProvider>
                  <SessionGate>
                    {/* Inside the gate, so that a crash leaves the account store and the app lock running. */}
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </SessionGate>
                </SessionProvider>
              </ThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
