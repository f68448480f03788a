import type { Token } from '@/core/morse/table';

import type { StatsByToken } from './mastery';

export interface Confusion {
  readonly pair: readonly [Token, Token];
  /** How often either was taken for the other, in their recent answers. */
  readonly times: number;
}

/** The most confused first. A pair drops out as right answers replace it. */
export function confusionsIn(stats: StatsByToken): Confusion[] {
  const found = new Map<string, Confusion>();
  for (const { char, recent } of stats.values()) {
    for (const [answered] of recent) {
      if (answered === null || answered === char) continue;
      const pair: Confusion['pair'] =
        char < answered ? [char, answered] : [answered, char];
      const key = pair.join(' ');
      found.set(key, { pair, times: (found.get(key)?.times ?? 0) + 1 });
    }
  }
  return [...found.values()].sort((a, b) => b.times - a.times);
}
