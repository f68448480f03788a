import { create } from 'zustand';

import {
  newKeyer,
  stepKeyer,
  type Keyer,
  type KeyerEvent,
} from '@/core/keying/keyer';
import { tierDotMs } from '@/core/keying/tiers';
import { INITIAL_SETTINGS } from '@/core/records/settings';

export const useKeyer = create<Keyer>(() =>
  newKeyer(tierDotMs(INITIAL_SETTINGS.tier)),
);

export function sendToKeyer(event: KeyerEvent): void {
  useKeyer.setState((keyer) => stepKeyer(keyer, event), true);
}
