import { statsAfter } from '@/core/course/charStats';
import { confusionsIn } from '@/core/course/confusions';
import { newestAt } from '@/core/course/curriculum';
import { statsIn } from '@/core/course/mastery';
import { FORMS, tokensOf, type Plan } from '@/core/course/plan';
import { attemptsOf, type Answer } from '@/core/course/scoring';
import type { Token } from '@/core/morse/table';
import type { CharStat } from '@/core/records/history';

import { draw, type Random } from './chance';
import { needOf } from './need';
import { LONGEST_RUN, nextCharacter, type Situation } from './sequence';
import { nextWords, type Prompt } from './words';

/** Gives an exercise's next prompt, in the light of its answers so far. */
export type PromptSource = (answers: readonly Answer[]) => Prompt;

/** Which of a Lesson's prompts are its newest character: half, in short runs. */
function newestPlaces(random: Random): boolean[] {
  const { prompts } = FORMS.lesson;
  const places: boolean[] = [];
  const left = (side: boolean): number =>
    prompts / 2 - places.filter((place) => place === side).length;
  const weightOf = (side: boolean): number => {
    const run = places.length - places.lastIndexOf(!side);
    const othersFit = left(!side) <= LONGEST_RUN * left(side);
    return run <= LONGEST_RUN && othersFit ? left(side) : 0;
  };
  while (places.length < prompts) {
    places.push(draw([true, false], weightOf, random));
  }
  return places;
}

export function promptSource(
  plan: Plan,
  history: readonly CharStat[],
  now: Date,
  random: Random,
): PromptSource {
  const { skill, unit } = FORMS[plan.kind];
  const isLesson = plan.kind === 'lesson';
  const newest = isLesson ? newestPlaces(random) : [];
  const tokens = isLesson ? tokensOf(plan).slice(0, -1) : tokensOf(plan);
  const [before, reading] = [statsIn(history, skill), statsIn(history, 'read')];

  function situationAfter(answers: readonly Answer[]): Situation {
    const attempts = attemptsOf(answers, skill);
    const stats = statsAfter(before, attempts, now);
    const needs = new Map(
      tokens.map((token) => {
        // A Lesson names each sound, which helps with what is hard to read.
        const read = isLesson && reading.get(token);
        const own = needOf(stats.get(token), now);
        return [token, read ? own + needOf(read, now) : own];
      }),
    );
    const needFor = (token: Token): number => needs.get(token) ?? 0;
    return { tokens, needFor, confusions: confusionsIn(stats), attempts };
  }

  return (answers) => {
    const situation = situationAfter(answers);
    if (unit === 'word') {
      const usedTexts = answers.map(({ columns }) =>
        columns.map(({ wanted }) => wanted).join(''),
      );
      return nextWords(situation, usedTexts, random);
    }
    const token = newest[answers.length]
      ? newestAt(plan.level)
      : nextCharacter(situation, random);
    return { target: [token], material: 'character' };
  };
}
