export const PASS_ACCURACY = 0.9;

const XP = { rightAnswer: 10, passBonus: 20 } as const;

export interface Answer {
  readonly char: string;
  readonly right: boolean;
  /** The learner asked to hear the prompt again. */
  readonly replayed: boolean;
}

export interface Score {
  readonly prompts: number;
  readonly correct: number;
  readonly accuracy: number;
  readonly xp: number;
  readonly errors: Readonly<Record<string, number>>;
}

export function passes(accuracy: number): boolean {
  return accuracy >= PASS_ACCURACY;
}

/** The XP of the answers alone, without the bonus. */
export function answerXp(answers: readonly Answer[]): number {
  const paid = answers.filter(({ right, replayed }) => right && !replayed);
  return XP.rightAnswer * paid.length;
}

export function scoreOf(answers: readonly Answer[]): Score {
  const errors: Record<string, number> = {};
  for (const { char, right } of answers) {
    if (!right) errors[char] = (errors[char] ?? 0) + 1;
  }
  const correct = answers.filter(({ right }) => right).length;
  const accuracy = correct / answers.length;
  const xp = answerXp(answers) + (passes(accuracy) ? XP.passBonus : 0);
  return { prompts: answers.length, correct, accuracy, xp, errors };
}
