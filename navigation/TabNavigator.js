import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import useSessionStore from '../hooks/useSessionStore';
import { colors, fonts, spacing } from '../theme';
import tabs from './tabs';

const TAB_BAR_HEIGHT = 62;
// Four labels must fit side by side at a width of 320.
const MAX_LABEL_FONT_SCALE = 1.3;

const Tab = createBottomTabNavigator();

const renderLabel = ({ focused, color, children }) => (
  <AppText
    variant="meta"
    color={color}
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    style={focused ? styles.selectedLabel : styles.label}
  >
    {children}
  </AppText>
);

const TabNavigator = ({ navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inviteCode = useSessionStore((state) => state.inviteCode);
  const setIsTermsGateDeferred = useSessionStore((state) => state.setIsTermsGateDeferred);
  const isFocused = useIsFocused();

  // The launch's terms check can finish late. It must not close a capture or form above the tabs.
  useEffect(() => {
    setIsTermsGateDeferred(!isFocused);
    return () => setIsTermsGateDeferred(false);
  }, [isFocused, setIsTermsGateDeferred]);

  useEffect(() => {
    if (inviteCode) {
      navigation.navigate('OrganizationSetup');
    }
  }, [inviteCode, navigation]);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: renderLabel,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {tabs.map(({ name, component, labelKey, icon, selectedIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? selectedIcon : icon} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs / 2, borderColor: colors.divider, backgroundColor: colors.card },
  label: { fontFamily: fonts.medium },
  selectedLabel: { fontFamily: fonts.semibold },
});

export default TabNavigator;
