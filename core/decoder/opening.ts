import { HOP_MS, HOPS_PER_BLOCK, type Spectrogram } from './dsp/spectrogram';
import type { Passage } from './squelch/squelch';
import { GAP } from './timing/fist';
import type { Tuned } from './track/selection';

/** This long after it began, before its letters settle, and from this much earlier. */
const AFTER_MS = 4500;
const LEAD_MS = { least: 400, most: 4000 };
/** The spectra reach a little further back than this. */
const OLDEST_MS = 9500;
/** Nothing is gained where the key was this clear, or the pitch has moved this far. */
const SURE_LOG_ODDS = 4;
const MOVED_HZ = 30;

interface Progress extends Tuned {
  readonly heard: Passage;
  readonly gap: number;
  readonly soundingFromMs: number;
}

/**
 * A doubtful opening is read once more when its pitch and level are known. The
 * result gives the hop to go back to, once and between letters, and else null.
 */
export function watchOpening(
  spectra: Spectrogram,
): (channel: Progress) => number | null {
  let opening: { ms: number; hz: number } | undefined;
  let done = false;
  return ({ merit, gap, soundingFromMs, heard, tracker: { hz } }) => {
    if (done || merit < 1 || gap === GAP || soundingFromMs < Infinity)
      return null;
    const { letters, scores } = heard;
    const first = letters[scores.findIndex((score) => score > 0)];
    opening ??= { ms: first.startMs, hz };
    const nowMs = spectra.hops * HOP_MS;
    done = nowMs >= opening.ms + AFTER_MS;
    const helps =
      nowMs - OLDEST_MS < opening.ms - LEAD_MS.least &&
      Math.abs(hz - opening.hz) < MOVED_HZ &&
      letters.some(({ logOdds }) => logOdds < SURE_LOG_ODDS);
    if (!done || !helps) return null;
    const fromMs = Math.max(0, opening.ms - LEAD_MS.most, nowMs - OLDEST_MS);
    return HOPS_PER_BLOCK * Math.floor(fromMs / HOP_MS / HOPS_PER_BLOCK);
  };
}
