import { dotMsAt } from '@/core/morse/timing';

import type { Source, Tuning } from './band';
import { listen, type Hearing, type Prior } from './listen';
import { clamp } from './math';
import { closed, REVISABLE_MS, revise, type Notebook } from './notebook';
import { FRAME_MS } from './reading';
import {
  outdoes,
  readsBetter,
  sameTone,
  succeeds,
  worthTrying,
} from './rivalry';

/** Expected until a sender has been heard. */
const USUAL_DOT_MS = dotMsAt(15);
/** Levels are averaged over at most this share of a dot, in frames. */
const SMOOTHING = { dots: 0.62, least: 2, most: 5, stranger: 3 };
/** Until this many marks are settled, a heavy bias is tried as well. */
const YOUNG_MARKS = 12;
const HEAVY_BIAS_MS = 24;
const SAME_BIAS_MS = 10;
/** After this long a silence, another pitch is a new sender, not a rival. */
const HANDOVER_MS = 1000;
/** A mark that the start of the history cuts off has no known length. */
const CUT_OFF_MS = 2 * FRAME_MS;

/** The sound that can still be read, at one moment. */
export interface Scene {
  readonly source: Source;
  readonly from: number;
  readonly to: number;
  /** Each frame's threshold, as a multiple of the floor. */
  readonly line: Float32Array;
  readonly ended: boolean;
}

/** The sender who is being followed, if any, and what they have sent. */
export interface Following {
  readonly hearing: Hearing | null;
  readonly notebook: Notebook;
}

function hear(
  scene: Scene,
  tuning: Tuning,
  maxSmoothing: number,
  prior: Omit<Prior, 'ended'>,
): Hearing {
  const { source, from, line, ended } = scene;
  const wholeFromMs = from > 0 ? from * FRAME_MS + CUT_OFF_MS : -Infinity;
  const fromMs = Math.max(prior.fromMs, wholeFromMs);
  return listen(source.band(tuning, scene, maxSmoothing), line, {
    ...prior,
    fromMs,
    ended,
  });
}

/** The speed that was last settled on, so no guess can confirm itself. */
function settledDotMs({ known, fist, recent }: Notebook): number {
  return (
    known.at(-1)?.roughDotMs ??
    (recent.length === 0 && fist ? fist.dotMs : USUAL_DOT_MS)
  );
}

export function hearStranger(
  scene: Scene,
  tuning: Tuning,
  notebook: Notebook,
  fromMs: number,
): Hearing {
  const dotMs = settledDotMs(notebook);
  return hear(scene, tuning, SMOOTHING.stranger, {
    dotMs,
    biasesMs: [0],
    known: [],
    fromMs,
  });
}

function hearSender(scene: Scene, tuning: Tuning, notebook: Notebook): Hearing {
  const { known, fist, fromMs } = notebook;
  if (!fist) return hearStranger(scene, tuning, notebook, fromMs);
  const others = known.length < YOUNG_MARKS ? [0, HEAVY_BIAS_MS] : [0];
  const biasesMs = [
    fist.biasMs,
    ...others.filter((ms) => Math.abs(ms - fist.biasMs) > SAME_BIAS_MS),
  ];
  const frames = Math.round((SMOOTHING.dots * fist.dotMs) / FRAME_MS);
  const maxSmoothing = clamp(frames, SMOOTHING.least, SMOOTHING.most);
  return hear(scene, tuning, maxSmoothing, {
    dotMs: settledDotMs(notebook),
    biasesMs,
    known,
    fromMs,
  });
}

/** Follows another tuning instead, if it earns that. */
function challenge(
  scene: Scene,
  following: Following,
  tuning: Tuning,
): Following {
  const { hearing: own, notebook } = following;
  const last = own?.marks.at(-1) ?? notebook.known.at(-1);
  if (!own || !last) {
    const rival = hearStranger(scene, tuning, notebook, notebook.fromMs);
    return rival.marks.length > 0 ? { hearing: rival, notebook } : following;
  }
  if (sameTone(tuning, own.band.tuning)) {
    if (!worthTrying(tuning, own)) return following;
    const rival = hearSender(scene, tuning, notebook);
    return rival.marks.length > 0 && readsBetter(rival, own)
      ? { hearing: rival, notebook }
      : following;
  }
  const silentMs = scene.to * FRAME_MS - last.endMs;
  if (silentMs < HANDOVER_MS) {
    const rival = hearStranger(scene, tuning, notebook, notebook.fromMs);
    const proven = notebook.known.length > 0;
    if (rival.marks.length === 0 || !outdoes(rival, own, proven))
      return following;
    const settled = proven
      ? revise(
          notebook,
          own.marks,
          own.biasMs,
          rival.marks[0].startMs - HANDOVER_MS / 4,
          0,
        )
      : notebook;
    const marks = rival.marks.filter(
      ({ startMs }) => startMs >= settled.fromMs,
    );
    return { hearing: { ...rival, marks }, notebook: settled };
  }
  const fromMs = Math.max(last.endMs, notebook.fromMs);
  const rival = hearStranger(scene, tuning, notebook, fromMs);
  if (
    rival.marks.length === 0 ||
    !succeeds(rival, [...notebook.known, ...own.marks], silentMs)
  )
    return following;
  const finished = closed(
    revise(notebook, own.marks, own.biasMs, 0, Infinity),
    fromMs,
  );
  return { hearing: rival, notebook: { ...finished, known: [] } };
}

/**
 * Reads the last seconds again with all that is known by now, lets each of
 * `rivals` try to do better, and writes down the result.
 */
export function follow(
  scene: Scene,
  before: Following,
  rivals: readonly Tuning[],
): Following {
  const tuning = before.hearing?.band.tuning;
  let own = tuning ? hearSender(scene, tuning, before.notebook) : null;
  // With no marks in it, a band is tuned by noise, and would drift away.
  if (own && tuning && own.marks.length === 0)
    own = { ...own, band: { ...own.band, tuning } };
  const { hearing, notebook } = rivals.reduce<Following>(
    (following, rival) => challenge(scene, following, rival),
    { hearing: own, notebook: before.notebook },
  );
  if (!hearing) return before;
  const nowMs = scene.to * FRAME_MS;
  const { marks, biasMs, quietUntilMs } = hearing;
  const revised = revise(
    notebook,
    marks,
    biasMs,
    nowMs - REVISABLE_MS,
    Math.min(nowMs, quietUntilMs),
  );
  return { hearing: revised.fist ? hearing : null, notebook: revised };
}
