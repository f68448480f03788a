import {
  DIGITS,
  LETTERS,
  marksOf,
  patternOf,
  PROSIGNS,
  PUNCTUATION,
  type Token,
} from '@/core/morse/table';

import { sum } from '../math';

/** A node is its pattern in binary, after a leading 1. A dash is a 1. */
export const ROOT = 1;
/** Every pattern that is too long for the table ends up here. */
const BEYOND = 1024;

/** How often each kind of token is sent. No word or language is assumed. */
const SHARES = [
  [LETTERS, 0.82],
  [DIGITS, 0.14],
  [PUNCTUATION, 0.03],
  [PROSIGNS, 0.007],
] as const;
/** The share of each unknown pattern, and what each mark beyond the table costs. */
const UNKNOWN = { ofFourMarks: 3e-4, perMark: 0.3 };

export function childOf(node: number, dash: boolean): number {
  return Math.min(BEYOND, 2 * node + Number(dash));
}

/** The code gives its shortest patterns to the commonest letters. */
function brevityOf(token: Token): number {
  return 0.65 ** patternOf(token).length;
}

const ownShares = Array.from(
  { length: BEYOND + 1 },
  (_, node) =>
    UNKNOWN.ofFourMarks * UNKNOWN.perMark ** (Math.floor(Math.log2(node)) - 4),
);
ownShares[ROOT] = 0;
for (const [tokens, share] of SHARES) {
  const all = sum(tokens.map(brevityOf));
  for (const token of tokens) {
    const node = marksOf(patternOf(token)).reduce(
      (parent, mark) => childOf(parent, mark === '-'),
      ROOT,
    );
    ownShares[node] = (share * brevityOf(token)) / all;
  }
}
const branchShares = [...ownShares];
for (let node = BEYOND - 1; node > ROOT; node--)
  branchShares[node >> 1] += branchShares[node];

/** In nats, how unlikely it is that a letter goes on from `node` with this mark. */
export function markCost(node: number, dash: boolean): number {
  return -Math.log(
    node === BEYOND
      ? UNKNOWN.perMark
      : branchShares[childOf(node, dash)] / branchShares[node],
  );
}

/** In nats, how unlikely it is that a letter ends at `node`. */
export function endCost(node: number): number {
  return -Math.log(ownShares[node] / branchShares[node]);
}
