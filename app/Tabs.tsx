import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { useSaved } from '@/store/saved';
import { colour } from '@/theme';

import { LearnScreen } from './LearnScreen';
import { loadScreen } from './loadScreen';
import { StorageFaultScreen } from './StorageFaultScreen';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 54;

function LearnTab(): ReactElement {
  const fault = useSaved((saved) => saved.fault);
  return fault ? <StorageFaultScreen fault={fault} /> : <LearnScreen />;
}

const TABS = [
  { name: 'Learn', icon: 'book-outline' },
  { name: 'Key', icon: 'flash-outline' },
  { name: 'Receive', icon: 'mic-outline' },
  { name: 'Chart', icon: 'grid-outline' },
  { name: 'Settings', icon: 'settings-outline' },
] as const;

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <Suspense>{children}</Suspense>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colour.second,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={() => (name === 'Learn' ? LearnTab : loadScreen(name))}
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
