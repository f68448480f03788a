import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import type { HandOffer, Reading } from '@/core/keying/hand/advice';
import { matchHand, readHandAs, useHandWatch } from '@/store/hand';

/** What to tell a hand that the key misreads. Null while it is read well. */
export function useHandAdvice(reading: Reading): HandOffer | null {
  const advice = useHandWatch((watch) =>
    watch.reading === reading ? watch.advice?.fault : undefined,
  );
  const matchable = useHandWatch((watch) => Boolean(watch.advice?.hand));
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) readHandAs(reading);
  }, [focused, reading]);
  return useMemo(
    () =>
      advice ? { fault: advice, onMatch: matchable ? matchHand : null } : null,
    [advice, matchable],
  );
}
