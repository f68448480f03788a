import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, type ReactElement } from 'react';

import { colour } from '@/theme';

import { loadScreen } from './loadScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const PUSHED = [
  'Exercise',
  'Result',
  'Path',
  'Practice',
  'Progress',
  'Playback',
  'Tree',
] as const;

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colour.accent,
    background: colour.page,
    card: colour.row,
    border: colour.outline,
  },
};

/** `getComponent` leaves a screen's code unread until it is first opened. */
export function Navigation(): ReactElement {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={({ children }) => <Suspense>{children}</Suspense>}
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          // From anywhere but the edge, a swipe belongs to the key or a slider.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {PUSHED.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => loadScreen(name)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
