import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppContext from '../hooks/AppContext';
import i18next from '../locales';
import { createErrorReporter } from '../services/errorReporter';
import ErrorBoundary from './ErrorBoundary';
import ToastHost from './ToastHost';

/** Everything that a screen expects above it, except the navigator. */
const AppProviders = ({ adapters, sessionStore, children }) => {
  const context = useMemo(() => ({ adapters, sessionStore }), [adapters, sessionStore]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18next}>
            <AppContext value={context}>
              <StatusBar style="dark" />
              <ErrorBoundary onError={createErrorReporter(adapters.crashReporter)}>
                {children}
              </ErrorBoundary>
              <ToastHost />
            </AppContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppProviders;
