import { dotMsAt } from '@/core/morse/timing';

export const TIERS = ['relaxed', 'standard', 'fast'] as const;

export type Tier = (typeof TIERS)[number];

export const TIER_WPM: Readonly<Record<Tier, number>> = {
  relaxed: 10,
  standard: 15,
  fast: 20,
};

export function tierDotMs(tier: Tier): number {
  return dotMsAt(TIER_WPM[tier]);
}

export function tierAfter(tier: Tier): Tier {
  return TIERS[(TIERS.indexOf(tier) + 1) % TIERS.length];
}
