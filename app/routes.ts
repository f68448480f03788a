import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type StackRoutes = {
  Tabs: undefined;
  Exercise: undefined;
  Result: undefined;
  Path: undefined;
  Practice: undefined;
  Progress: undefined;
  Playback: undefined;
  Tree: { pattern: string };
};

/** The stack above the tabs. From a tab, its actions bubble up to it. */
export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
