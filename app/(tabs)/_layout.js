// The bottom tabs.
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon.js';
import { usePalette } from '../../contexts/AppearanceContext.js';

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { name: 'index', titleKey: 'accounts.title', icon: 'key-outline' },
  { name: 'activity', titleKey: 'activity.title', icon: 'time-outline' },
  { name: 'generator', titleKey: 'generator.title', icon: 'dice-outline' },
  { name: 'settings', titleKey: 'settings.title', icon: 'settings-outline' },
];

export default function TabsLayout() {
  const { t } = useTranslation();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: usePalette().secondaryText,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
  };

  return (
    <Tabs screenOptions={screenOptions}>
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} tone={focused ? 'accent' : 'secondaryText'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
