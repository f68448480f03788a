import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ROOMY_HEIGHT = 750;

/** True on a short screen, where the fixed layouts tighten up. */
export function useCompact(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < ROOMY_HEIGHT;
}
