import type { Band } from './band';
import { amplitudeOf, clamp, dbOf, ramp, TINY } from './math';
import type { Pulse } from './pulses';

const { max, min, sqrt } = Math;

/** A pulse with the evidence that it is part of a mark, in nats. */
export interface WeighedPulse {
  readonly pulse: Pulse;
  /** For the key being down during the pulse. */
  readonly down: number;
  /** For the key being up between the previous pulse and this one. */
  readonly upBefore: number;
}

/** How like one plain tone a stretch of the band is. */
export interface Purity {
  /** Its power over the power beside it. Knocks and hiss have none. */
  readonly standoutDb: number;
  /** 1 when it holds its pitch, about 0 for noise, voices and bird calls. */
  readonly steadiness: number;
}

const PUREST_DB = 40;

export function purityOf(band: Band, first: number, last: number): Purity {
  const { level, beside, turnRe, turnIm, smoothing, tuning } = band;
  const lag = min(first, smoothing >> 1);
  let own = TINY;
  let around = TINY;
  let re = 0;
  let im = 0;
  let size = TINY;
  for (let i = first; i <= last; i++) {
    own += level[i] * level[i];
    around += beside[i - lag];
    if (i === first && first < last) continue;
    const x = turnRe[i - lag];
    const y = turnIm[i - lag];
    re += x;
    im += y;
    size += sqrt(x * x + y * y);
  }
  return {
    standoutDb: min(PUREST_DB, dbOf(own / around) / 2),
    steadiness: (tuning.mode === 'wide' ? sqrt(re * re + im * im) : re) / size,
  };
}

/** How fast a tone may fade between marks, and how fast impure sound may. */
const FADE_DB_PER_MS = { pure: 0.022, impure: 0.003 };
/** Echo and uneven keying make levels this uncertain, even with no noise. */
const LEVEL_DOUBT = 0.28;
const MOST_EVIDENCE = 8;
const HOPELESS = -2;
/** Half of the noise's power moves a tone's level; the rest turns its phase. */
const NOISE_IN_PHASE = 0.4;
/** What it costs a pulse to be no louder than the sound beside it. */
const BROADBAND_COST = 4;
/** Fades count from the middle of a short mark, not from its edge. */
const FADE_HEAD_START_MS = 60;
/** Even an impure pulse sets the peak at this share of its level. */
const LEAST_TRUST = 0.1;

/** For each pulse, the highest of `peaksDb` nearby, less a fade with time. */
function nearbyPeaksDb(
  pulses: readonly Pulse[],
  peaksDb: readonly number[],
  fadeDbPerMs: number,
): number[] {
  const near = [...peaksDb];
  const fade = (i: number): number =>
    fadeDbPerMs *
    (pulses[i].startMs - pulses[i - 1].endMs + FADE_HEAD_START_MS);
  for (let i = 1; i < near.length; i++) {
    near[i] = max(near[i], near[i - 1] - fade(i));
  }
  for (let i = near.length - 1; i > 0; i--) {
    near[i - 1] = max(near[i - 1], near[i] - fade(i));
  }
  return near;
}

/** The evidence for a tone of `reference` against none, over some frames. */
function toneEvidence(
  { level, smoothing }: Band,
  first: number,
  last: number,
  reference: number,
  noise: number,
): number {
  let total = 0;
  for (let i = first; i <= last; i++) {
    total += min(1, level[i] / reference) - 0.5;
  }
  const variance =
    LEVEL_DOUBT ** 2 +
    (NOISE_IN_PHASE * smoothing * noise ** 2) / reference ** 2;
  return clamp(total / variance, -MOST_EVIDENCE, MOST_EVIDENCE);
}

/** Folds pulses that could never be marks into the gaps round them. */
function withoutHopeless(pulses: readonly WeighedPulse[]): WeighedPulse[] {
  const kept: WeighedPulse[] = [];
  let up = 0;
  for (const { pulse, down, upBefore } of pulses) {
    up += upBefore;
    if (down < HOPELESS) {
      up -= down;
    } else {
      kept.push({ pulse, down, upBefore: up });
      up = 0;
    }
  }
  return kept;
}

/**
 * Weighs each pulse against the tone's own recent peak. Echo and other sounds
 * fall short of it; a pure tone is allowed to have faded.
 */
export function weighPulses(
  band: Band,
  pulses: readonly Pulse[],
): WeighedPulse[] {
  const purities = pulses.map(({ first, last }) => purityOf(band, first, last));
  const trustedDb = pulses.map(({ level, first, last }, i) => {
    const { standoutDb, steadiness } = purities[i];
    const trust =
      ramp(standoutDb, 0, 6) *
      ramp(steadiness, 0, 0.8) *
      ramp(last - first, -1, 2);
    return dbOf(level * max(LEAST_TRUST, trust));
  });
  const ifPure = nearbyPeaksDb(pulses, trustedDb, FADE_DB_PER_MS.pure);
  const ifImpure = nearbyPeaksDb(pulses, trustedDb, FADE_DB_PER_MS.impure);
  const references = pulses.map((pulse, i) => {
    const { standoutDb, steadiness } = purities[i];
    const pure = ramp(standoutDb, 8, 14) * ramp(steadiness, 0.9, 0.98);
    return amplitudeOf(pure * ifPure[i] + (1 - pure) * ifImpure[i]);
  });
  const weighed = pulses.map((pulse, i) => {
    const { first, last, noise, level } = pulse;
    const previous = pulses[max(0, i - 1)];
    const reference = references[i];
    const between = min(
      max(level, reference),
      max(previous.level, references[max(0, i - 1)]),
    );
    const broadband = BROADBAND_COST * ramp(purities[i].standoutDb, 5, 0);
    return {
      pulse,
      down: toneEvidence(band, first, last, reference, noise) - broadband,
      upBefore: -toneEvidence(
        band,
        previous.last + 1,
        first - 1,
        between,
        noise,
      ),
    };
  });
  return withoutHopeless(weighed);
}
