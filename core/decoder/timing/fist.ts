/** The five kinds of length in Morse, as places in a fist's arrays. */
export const [DOT, DASH, GAP, LETTER_GAP, WORD_GAP] = [0, 1, 2, 3, 4];
const KINDS = 5;

/** What is known of one sender's timing: the state of a Kalman filter. */
export interface Fist {
  /** The logarithm of each kind's length in milliseconds, and their covariance. */
  readonly logMs: readonly number[];
  readonly covariance: readonly number[];
  /** The variance of the sender's lengths round their own means. */
  readonly unevenness: number;
  /** How many lengths it has learnt from, and the style that it started as. */
  readonly count: number;
  readonly style: number;
  /** A bit for each kind that it has met. */
  readonly kindsMet: number;
}

// How people send. `dots` has the five lengths. The rest are spreads, as shares:
//   own      of each length's mean by itself
//   gaps     of the means of all gaps together
//   spacing  of those of the two long gaps together
//   weight   of what is added to each mark and taken from each gap
//   jitter   of one length from the next, until the sender's own is learnt
//   slack    of one long gap from the next, on top of the jitter
// prettier-ignore
const STYLES = [
  { name: 'machine',    share: 0.42, dots: [1, 3, 1, 3, 7],        own: 0.03, gaps: 0,    spacing: 0.03, weight: 0.09, jitter: 0.03, slack: 0 },
  { name: 'Farnsworth', share: 0.12, dots: [1, 3, 1, 12, 28],      own: 0.04, gaps: 0,    spacing: 0.8,  weight: 0.09, jitter: 0.03, slack: 0 },
  { name: 'paddles',    share: 0.1,  dots: [1, 3, 1, 3.3, 7.5],    own: 0.06, gaps: 0,    spacing: 0.25, weight: 0.12, jitter: 0.03, slack: 0.2 },
  { name: 'hand',       share: 0.26, dots: [1, 3.1, 1, 3.6, 8.8],  own: 0.13, gaps: 0.05, spacing: 0.28, weight: 0.14, jitter: 0.13, slack: 0.1 },
  { name: 'tight',      share: 0.05, dots: [1, 3.2, 1, 2.1, 4.7],  own: 0.1,  gaps: 0.05, spacing: 0.08, weight: 0.14, jitter: 0.09, slack: 0.05 },
  { name: 'tapped',     share: 0.05, dots: [1, 4.2, 2.3, 7.5, 19], own: 0.13, gaps: 0.2,  spacing: 0.15, weight: 0.14, jitter: 0.13, slack: 0.1 },
];

/** Lengths follow Student's t, so one wild length misleads little. */
const FREEDOM = 6;
/** A sender's speed and habits move by this share of their jitter at each length. */
const DRIFT = { speed: 0.15 ** 2, own: 0.05 ** 2 };
const UNEVENNESS = { least: 0.02 ** 2, most: 0.28 ** 2, memory: 20 };

/** Every style of sender, with a dot within `spread` of `dotMs`, and its cost. */
export function unknownFists(
  dotMs: number,
  spread: number,
): { fist: Fist; cost: number }[] {
  return STYLES.map(
    ({ share, dots, own, gaps, spacing, weight, jitter }, style) => {
      const shift = dots.map(
        (length, kind) => ((kind < GAP ? 1 : -1) * weight) / length,
      );
      const covariance = dots.flatMap((_, a) =>
        dots.map(
          (__, b) =>
            spread ** 2 +
            shift[a] * shift[b] +
            (a === b ? own ** 2 : 0) +
            (a >= GAP && b >= GAP ? gaps ** 2 : 0) +
            (a > GAP && b > GAP ? spacing ** 2 : 0),
        ),
      );
      const logMs = dots.map((length) => Math.log(length * dotMs));
      return {
        fist: {
          logMs,
          covariance,
          unevenness: jitter ** 2,
          count: 0,
          style,
          kindsMet: 0,
        },
        cost: -Math.log(share),
      };
    },
  );
}

export function lengthMs(fist: Fist, kind: number): number {
  return Math.exp(fist.logMs[kind]);
}

/** The dot of the speed that is shown. Weight cancels out of it. */
export function dotMsOf(fist: Fist): number {
  return (
    (lengthMs(fist, DOT) + lengthMs(fist, DASH) + 2 * lengthMs(fist, GAP)) / 6
  );
}

/** Until it has met both marks, TTT at 15 WPM might be S at 5. */
export function knowsBothMarks({ kindsMet }: Fist): boolean {
  return ((kindsMet >> DOT) & (kindsMet >> DASH) & 1) === 1;
}

function varianceOf(
  fist: Fist,
  kind: number,
  ms: number,
  blurMs: number,
): number {
  const slack = kind > GAP ? STYLES[fist.style].slack : 0;
  const usualMs = lengthMs(fist, kind);
  const blur = (blurMs * blurMs) / (usualMs * Math.max(ms, usualMs));
  return (
    fist.covariance[kind * (KINDS + 1)] + fist.unevenness + slack * slack + blur
  );
}

/** In nats, how unlikely `ms` is for a length of that kind. */
export function lengthCost(
  fist: Fist,
  kind: number,
  ms: number,
  blurMs: number,
): number {
  const { log } = Math;
  const variance = varianceOf(fist, kind, ms, blurMs);
  const error = log(ms) - fist.logMs[kind];
  // Only a length can be wild, not a style: or any style could pass for any other.
  const freedom =
    (FREEDOM * variance) / (variance - fist.covariance[kind * (KINDS + 1)]);
  return (
    (log(2 * Math.PI * variance) +
      (freedom + 1) * log(1 + (error * error) / (freedom * variance))) /
    2
  );
}

/** The fist after one more length. */
export function learnLength(
  fist: Fist,
  kind: number,
  ms: number,
  blurMs: number,
): Fist {
  const { max, min } = Math;
  const kinds = KINDS;
  const { covariance: old, unevenness, count, style } = fist;
  const variance = varianceOf(fist, kind, ms, blurMs);
  const error = Math.log(ms) - fist.logMs[kind];
  const surprise = (error * error) / variance;
  const trust = (FREEDOM + 1) / (FREEDOM + surprise);
  const known = old[kind * (kinds + 1)];
  const widened = known + (variance - known) / min(1, trust);
  const drift = DRIFT.speed * unevenness;
  const logMs = fist.logMs.slice();
  const covariance = old.slice();
  for (let a = 0, at = 0, row = kind * kinds; a < kinds; a++) {
    const gain = old[row + a] / widened;
    logMs[a] += gain * error;
    covariance[at + a] += DRIFT.own * unevenness;
    for (let b = 0; b < kinds; b++)
      covariance[at++] += drift - gain * old[row + b];
  }
  const change =
    ((unevenness / variance) * (trust * surprise - 1)) /
    min(UNEVENNESS.memory, count / 2 + 3);
  return {
    logMs,
    covariance,
    unevenness: min(
      UNEVENNESS.most,
      max(UNEVENNESS.least, unevenness * (1 + change)),
    ),
    count: count + 1,
    style,
    kindsMet: fist.kindsMet | (1 << kind),
  };
}
