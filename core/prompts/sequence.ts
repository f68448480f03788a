import { wasMissed } from '@/core/course/charStats';
import type { Confusion } from '@/core/course/confusions';
import type { Token } from '@/core/morse/table';
import type { Attempt } from '@/core/records/history';

import { draw, type Random } from './chance';

export const LONGEST_RUN = 3;

/** Sooner than this, the answer is still in the ear and recall gets no work. */
const OTHERS_BETWEEN = 2;
/** A missed character is back after this many others at the latest. */
const OTHERS_BEFORE_RETURN = 4;
/** Holding characters back must leave this many, or the next can be guessed. */
const FEWEST_CANDIDATES = 3;
const BOOST = { missed: 4, confused: 4 } as const;

/** What the next prompt is chosen from. */
export interface Situation {
  readonly tokens: readonly Token[];
  readonly needFor: (token: Token) => number;
  readonly confusions: readonly Confusion[];
  /** Those of the exercise so far. */
  readonly attempts: readonly Attempt[];
}

/** The characters whose latest attempt was a miss, the earliest first. */
function stillMissed(attempts: readonly Attempt[]): Token[] {
  const asked = attempts.map(({ token }) => token);
  return asked.filter(
    (token, index) =>
      index === asked.lastIndexOf(token) && wasMissed(attempts[index]),
  );
}

/** Draws by need, with misses brought back and confused pairs side by side. */
export function nextCharacter(situation: Situation, random: Random): Token {
  const { tokens, needFor, confusions, attempts } = situation;
  const asked = attempts.map(({ token }) => token);
  const lastFew = (count: number): Token[] =>
    count > 0 ? asked.slice(-count) : [];
  const [previous] = lastFew(1);
  const heldBack = lastFew(
    Math.min(OTHERS_BETWEEN, tokens.length - FEWEST_CANDIDATES),
  );
  const run = lastFew(LONGEST_RUN).filter((token) => token === previous);
  if (run.length === LONGEST_RUN && tokens.length > 1) heldBack.push(previous);
  const candidates = tokens.filter((token) => !heldBack.includes(token));

  const missed = stillMissed(attempts).filter((token) =>
    candidates.includes(token),
  );
  const overdue = missed.find(
    (token) => !lastFew(OTHERS_BEFORE_RETURN).includes(token),
  );
  if (overdue) return overdue;

  const partners = confusions
    .filter(({ pair }) => pair.includes(previous))
    .flatMap(({ pair }) => pair.filter((token) => token !== previous));
  const weightOf = (token: Token): number => {
    // A partner is worth hearing even when it is well known itself.
    const need = partners.includes(token)
      ? BOOST.confused * Math.max(needFor(token), needFor(previous) / 2)
      : needFor(token);
    return missed.includes(token) ? BOOST.missed * need : need;
  };
  // Among so few, need alone would give the answer away.
  const least =
    tokens.length <= FEWEST_CANDIDATES
      ? Math.max(...candidates.map(weightOf)) / 2
      : 0;
  return draw(candidates, (token) => Math.max(least, weightOf(token)), random);
}
