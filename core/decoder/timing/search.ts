import { dotMsAt } from '@/core/morse/timing';

import type { Edge, Totals } from '../detect/edges';
import type { MarkEvidence } from '../detect/matchedFilter';

import { endCost } from './codeTree';
import {
  DASH,
  dotMsOf,
  GAP,
  knowsBothMarks,
  lengthMs,
  LETTER_GAP,
  unknownFists,
} from './fist';
import {
  blurBetween,
  gapSteps,
  letterLimitMs,
  markSteps,
  startPath,
  takeStep,
  type Path,
} from './paths';

/** This many paths are kept, while they are within this many nats of the best. */
const BEAM = { width: 32, nats: 14 };
/** The detector's odds have already paid this much for there being a mark. */
const MARK_REFUND = 1.5;
/** What it costs to take the next mark for another sender's, or another speed. */
const NEW_SENDER_COST = 7;
/** A sender is first taken to be near 15 WPM, or nearer still to the last one. */
const USUAL_DOT_MS = dotMsAt(15);
const NEW_FISTS = unknownFists(USUAL_DOT_MS, 0.55);
const KNOWN_SPEED_SPREAD = 0.1;
/** Where the marks leave the speed open, this pulls the choice to the expected one. */
const AMBIGUITY_COST = 4;
/** Enough for the longest opening that the squelch holds back. */
const MARKS_KEPT = 100;

interface TimingSearch {
  add(edge: Edge): void;
  /** The likeliest reading, given no edge since the last up to `now`. */
  best(now: Totals): Path | undefined;
}

/** A path that is only built if it is good enough to keep. */
interface Offer {
  readonly rank: number;
  build(): Path;
}

/** What a path that has not moved by `now` is already sure to pay when it does. */
function overdueCost(path: Path, now: Totals): number {
  const { edge, fist, node } = path;
  const ms = now.ms - edge.ms;
  if (!edge.down) return ms > letterLimitMs(fist) ? endCost(node) : 0;
  return ms > lengthMs(fist, DASH)
    ? Math.max(0, markSteps(path, ms, edge.blurMs)[DASH].cost)
    : 0;
}

/** Whether the future will treat two paths alike, so that the dearer can go. */
function alike(a: Path, b: Path): boolean {
  return (
    a.edge === b.edge &&
    a.node === b.node &&
    a.fist.style === b.fist.style &&
    Math.abs(a.fist.logMs[DASH] - b.fist.logMs[DASH]) < 0.15 &&
    Math.abs(a.fist.logMs[LETTER_GAP] - b.fist.logMs[LETTER_GAP]) < 0.2 &&
    (a.fist.count === 0) === (b.fist.count === 0)
  );
}

function cheapest(
  paths: readonly Path[],
  costOf: (path: Path) => number,
): Path | undefined {
  const costs = paths.map(costOf);
  return paths[costs.indexOf(Math.min(...costs))];
}

function survivors(offers: Offer[]): Path[] {
  const limit = Math.min(...offers.map(({ rank }) => rank)) + BEAM.nats;
  const kept: Path[] = [];
  offers
    .filter(({ rank }) => rank < limit)
    .sort((a, b) => a.rank - b.rank)
    .some(({ build }) => {
      const path = build();
      if (!kept.some((other) => alike(path, other))) kept.push(path);
      return kept.length === BEAM.width;
    });
  return kept;
}

function forgetOldMarks({ last }: Path): void {
  let mark = last;
  for (let count = 1; mark && count < MARKS_KEPT; count++) mark = mark.before;
  // Half a letter would read as another.
  for (let count = 0; mark?.gap === GAP && count < MARKS_KEPT; count++)
    mark = mark.before;
  if (mark) mark.before = null;
}

/**
 * A beam search over which edges are real and what the lengths between them
 * mean. Each path learns the sender's fist as it goes, so a wrong first guess
 * at the speed just loses to a better one.
 */
export function createTimingSearch(
  evidenceOf: MarkEvidence,
  knownDotMs?: number,
): TimingSearch {
  const firstFists = [
    ...NEW_FISTS,
    ...(knownDotMs ? unknownFists(knownDotMs, KNOWN_SPEED_SPREAD) : []),
  ];
  let paths: Path[] = [];
  let edges = 0;

  /** A path's cost with the evidence of the sound up to `now`. */
  function costAt({ cost, edge }: Path, now: Totals): number {
    return edge.down ? cost - MARK_REFUND - evidenceOf(edge, now) : cost;
  }

  function ambiguityCost({ fist }: Path): number {
    if (knowsBothMarks(fist)) return 0;
    return (
      AMBIGUITY_COST *
      Math.min(1, Math.log(dotMsOf(fist) / (knownDotMs ?? USUAL_DOT_MS)) ** 2)
    );
  }

  function newSenders(edge: Edge): Offer[] {
    const closedCost = ({ cost, node }: Path): number =>
      cost + endCost(node) + NEW_SENDER_COST;
    const before = cheapest(
      paths.filter(
        (path) =>
          !path.edge.down && edge.ms - path.edge.ms > letterLimitMs(path.fist),
      ),
      closedCost,
    );
    // A reading with no marks at all costs nothing.
    const cost = Math.min(0, before ? closedCost(before) : 0);
    const last = cost < 0 && before ? before.last : null;
    return (last ? NEW_FISTS : firstFists).map((style) => ({
      rank: cost + style.cost,
      build: () => startPath(edge, style.fist, cost + style.cost, last),
    }));
  }

  return {
    add(edge) {
      const offers = edge.down ? newSenders(edge) : [];
      paths.forEach((path) => {
        const cost = costAt(path, edge);
        path.headroom = Math.max(path.headroom, edge.headroom);
        offers.push({
          rank: cost + overdueCost(path, edge),
          build: () => path,
        });
        if (path.edge.down === edge.down) return;
        const steps = (edge.down ? gapSteps : markSteps)(
          path,
          edge.ms - path.edge.ms,
          blurBetween(path.edge, edge),
        );
        steps.forEach((step) => {
          const rank = cost + step.cost;
          offers.push({
            rank,
            build: () => takeStep(path, edge, { kind: step.kind, cost: rank }),
          });
        });
      });
      paths = survivors(offers);
      if (++edges % (MARKS_KEPT / 4) === 0) paths.forEach(forgetOldMarks);
    },
    best: (now) =>
      cheapest(
        paths,
        (path) =>
          costAt(path, now) + overdueCost(path, now) + ambiguityCost(path),
      ),
  };
}
