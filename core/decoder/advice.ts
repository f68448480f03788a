import type { Channel } from './channel';
import { chooseLetters, type Chosen } from './choice';
import { HOP_MS, RING_MASK, type Spectrogram } from './dsp/spectrogram';
import { sum } from './math';
import type { Reading } from './reading';
import { demandsAt, SENSITIVITY } from './sensitivity';
import { LOWEST_BIN } from './track/candidates';

/** Advice is about this much of the latest sound. */
const RECENT_MS = 8000;
/** It takes this many marks, gained or lost, to be worth moving the slider. */
const LEAST_MARKS = 4;
/** A held tone has this share of all the power, and this many times the noise's. */
const HELD = { share: 0.3, overNoise: 30, fromMs: 2500 };
/** Beeps have this score. Morse would have shown itself in this time. */
const BEEPS = { score: 2, forMs: 4500 };

type Advised = Pick<Reading, 'advice' | 'advisedSensitivity'>;

const NO_ADVICE: Advised = { advice: null, advisedSensitivity: null };

function marksIn(chosen: readonly Chosen[]): number {
  return sum(chosen.map(({ letter }) => letter.marks.length));
}

/** Only a tone that has lasted about 2 s lifts the floor of its bin. */
function hasHeldTone({ hops, ring, floors, noise }: Spectrogram): boolean {
  const least = HELD.share * ring[(hops - 1) & RING_MASK].total;
  return (
    hops * HOP_MS > HELD.fromMs &&
    floors.some(
      (floor, bin) =>
        floor > least &&
        floor > HELD.overNoise * noise[bin] &&
        bin >= LOWEST_BIN,
    )
  );
}

function hasBeeps(
  { heard: { letters, scores } }: Channel,
  fromMs: number,
): boolean {
  const marks = letters.flatMap((letter, i) =>
    letter.endMs > fromMs && scores[i] > BEEPS.score ? letter.marks : [],
  );
  return (
    marks.length > LEAST_MARKS &&
    marks[marks.length - 1].end.ms - marks[0].start.ms > BEEPS.forMs
  );
}

/** Tries other settings on the latest sound, so that advice is only given if it works. */
export function adviceOn(
  spectra: Spectrogram,
  channels: readonly Channel[],
  sensitivity: number,
): Advised {
  const { max, default: usual } = SENSITIVITY;
  const fromMs = spectra.hops * HOP_MS - RECENT_MS;
  const printedAt = (step: number): Chosen[] =>
    chooseLetters(channels, step, fromMs);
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
    (hasHeldTone(spectra) ||
      channels.some(
        (channel) =>
          channel.passagesAt(max).length === 0 && hasBeeps(channel, fromMs),
      ))
    ? { advice: 'notMorse', advisedSensitivity: null }
    : NO_ADVICE;
}
