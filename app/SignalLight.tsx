import type { ReactElement } from 'react';

import { Lamp } from '@/components/outputs/Lamp';
import { useSignalLight } from '@/hooks/useSignalLight';

/** Lies over every screen, so that a flash redraws nothing else. */
export function SignalLight(): ReactElement | null {
  const light = useSignalLight();
  return light === 'hidden' ? null : <Lamp light={light} />;
}
