import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colour } from '@/theme';

import { LessonResultScreen } from './LessonResultScreen';
import { LessonScreen } from './LessonScreen';
import { PlaybackScreen } from './PlaybackScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { TreeScreen } from './TreeScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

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
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          // From anywhere but the edge, a swipe belongs to the key or a slider.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
        <Stack.Screen
          name="LessonResult"
          getComponent={() => LessonResultScreen}
        />
        <Stack.Screen name="Playback" getComponent={() => PlaybackScreen} />
        <Stack.Screen name="Tree" getComponent={() => TreeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
