import { matches, type Column } from '@/core/exercise/alignment';
import type { Attempt, Session, Skill } from '@/core/records/history';

export const PASS_ACCURACY = 0.9;

const XP = { allRight: 200, passBonus: 20 } as const;

/** A prompt, as it was judged. */
export interface Answer {
  readonly columns: readonly Column[];
  /** The learner asked to hear the prompt again, or to see its pattern. */
  readonly helped: boolean;
  readonly answerMs: number | null;
}

export type Score = Pick<
  Session,
  'prompts' | 'correct' | 'accuracy' | 'xp' | 'errors'
>;

export function passes(accuracy: number | null): boolean {
  return accuracy !== null && accuracy >= PASS_ACCURACY;
}

export function attemptsOf(
  answers: readonly Answer[],
  skill: Skill,
): Attempt[] {
  return answers.flatMap(({ columns, helped, answerMs }) =>
    columns.flatMap(({ wanted: token, given: answered = null }) =>
      token ? { token, skill, answered, answerMs, helped } : [],
    ),
  );
}

/** Each answer's characters less its edit distance, and never under nothing. */
function countCorrect(answers: readonly Answer[]): number {
  return answers.reduce((sum, { columns }) => {
    const extra = columns.filter(({ wanted }) => !wanted).length;
    return sum + Math.max(0, columns.filter(matches).length - extra);
  }, 0);
}

/** The XP of the answers alone, in an exercise of so many characters. */
export function answerXp(
  answers: readonly Answer[],
  characters: number,
): number {
  const paid = countCorrect(answers.filter(({ helped }) => !helped));
  return Math.round((XP.allRight * paid) / characters);
}

export function scoreOf(answers: readonly Answer[]): Score {
  const errors: Record<string, number> = {};
  let prompts = 0;
  for (const { wanted, given } of answers.flatMap(({ columns }) => columns)) {
    if (!wanted) continue;
    prompts++;
    if (given !== wanted) errors[wanted] = (errors[wanted] ?? 0) + 1;
  }
  const correct = countCorrect(answers);
  const accuracy = correct / prompts;
  const xp = answerXp(answers, prompts) + (passes(accuracy) ? XP.passBonus : 0);
  return { prompts, correct, accuracy, xp, errors };
}
