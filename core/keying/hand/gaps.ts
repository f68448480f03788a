import { mean } from './samples';

/** Gaps inside letters, between letters and between words. Pauses are in none. */
type GapKinds = readonly [number[], number[], number[]];

/** What is expected before any gap is seen. Lengths and spreads are logarithms. */
const KINDS = [
  { share: 0.6, overShorter: 0, doubt: Infinity, leastSpread: 0.15 },
  { share: 0.27, overShorter: Math.log(3.2), doubt: 0.45, leastSpread: 0.19 },
  { share: 0.1, overShorter: Math.log(2.3), doubt: 0.2, leastSpread: 0.19 },
] as const;
/** What a gap of no kind costs. */
const PAUSE_COST = -Math.log(0.002);
const STARTS = {
  shortestAt: [0.15, 0.4],
  letterGapRatio: [2.2, 3.3, 5, 9],
} as const;
const ROUNDS = 3;

interface Grouping {
  /** The negative logarithm of its probability. */
  readonly cost: number;
  readonly middles: readonly number[];
  /** For each gap its kind, or -1. */
  readonly kinds: readonly number[];
}

/** Gives each gap its likeliest kind, and moves each kind to its gaps. */
function regroup(
  logs: readonly number[],
  from: readonly number[],
  spreads: readonly number[],
): Grouping {
  let cost = 0;
  const rarities = KINDS.map(({ share }) => -Math.log(share));
  const kinds = logs.map((log) => {
    let best = { kind: -1, cost: PAUSE_COST };
    for (let kind = 0; kind < KINDS.length; kind++) {
      const own =
        rarities[kind] + ((log - from[kind]) / spreads[kind]) ** 2 / 2;
      if (own < best.cost) best = { kind, cost: own };
    }
    cost += best.cost;
    return best.kind;
  });
  const middles: number[] = [];
  KINDS.forEach(({ overShorter, doubt }, kind) => {
    const own = logs.filter((_, at) => kinds[at] === kind);
    const expected = (middles[kind - 1] ?? from[0]) + overShorter;
    const trust = own.length / (own.length + (spreads[kind] / doubt) ** 2);
    const shift = own.length > 0 ? trust * (mean(own) - expected) : 0;
    cost += (shift / doubt) ** 2 / 2;
    middles.push(expected + shift);
  });
  return { cost, middles, kinds };
}

/**
 * Sorts gaps into their kinds, by k-means that leans towards Morse's own ratios.
 * Without that lean, the long tail of a sloppy hand's shortest gaps passes for
 * its gaps between letters. `spread` is how much the hand's presses vary.
 */
export function groupGaps(
  sortedMs: readonly number[],
  spread: number,
): GapKinds {
  const logs = sortedMs.map((gapMs) => Math.log(gapMs));
  const spreads = KINDS.map(({ leastSpread }) => Math.max(leastSpread, spread));
  const groupings = STARTS.shortestAt.flatMap((share) =>
    STARTS.letterGapRatio.map((ratio) => {
      const mark = logs[Math.floor(share * logs.length)];
      const letter = mark + Math.log(ratio);
      let grouping = regroup(
        logs,
        [mark, letter, letter + KINDS[2].overShorter],
        spreads,
      );
      for (let round = 1; round < ROUNDS; round++) {
        grouping = regroup(logs, grouping.middles, spreads);
      }
      return grouping;
    }),
  );
  const [{ kinds }] = groupings.sort((a, b) => a.cost - b.cost);
  const of = (kind: number): number[] =>
    sortedMs.filter((_, at) => kinds[at] === kind);
  return [of(0), of(1), of(2)];
}
