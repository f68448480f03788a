import type { Channel } from './channel';
import { chooseLetters, type Chosen } from './choice';
import {
  HOP_MS,
  HOPS_PER_BLOCK,
  RING_MASK,
  type Spectrogram,
} from './dsp/spectrogram';
import { sum } from './math';
import type { Reading } from './reading';
import { demandsAt, SENSITIVITY } from './sensitivity';

/** Advice is about this much of the latest sound. */
const RECENT_MS = 8000;
/** It takes this many marks, gained or lost, to be worth moving the slider. */
const LEAST_MARKS = 4;
/** A tone has this share of all the power, in this many of the recent blocks. */
const TONE = { share: 0.6, blocks: 6 };
/** Morse has shown itself by this long after its tone began. */
const GRACE_HOPS = 4500 / HOP_MS;

export type Advised = Pick<Reading, 'advice' | 'advisedSensitivity'>;

export const NO_ADVICE: Advised = { advice: null, advisedSensitivity: null };

function marksIn(chosen: readonly Chosen[]): number {
  return sum(chosen.map(({ letter }) => letter.marks.length));
}

/** Whether a channel has had a pure tone of late, and for long enough to be read. */
function hasTone(
  { hops, ring }: Spectrogram,
  { levels, fromHop }: Channel,
): boolean {
  const { line } = demandsAt(SENSITIVITY.min);
  const tonal: number[] = [];
  for (
    let hop = Math.max(fromHop, hops - RECENT_MS / HOP_MS);
    hop < hops;
    hop += HOPS_PER_BLOCK
  ) {
    const at = hop & RING_MASK;
    const power = levels.ridge[at];
    if (power > TONE.share * ring[at].total && power > line * levels.floor[at])
      tonal.push(hop);
  }
  return tonal.length >= TONE.blocks && hops - tonal[0] > GRACE_HOPS;
}

/** Tries other settings on the latest sound, so that advice is only given if it works. */
export function adviceOn(
  spectra: Spectrogram,
  channels: readonly Channel[],
  sensitivity: number,
): Advised {
  const { max, default: usual } = SENSITIVITY;
  const printedAt = (step: number): Chosen[] =>
    chooseLetters(channels, step, spectra.hops * HOP_MS - RECENT_MS);
  const printed = printedAt(sensitivity);
  const most = printedAt(max);

  // Letters that only the highest settings believe are no reason to go there.
  const likely = most.filter(({ score }) => score > 0);
  if (
    marksIn(likely) >= 2 * marksIn(printed) + LEAST_MARKS &&
    sum(most.map(({ score }) => score)) > demandsAt(usual).score
  ) {
    let step = sensitivity + 1;
    while (printedAt(step).length < likely.length) step++;
    // One more, so that the tone does not hover on the limit.
    return { advice: 'raise', advisedSensitivity: Math.min(max, step + 1) };
  }
  const { line } = demandsAt(SENSITIVITY.min);
  const loud = printed.filter(
    ({ letter }) => letter.power > line * letter.floor,
  );
  if (
    sensitivity > usual &&
    marksIn(loud) >= LEAST_MARKS &&
    printedAt(usual).length === 0
  ) {
    return { advice: 'lower', advisedSensitivity: usual };
  }
  return most.length === 0 &&
    channels.some((channel) => hasTone(spectra, channel))
    ? { advice: 'notMorse', advisedSensitivity: null }
    : NO_ADVICE;
}
