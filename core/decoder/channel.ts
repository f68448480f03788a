import { createKeyDetector } from './detect/detector';
import type { Levels } from './detect/levels';
import type { Spectrogram } from './dsp/spectrogram';
import { sum } from './math';
import { watchOpening } from './opening';
import { BEEPER_REST_MS } from './squelch/beepers';
import { morseScores } from './squelch/morseScore';
import { passagesOf, type Passage } from './squelch/squelch';
import { GAP, LETTER_GAP, WORD_GAP } from './timing/fist';
import { lettersUpTo } from './timing/letters';
import { letterLimitMs, wordLimitMs, type Path } from './timing/paths';
import { createTimingSearch } from './timing/search';
import type { Tuned } from './track/selection';
import type { PitchTracker } from './track/tracker';

/** A channel holds a sender once its last letters have this score between them. */
const SENDER = { letters: 8, score: 6 };

/** All that listens to one pitch: detector, timing and squelch. */
export interface Channel extends Tuned {
  readonly fromHop: number;
  readonly levels: Levels;
  /** The pitch of its last likely letter. The tracker may have strayed since. */
  readonly pitchHz: number;
  /** Its latest letters, whether Morse or not. */
  readonly heard: Passage;
  /** The kind of gap that the last mark has had after it so far. */
  readonly gap: number;
  /** When a mark that still sounds began, or Infinity. */
  readonly soundingFromMs: number;
  /** Catches up with the spectra. `stopped` ends its last letter, and closes it. */
  advance(stopped: boolean): void;
  passagesAt(sensitivity: number): readonly Passage[];
}

function gapAfter({ edge, gap, fist }: Path, quietMs: number): number {
  if (edge.down && quietMs < Infinity) return gap;
  if (quietMs > wordLimitMs(fist)) return WORD_GAP;
  return quietMs > letterLimitMs(fist) ? LETTER_GAP : GAP;
}

export function createChannel(
  spectra: Spectrogram,
  tracker: PitchTracker,
  fromHop: number,
  knownDotMs?: number,
): Channel {
  let detector = createKeyDetector(spectra, tracker, fromHop);
  let search = createTimingSearch(detector.evidenceOf, knownDotMs);
  const rereadHop = watchOpening(spectra);
  const heard: Passage = { letters: [], scores: [] };
  let closed = false;
  let ended = false;
  let passages: Passage[][] = [];

  const channel = {
    tracker,
    fromHop,
    levels: detector.levels,
    merit: 0,
    pitchHz: tracker.hz,
    heard,
    gap: WORD_GAP,
    soundingFromMs: Infinity,
    advance,
    passagesAt: (sensitivity: number): Passage[] =>
      (passages[sensitivity] ??= passagesOf(channel.heard, sensitivity, ended)),
  };

  function advance(stopped: boolean): void {
    if (closed) return;
    closed = stopped;
    const hop = rereadHop(channel);
    if (hop !== null) {
      detector = detector.rewound(hop);
      search = createTimingSearch(detector.evidenceOf, knownDotMs);
      channel.levels = detector.levels;
    }
    detector.advance().forEach(search.add);
    const now = detector.totals();
    const path = search.best(now);
    if (!path) return;
    const { edge, last } = path;
    const quietMs = stopped ? Infinity : now.ms - (last?.end.ms ?? 0);
    channel.gap = gapAfter(path, quietMs);
    channel.soundingFromMs = edge.down ? edge.ms : Infinity;

    const hasEnded = channel.gap >= WORD_GAP && quietMs > BEEPER_REST_MS;
    if (hasEnded !== ended) passages = [];
    ended = hasEnded;

    const old = channel.heard;
    if (last === (old.letters.at(-1)?.marks.at(-1) ?? null)) return;
    const letters = lettersUpTo(last, old.letters);
    const scores = morseScores(letters, old.letters, old.scores);
    channel.heard = { letters, scores };
    const recent = scores.slice(-SENDER.letters);
    channel.merit = sum(recent.filter((score) => score > 0)) / SENDER.score;
    if (recent[recent.length - 1] > 0) channel.pitchHz = tracker.hz;
    passages = [];
  }

  return channel;
}
