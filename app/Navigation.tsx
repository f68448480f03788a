import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colour } from '@/theme';

import { ExerciseScreen } from './ExerciseScreen';
import { PathScreen } from './PathScreen';
import { PlaybackScreen } from './PlaybackScreen';
import { PracticeSetupScreen } from './PracticeSetupScreen';
import { ProgressScreen } from './ProgressScreen';
import { ResultScreen } from './ResultScreen';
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
        <Stack.Screen name="Exercise" getComponent={() => ExerciseScreen} />
        <Stack.Screen name="Result" getComponent={() => ResultScreen} />
        <Stack.Screen name="Path" getComponent={() => PathScreen} />
        <Stack.Screen
          name="Practice"
          getComponent={() => PracticeSetupScreen}
        />
        <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
        <Stack.Screen name="Playback" getComponent={() => PlaybackScreen} />
        <Stack.Screen name="Tree" getComponent={() => TreeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
