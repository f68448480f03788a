import type { CharStat } from '@/core/records/progress';

import { PASS_ACCURACY } from './scoring';

export const MASTERIES = ['new', 'weak', 'fair', 'strong'] as const;

export type Mastery = (typeof MASTERIES)[number];

const WEAK_UNDER = 0.7;

export function statFor(
  stats: readonly CharStat[],
  char: string,
): CharStat | undefined {
  return stats.find((stat) => stat.char === char && stat.attempts > 0);
}

export function masteryOf(stat: CharStat | undefined): Mastery {
  if (!stat) return 'new';
  const accuracy = stat.correct / stat.attempts;
  if (accuracy < WEAK_UNDER) return 'weak';
  return accuracy < PASS_ACCURACY ? 'fair' : 'strong';
}
