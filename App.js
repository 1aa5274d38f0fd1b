import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as ExpoSplash from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import AppContext from './hooks/AppContext';
import i18next from './locales';
import RootNavigator from './navigation/RootNavigator';
import { createErrorReporter } from './services/errorReporter';
import { createSessionStore } from './stores/sessionStore';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Raleway_700Bold,
  ...Ionicons.font,
};

ExpoSplash.preventAutoHideAsync();

/** `adapters` are the device capabilities that the entry point chose; see index.js. */
const App = ({ adapters, apiUrl }) => {
  const [context] = useState(() => ({
    adapters,
    sessionStore: createSessionStore({ adapters, apiUrl }),
  }));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      ExpoSplash.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18next}>
            <AppContext value={context}>
              <StatusBar style="dark" />
              <ErrorBoundary onError={createErrorReporter(adapters.crashReporter)}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </AppContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
