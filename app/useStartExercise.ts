import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import type { Plan } from '@/core/course/plan';
import { beginExercise } from '@/store/exercise';

import { useStack } from './routes';

/** Opens an exercise above this screen, or in its place. */
export function useStartExercise(
  how: 'navigate' | 'replace' = 'navigate',
): (plan: Plan) => void {
  const navigation = useStack();
  return useCallback(
    (plan) => {
      beginExercise(randomUUID(), plan);
      if (how === 'replace') navigation.replace('Exercise');
      else navigation.navigate('Exercise');
    },
    [navigation, how],
  );
}
