import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as ExpoSplash from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import AppProviders from './components/AppProviders';
import RootNavigator from './navigation/RootNavigator';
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
  const [sessionStore] = useState(() => createSessionStore({ adapters, apiUrl }));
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
    <AppProviders adapters={adapters} sessionStore={sessionStore}>
      <RootNavigator />
    </AppProviders>
  );
};

export default App;
