import type { Token } from '@/core/morse/table';
import type { CharStat } from '@/core/records/progress';

import { DAY_MS } from './calendar';
import { charactersAt, newestAt } from './koch';
import { statFor } from './mastery';

export const PROMPTS_PER_LESSON = 20;

const LONGEST_RUN = 3;
/** A character always missed, or unseen for a week, gains this much weight. */
const EXTRA_WEIGHT = { missed: 6, unseen: 3 } as const;
const FORGOTTEN_MS = 7 * DAY_MS;

/** Returns a number from 0 up to 1. */
type Random = () => number;

function weightOf(stat: CharStat | undefined, now: Date): number {
  const missed = stat ? 1 - stat.correct / stat.attempts : 0;
  const unseenMs = now.getTime() - Date.parse(stat?.lastSeen ?? '');
  const unseen = Number.isNaN(unseenMs)
    ? 1
    : Math.min(1, Math.max(0, unseenMs / FORGOTTEN_MS));
  return 1 + EXTRA_WEIGHT.missed * missed + EXTRA_WEIGHT.unseen * unseen;
}

function draw(weights: readonly number[], random: Random): number {
  let left = random() * weights.reduce((sum, weight) => sum + weight);
  const index = weights.findIndex((weight) => (left -= weight) < 0);
  return Math.max(0, index);
}

/** Whether `rest` can follow `dealt` without too long a run of one character. */
function canFollow(dealt: readonly Token[], rest: readonly Token[]): boolean {
  return [...new Set([...dealt, ...rest])].every((char) => {
    let run = 0;
    while (dealt[dealt.length - 1 - run] === char) run++;
    const alike = rest.filter((other) => other === char).length;
    const separators = rest.length - alike;
    return run <= LONGEST_RUN && run + alike <= LONGEST_RUN * (separators + 1);
  });
}

function shuffled(pool: readonly Token[], random: Random): Token[] {
  const dealt: Token[] = [];
  const rest = [...pool];
  while (rest.length > 0) {
    const allowed = [...new Set(rest)].filter((char) => {
      const index = rest.indexOf(char);
      const others = rest.filter((_, other) => other !== index);
      return canFollow([...dealt, char], others);
    });
    const weights = rest.map((char) => (allowed.includes(char) ? 1 : 0));
    dealt.push(...rest.splice(draw(weights, random), 1));
  }
  return dealt;
}

/** Half are the newest character; the rest favour the missed and the unseen. */
export function choosePrompts(
  level: number,
  stats: readonly CharStat[],
  now: Date,
  random: Random,
): Token[] {
  const older = charactersAt(level).slice(0, -1);
  const weights = older.map((char) => weightOf(statFor(stats, char), now));
  const pool = Array.from({ length: PROMPTS_PER_LESSON }, (_, index) =>
    index % 2 === 0 ? newestAt(level) : older[draw(weights, random)],
  );
  return shuffled(pool, random);
}
