import { useEffect, useState } from 'react';

import { watchScreenReader } from '@/services/screenReader';

/** Whether the system reports a screen reader. A browser never does. */
export function useScreenReader(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => watchScreenReader(setOn), []);
  return on;
}
