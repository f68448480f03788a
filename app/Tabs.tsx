import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { useSaved } from '@/store/saved';
import { colour } from '@/theme';

import { ChartScreen } from './ChartScreen';
import { KeyScreen } from './KeyScreen';
import { LearnScreen } from './LearnScreen';
import { ReceiveScreen } from './ReceiveScreen';
import { SettingsScreen } from './SettingsScreen';
import { StorageFaultScreen } from './StorageFaultScreen';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 54;

function LearnTab(): ReactElement {
  const fault = useSaved((saved) => saved.fault);
  return fault ? <StorageFaultScreen fault={fault} /> : <LearnScreen />;
}

const TABS = [
  { name: 'Learn', icon: 'book-outline', screen: () => LearnTab },
  { name: 'Key', icon: 'flash-outline', screen: () => KeyScreen },
  { name: 'Receive', icon: 'mic-outline', screen: () => ReceiveScreen },
  { name: 'Chart', icon: 'grid-outline', screen: () => ChartScreen },
  { name: 'Settings', icon: 'settings-outline', screen: () => SettingsScreen },
] as const;

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colour.second,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon, screen }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{
            title: t(`tabs.${name}`),
            tabBarButtonTestID: `tab-${name.toLowerCase()}`,
            tabBarIcon: ({ color }) => (
              <Icon name={icon} tint={color} size={24} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
