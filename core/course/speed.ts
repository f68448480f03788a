import { TIER_WPM } from '@/core/keying/tiers';
import { fastestWpm } from '@/core/outputs/outputs';
import { SPEED_RANGES, type Speed } from '@/core/records/courseSettings';
import type { Settings } from '@/core/records/settings';

import type { Course } from './course';
import type { Plan } from './plan';
import { passes } from './scoring';

const PASSES_BEFORE_FASTER = 2;

type SpeedSetting = 'wordsSpeed' | 'practiceSpeed';

/** The setting that holds a plan's speed. Null where that is the tier's. */
export function speedSettingOf({ kind, picked }: Plan): SpeedSetting | null {
  if (kind !== 'listen' && kind !== 'copyWords') return null;
  if (picked) return 'practiceSpeed';
  return kind === 'copyWords' ? 'wordsSpeed' : null;
}

export function speedIn(settings: Settings, name: SpeedSetting | null): Speed {
  const chosen = name && settings[name];
  const wpm = chosen?.wpm ?? TIER_WPM[settings.tier];
  const overallWpm = chosen?.overallWpm ?? SPEED_RANGES.overallWpm.initial;
  return { wpm, overallWpm: Math.min(wpm, overallWpm) };
}

/** The plan's speed, slowed to what the outputs in use can show. */
export function playedSpeed(settings: Settings, plan: Plan): Speed {
  const chosen = speedIn(settings, speedSettingOf(plan));
  const wpm = Math.min(chosen.wpm, fastestWpm(settings));
  return { wpm, overallWpm: Math.min(wpm, chosen.overallWpm) };
}

/** The next speed, once the last copy is the second to pass at this one. */
export function fasterSpeed({ copies }: Course, speed: Speed): Speed | null {
  const changed = copies.findIndex(
    ({ overallWpm }) => overallWpm !== speed.overallWpm,
  );
  const passed = copies
    .slice(0, changed < 0 ? undefined : changed)
    .map(({ accuracy }) => passes(accuracy));
  const earned =
    passed[0] && passed.filter(Boolean).length >= PASSES_BEFORE_FASTER;
  const overallWpm = speed.overallWpm + SPEED_RANGES.overallWpm.step;
  return earned && overallWpm <= SPEED_RANGES.overallWpm.max
    ? { wpm: Math.max(speed.wpm, overallWpm), overallWpm }
    : null;
}
