import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import useIncomingLinks from '../hooks/useIncomingLinks';
import useRemovalNotice from '../hooks/useRemovalNotice';
import useSessionLifecycle from '../hooks/useSessionLifecycle';
import useSessionStore from '../hooks/useSessionStore';
import { colors } from '../theme';
import { ROUTES_BY_STAGE, selectStage } from './stages';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const RootNavigator = () => {
  const stage = useSessionStore(selectStage);
  const orgId = useSessionStore((state) => state.orgId);

  useSessionLifecycle();
  useIncomingLinks();
  useRemovalNotice();

  // The key unmounts every screen at once, so none outlives its workspace or organization.
  return (
    <NavigationContainer key={`${stage}:${orgId}`} theme={THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {ROUTES_BY_STAGE[stage].map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
