import { DIGITS, LETTERS, type Token } from '@/core/morse/table';

import { draw, pick, type Random } from './chance';
import type { Situation } from './sequence';

/** Countries' prefixes that amateurs are given. */
const PREFIXES =
  `K W N AA AB AK KA KB KC KM KR WA WB WM NA NM VE VA VK ZL ZS G M GM MM GW MW EI
  F DL DK DJ PA ON OZ OH OK OM OE SM SP SV LA LU LZ LY I IK IZ EA CT HB HA JA JH JR UA RA UR
  YO YU YB PY XE CE VU TA 4X 9A 9M`.split(/\s+/);

const SUFFIX_LENGTHS = [2, 2, 3, 3, 3];

/** Whether the text holds only these characters, and spaces. */
export function canSpell(text: string, tokens: readonly string[]): boolean {
  return [...text].every((char) => char === ' ' || tokens.includes(char));
}

/** A prefix, a digit and a suffix. Null if the characters allow none. */
export function callSign(
  { tokens, needFor }: Situation,
  random: Random,
): string | null {
  const prefixes = PREFIXES.filter((prefix) => canSpell(prefix, tokens));
  const digits = DIGITS.filter((digit) => tokens.includes(digit));
  const letters = LETTERS.filter((letter) => tokens.includes(letter));
  if (prefixes.length === 0 || digits.length === 0) return null;
  const byNeed = (from: readonly Token[]): Token => draw(from, needFor, random);
  const suffix = Array.from({ length: pick(SUFFIX_LENGTHS, random) }, () =>
    byNeed(letters),
  );
  return [pick(prefixes, random), byNeed(digits), ...suffix].join('');
}
