import { HOP_MS } from '../dsp/spectrogram';
import { clamp } from '../math';

/** Running totals over a channel's hops. Two of them describe the time between. */
export interface Totals {
  readonly ms: number;
  /** Of the log odds that the key is down. */
  readonly logOdds: number;
  /** Of the same, with each hop counted for what it adds to those before. */
  readonly evidence: number;
  /** Of the log odds that there is a sender on this pitch at all. */
  readonly presence: number;
  /** Of the meter's level and of its floor, as powers. */
  readonly power: number;
  readonly floor: number;
}

/** A moment at which the key may have moved. The timing decides whether it did. */
export interface Edge extends Totals {
  readonly down: boolean;
  /** How far out its time may be. */
  readonly blurMs: number;
  /** The highest level over the floor since the edge before, as a power. */
  readonly headroom: number;
}

interface EdgeFinder {
  /** Every edge up to here has been found. */
  totals(): Totals;
  add(
    logOdds: number,
    presence: number,
    power: number,
    floor: number,
  ): Edge | null;
}

/** No one hop is trusted further than this. */
const SUREST = 6;
/** A bump or a dip that passes this is offered too, though it is unlikely. */
const DOUBTFUL = 3;
/** Hops overlap, so each one after a change says less that is new than the last. */
const NEWS = { first: 1.2, kept: 0.8, least: 0.25 };
/** An edge is judged by this many hops on either side. */
const SIDE = 3;
/** The doubt that a perfect edge leaves in its hops, and what more of it means. */
const BLUR = { leastDoubt: 0.4, leastMs: 3, msPerDoubt: 20 };

function blurOf(window: Float32Array): number {
  const doubt = window.reduce(
    (total, logOdds) => total + 0.5 / (1 + Math.cosh(logOdds)),
    0,
  );
  return BLUR.leastMs + BLUR.msPerDoubt * Math.max(0, doubt - BLUR.leastDoubt);
}

export function createEdgeFinder(fromHop: number): EdgeFinder {
  const [odds, powers, floors] = [-SUREST, 0, 0].map((value) =>
    new Float32Array(2 * SIDE).fill(value),
  );
  let count = 0;
  let news = NEWS.least;
  let [logOdds, evidence, presence, power, floor, headroom] = [
    0, 0, 0, 0, 0, 0,
  ];

  const totals = (): Totals => ({
    ms: (fromHop + count - 1 - SIDE) * HOP_MS,
    logOdds,
    evidence,
    presence,
    power,
    floor,
  });

  return {
    totals,
    add(nextOdds, nextPresence, nextPower, nextFloor) {
      const newest = count++ % odds.length;
      const at = (newest + SIDE) % odds.length;
      odds[newest] = clamp(nextOdds, -SUREST, SUREST);
      powers[newest] = nextPower;
      floors[newest] = nextFloor;
      const before = odds[at];
      const after = odds[(at + 1) % odds.length];
      logOdds += before;
      evidence += news * before;
      news =
        before > 0 === after > 0
          ? Math.max(NEWS.least, NEWS.kept * news)
          : NEWS.first;
      presence += clamp(nextPresence, -SUREST, SUREST);
      power += powers[at];
      floor += floors[at];
      if (powers[at] > headroom * floors[at])
        headroom = powers[at] / floors[at];

      const level =
        before > 0 !== after > 0 ? 0 : before > 0 ? DOUBTFUL : -DOUBTFUL;
      if (before > level === after > level) return null;
      if (level !== 0 && odds.some((value) => value * level < 0)) return null;
      const sofar = totals();
      const edge = {
        ...sofar,
        ms: sofar.ms + (HOP_MS * (level - before)) / (after - before),
        down: after > before,
        blurMs: blurOf(odds),
        headroom,
      };
      headroom = 0;
      return edge;
    },
  };
}
