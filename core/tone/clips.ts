import { endOf, type Span } from '@/core/morse/timing';

import { RAMP_MS } from './styles';

/** One file's worth of tones, with their gaps rendered in. */
export interface Clip {
  /** Where the file begins in the timeline. Its spans count from there. */
  readonly fromMs: number;
  readonly spans: readonly Span[];
  readonly totalMs: number;
}

/** Silence round a sound, since a speaker that is waking or closing clips. */
export const LEAD_MS = 150;
export const TAIL_MS = 80;

/** Bounds a file at about 3 MB, however long the message. */
export const LONGEST_CLIP_MS = 60_000;

/** About what the change of file takes; it is left out of the gap it falls in. */
export const HANDOVER_MS = 30;

/** Where to end the clip that begins at `first`: after its last widest gap. */
function cutAfter(spans: readonly Span[], first: number): number {
  const fromMs = spans[first].startMs;
  if (endOf(spans[spans.length - 1]) - fromMs <= LONGEST_CLIP_MS) {
    return spans.length;
  }
  let cut = first + 1;
  let widestMs = 0;
  for (let next = cut; next < spans.length; next++) {
    if (endOf(spans[next - 1]) - fromMs > LONGEST_CLIP_MS) break;
    const gapMs = Math.round(spans[next].startMs - endOf(spans[next - 1]));
    // The 1 ms of slack keeps rounding from ranking equal gaps.
    if (gapMs >= widestMs - 1) [cut, widestMs] = [next, gapMs];
  }
  return cut;
}

/** Splits a timeline into files, between words where it can. */
export function clipsOf(spans: readonly Span[]): Clip[] {
  const clips: Clip[] = [];
  let zeroMs = Math.min(0, (spans[0]?.startMs ?? 0) - LEAD_MS);
  for (let first = 0; first < spans.length;) {
    const cut = cutAfter(spans, first);
    const lastEndMs = endOf(spans[cut - 1]);
    const halfGapMs =
      cut < spans.length
        ? (spans[cut].startMs - lastEndMs - HANDOVER_MS) / 2
        : TAIL_MS;
    clips.push({
      fromMs: zeroMs,
      spans: spans
        .slice(first, cut)
        .map((span) => ({ ...span, startMs: span.startMs - zeroMs })),
      totalMs: lastEndMs + halfGapMs - zeroMs,
    });
    zeroMs = lastEndMs + halfGapMs + HANDOVER_MS;
    first = cut;
  }
  return clips;
}

/** A player has rendered up to this far past the position that it reports. */
const RENDERED_AHEAD_MS = 55;

/** Whether a player at this position can be cut off without touching a tone. */
export function isQuietAt(clip: Clip, positionMs: number): boolean {
  return !clip.spans.some(
    (span) =>
      positionMs > span.startMs - RENDERED_AHEAD_MS &&
      positionMs < endOf(span) + RAMP_MS,
  );
}
