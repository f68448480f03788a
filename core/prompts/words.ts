import { COURSE_CHARACTERS } from '@/core/course/curriculum';
import { signsOf, type Sendable } from '@/core/morse/signs';
import type { Token } from '@/core/morse/table';

import { callSign, canSpell } from './callSigns';
import { draw, pick, type Random } from './chance';
import { contactPhrase, type Meaning } from './phrases';
import type { Situation } from './sequence';
import { COMMON_WORDS } from './wordList';

export interface Prompt {
  readonly target: readonly Sendable[];
  readonly material: 'character' | 'group' | 'word' | 'callSign' | 'phrase';
  readonly meaning?: Meaning;
}

/** What each prompt is to be. Each gives way to the next simpler material. */
// prettier-ignore
const ROTA: readonly Prompt['material'][] = [
  'word', 'group', 'callSign', 'word', 'phrase',
  'word', 'group', 'phrase', 'callSign', 'phrase',
];

const GROUP_LENGTHS = [3, 4, 4, 5];
/** From fewer, a word could be told by its first letter. */
const FEWEST_WORDS = 5;

function group({ tokens, needFor }: Situation, random: Random): Token[] {
  const drawn: Token[] = [];
  const length = pick(GROUP_LENGTHS, random);
  while (drawn.length < length) {
    // Else the neediest character would fill the group.
    const heldBack = tokens.length > 3 ? drawn.slice(-2) : [];
    const others = tokens.filter((token) => !heldBack.includes(token));
    drawn.push(draw(others, (token) => Math.sqrt(needFor(token)), random));
  }
  return drawn;
}

/** A prompt of Words, made only of the situation's characters. */
export function nextWords(
  situation: Situation,
  usedTexts: readonly string[],
  random: Random,
): Prompt {
  const { tokens, needFor } = situation;
  const wanted = ROTA[usedTexts.length % ROTA.length];
  const call =
    wanted === 'callSign' || wanted === 'phrase'
      ? callSign(situation, random)
      : null;
  const knowsAll = COURSE_CHARACTERS.every((token) => tokens.includes(token));
  if (call && wanted === 'phrase' && knowsAll) {
    const { text, meaning } = contactPhrase(call, random);
    return { target: signsOf(text), material: wanted, meaning };
  }
  if (call && wanted === 'callSign') {
    return { target: signsOf(call), material: wanted };
  }
  const words = COMMON_WORDS.filter(
    (word) =>
      wanted !== 'group' && canSpell(word, tokens) && !usedTexts.includes(word),
  );
  if (words.length < FEWEST_WORDS) {
    return { target: group(situation, random), material: 'group' };
  }
  const meanNeed = (word: string): number =>
    ([...word] as Token[]).reduce((sum, token) => sum + needFor(token), 0) /
    word.length;
  return { target: signsOf(draw(words, meanNeed, random)), material: 'word' };
}
