import type { Band } from './band';
import { clamp, dbOf, median, ramp, TINY } from './math';
import { FRAME_MS } from './reading';
import type { WeighedPulse } from './weigh';

const { max, min } = Math;

/** Clicks are faint: they need a tone this many times above the floor. */
const LEAST_HEADROOM = 80;
/** A click has this many times the power of the frames before it. */
const LEAST_RISE = 1.5;
/** Against a typical click: smaller rises are none, larger ones are sure. */
const CLICK_SIZE = { none: 0.15, sure: 0.6 };
/** Rises under this share of the largest say nothing of the typical click. */
const MINOR_RISE = 1 / 6;
/** Even a lively room's echo dies this fast, and at least this far. */
const ECHO = { dbPerMs: 0.07, depthDb: 24 };
/** Echo may cancel a held tone by this much, but hardly by that much. */
const CANCEL_DB = { often: 15, never: 30 };
/** The level after a click is compared with this many frames before it. */
const LOOK_BACK_FRAMES = 6;
/** In nats: what a clear click is worth, and what moving the key costs. */
const SURE = 6;
const MOVE_COST = 1.5;

interface Click {
  /** In frames from the band's start. */
  readonly at: number;
  /** The cost of reading through it as if the key had not moved. */
  readonly weight: number;
}

function findClicks(splash: Float32Array): Click[] {
  const places: number[] = [];
  const sizes: number[] = [];
  for (let i = 2; i < splash.length - 1; i++) {
    const before = splash[i - 1];
    const after = splash[i + 1];
    if (splash[i] < before || splash[i] <= after) continue;
    const base = min(before, splash[i - 2]);
    if (splash[i] < LEAST_RISE * base) continue;
    const total = before + splash[i] + after;
    places.push(i + (after - before) / total);
    sizes.push(total - 3 * base);
  }
  const top = max(...sizes);
  const typical = median(
    sizes.filter((size) => size > top * MINOR_RISE),
    top,
  );
  return places
    .map((at, i) => ({
      at,
      weight: SURE * ramp(sizes[i] / typical, CLICK_SIZE.none, CLICK_SIZE.sure),
    }))
    .filter(({ weight }) => weight > 0);
}

function peakOf(level: Float32Array, first: number, last: number): number {
  let peak = TINY;
  for (let i = max(0, first); i <= last; i++) {
    if (level[i] > peak) peak = level[i];
  }
  return peak;
}

/** One way to read the clicks so far, as a list that runs backwards. */
interface KeyPath {
  readonly cost: number;
  readonly down: boolean;
  readonly before?: KeyPath;
}

function follow(
  same: KeyPath,
  other: KeyPath,
  click: Click,
  cost: number,
): KeyPath {
  const stay = same.cost + click.weight;
  const move = other.cost + MOVE_COST;
  return {
    cost: cost + min(stay, move),
    down: same.down,
    before: stay < move ? same : other,
  };
}

/**
 * Whether the key is down after each click. Clicks alternate; sound that dies
 * away was a gap, and sound that lasts longer than an echo was a mark.
 */
function keyStates(level: Float32Array, clicks: readonly Click[]): boolean[] {
  let up: KeyPath = { cost: 0, down: false };
  let down: KeyPath = { cost: SURE / 2, down: true };
  clicks.forEach((click, i) => {
    const next = clicks[i + 1]?.at ?? level.length;
    const last = max(Math.ceil(click.at), Math.floor(next - 1));
    const peak = peakOf(level, Math.floor(click.at) - LOOK_BACK_FRAMES, last);
    const fallDb = dbOf(peak / peakOf(level, last - 1, last));
    const echoDb = min(
      ECHO.depthDb,
      ECHO.dbPerMs * FRAME_MS * (last - click.at - 1),
    );
    const cancelled = ramp(fallDb, CANCEL_DB.often, CANCEL_DB.never);
    const released = follow(
      up,
      down,
      click,
      clamp((echoDb - fallDb) / 2, 0, 2 * SURE),
    );
    down = follow(down, up, click, 2 * SURE * cancelled);
    up = released;
  });
  const states: boolean[] = [];
  for (
    let path = up.cost <= down.cost ? up : down;
    path.before;
    path = path.before
  ) {
    states.push(path.down);
  }
  return states.reverse();
}

/**
 * Far from the source, echo can cancel a tone or outlast it, so that its level
 * says little. The clicks of the key going down and up still arrive first and
 * on time, over many frequencies at once. This takes the pulses from them.
 */
export function pulsesFromClicks(
  { level, floor, noiseGain, from }: Band,
  splash: Float32Array,
  line: Float32Array,
): WeighedPulse[] {
  if (!level.some((value, i) => value > LEAST_HEADROOM * floor[i])) return [];
  const clicks = findClicks(splash);
  const states = keyStates(level, clicks);
  return clicks.flatMap(({ at }, i) => {
    if (!states[i] || states[i - 1]) return [];
    const release = states.indexOf(false, i);
    const end = release < 0 ? level.length - 1 : clicks[release].at;
    const first = Math.ceil(at);
    const last = max(first, Math.floor(end));
    const peak = peakOf(level, first, last);
    const top = max(first, level.indexOf(peak, first));
    const pulse = {
      startMs: FRAME_MS * (from + at),
      endMs: FRAME_MS * (from + end),
      first,
      last,
      level: peak,
      noise: floor[top] * noiseGain,
      loud: peak > floor[top] * line[top],
      open: release < 0,
    };
    return [{ pulse, down: SURE, upBefore: SURE }];
  });
}
