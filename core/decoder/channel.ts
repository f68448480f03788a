import { createKeyDetector } from './detect/detector';
import type { Levels } from './detect/levels';
import { HOP_MS, HOPS_PER_BLOCK, type Spectrogram } from './dsp/spectrogram';
import { clamp, sum } from './math';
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

/** When an opening is read again: before its letters settle, and while its spectra last. */
const REREAD = {
  afterMs: 4500,
  leadMs: 2000,
  mostMs: 9500,
  underLogOdds: 4,
  withinHz: 30,
};

/** All that listens to one pitch: detector, timing and squelch. */
export interface Channel extends Tuned {
  readonly fromHop: number;
  readonly levels: Levels;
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
  let search = createTimingSearch(knownDotMs);
  let opening: { ms: number; hz: number } | undefined;
  const heard: Passage = { letters: [], scores: [] };
  let closed = false;
  let ended = false;
  let passages: Passage[][] = [];

  const channel = {
    tracker,
    fromHop,
    levels: detector.levels,
    merit: 0,
    heard,
    gap: WORD_GAP,
    soundingFromMs: Infinity,
    advance,
    passagesAt: (sensitivity: number): Passage[] =>
      (passages[sensitivity] ??= passagesOf(channel.heard, sensitivity, ended)),
  };

  /** Reads a doubtful opening once more, now that its pitch and level are known. */
  function rereadOpening(): void {
    if (
      channel.merit < 1 ||
      channel.gap === GAP ||
      channel.soundingFromMs < Infinity ||
      opening?.ms === Infinity
    )
      return;
    const { letters, scores } = channel.heard;
    opening ??= {
      ms: letters[scores.findIndex((score) => score > 0)].startMs,
      hz: tracker.hz,
    };
    const nowMs = spectra.hops * HOP_MS;
    if (nowMs < opening.ms + REREAD.afterMs) return;
    const startMs = Math.max(0, opening.ms - REREAD.leadMs);
    opening.ms = Infinity;
    const sure = letters.every(({ logOdds }) => logOdds > REREAD.underLogOdds);
    if (
      sure ||
      nowMs - startMs > REREAD.mostMs ||
      Math.abs(tracker.hz - opening.hz) > REREAD.withinHz
    )
      return;
    detector = detector.rewound(
      HOPS_PER_BLOCK * Math.floor(startMs / HOP_MS / HOPS_PER_BLOCK),
    );
    search = createTimingSearch(knownDotMs);
    channel.levels = detector.levels;
  }

  function advance(stopped: boolean): void {
    if (closed) return;
    closed = stopped;
    rereadOpening();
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
    channel.merit =
      sum(
        scores.slice(-SENDER.letters).map((score) => clamp(score, 0, Infinity)),
      ) / SENDER.score;
    passages = [];
  }

  return channel;
}
