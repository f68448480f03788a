import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

interface LeaveGuard {
  readonly asking: boolean;
  stay(): void;
  leave(): void;
}

/** Holds up every way out of a screen: its buttons, Back and the back swipe. */
export function useLeaveGuard(active: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [wish, setWish] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setWish(data.action));
  return {
    asking: active && wish !== null,
    stay: () => setWish(null),
    leave: () => wish && navigation.dispatch(wish),
  };
}
