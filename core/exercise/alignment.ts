import type { Token } from '@/core/morse/table';

/** One place of an answer, set under the text. */
export interface Column {
  /** Absent where the answer has a character too many. */
  readonly wanted?: Token;
  /** Absent where the answer left one out. Null is an unknown pattern. */
  readonly given?: Token | null;
}

/** Just over a gap's cost: of two equally short edits, more characters match. */
const SWAP_COST = 1001;
const GAP_COST = 1000;

/** Lines an answer up with its text, by the fewest edits. */
export function align(
  wanted: readonly Token[],
  given: readonly (Token | null)[],
): Column[] {
  // costs[w][g] turns what is left of `wanted` from w into `given` from g.
  const costs = Array.from({ length: wanted.length + 2 }, () =>
    Array<number>(given.length + 2).fill(Infinity),
  );
  const paired = (w: number, g: number): number =>
    costs[w + 1][g + 1] + (wanted[w] === given[g] ? 0 : SWAP_COST);
  for (let w = wanted.length; w >= 0; w--) {
    for (let g = given.length; g >= 0; g--) {
      const gapped = GAP_COST + Math.min(costs[w + 1][g], costs[w][g + 1]);
      const atEnd = w === wanted.length && g === given.length;
      costs[w][g] = atEnd ? 0 : Math.min(paired(w, g), gapped);
    }
  }
  const columns: Column[] = [];
  for (let w = 0, g = 0; w < wanted.length || g < given.length;) {
    if (costs[w][g] === paired(w, g)) {
      columns.push({ wanted: wanted[w++], given: given[g++] });
    } else if (costs[w][g] === GAP_COST + costs[w + 1][g]) {
      columns.push({ wanted: wanted[w++] });
    } else {
      columns.push({ given: given[g++] });
    }
  }
  return columns;
}

export function matches({ wanted, given }: Column): boolean {
  return wanted === given;
}
