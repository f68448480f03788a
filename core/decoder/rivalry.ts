import type { Tuning } from './band';
import { orderOf } from './likeness';
import type { Hearing } from './listen';
import type { Mark } from './marks';
import { median } from './math';
import { SILENCE_DB } from './reading';
import { BIN_HZ } from './spectrogram';
import { WIDE_SHARE } from './wideBand';

/** Narrow bands closer than this hear the same thing. */
const SAME_HZ = 12;
/** In nats. A wide band lets more in, so it must do clearly better. */
const LEAD = { narrow: 1, clicks: 1, wide: 4, backToNarrow: -3, otherPitch: 6 };
/** In a mark that stands out this far, a fault is not just noise. */
const CLEAR_DB = 16;
const FAULT = { steadiness: 0.92, blur: 0.35, share: 0.25 };
/** Another pitch must also score this many times as much. */
const OTHER_PITCH_FACTOR = 1.15;
/** Of two senders at once, the one that is this much louder is followed. */
const LOUDER_DB = 4;
/** It must still be at least this share as convincing. */
const LOUDER_SHARE = 0.7;
/** A much weaker sender must wait this long, or it would fill every pause. */
const WEAKER = { db: 10, waitMs: 4000 };

/** Whether two tunings are aimed at one tone. */
export function sameTone(a: Tuning, b: Tuning): boolean {
  const wide = a.mode === 'wide' || b.mode === 'wide';
  return Math.abs(a.hz - b.hz) < 1.3 * BIN_HZ + (wide ? WIDE_SHARE * a.hz : 0);
}

function sameTuning(a: Tuning, b: Tuning): boolean {
  return (
    a.mode === b.mode &&
    (a.mode === 'narrow' ? Math.abs(a.hz - b.hz) < SAME_HZ : sameTone(a, b))
  );
}

/** Whether the marks show the fault that another way of hearing them cures. */
export function worthTrying(tuning: Tuning, { band, marks }: Hearing): boolean {
  if (sameTuning(tuning, band.tuning)) return false;
  if (tuning.mode === 'narrow' || marks.length === 0) return true;
  const clear = marks.filter(({ standoutDb }) => standoutDb > CLEAR_DB);
  const faulty = clear.filter(({ steadiness, ripple, spill }) =>
    tuning.mode === 'wide'
      ? steadiness < FAULT.steadiness
      : ripple + spill > FAULT.blur,
  );
  return faulty.length > FAULT.share * marks.length;
}

function loudnessDb(marks: readonly Mark[]): number {
  return median(
    marks.map(({ levelDb }) => levelDb),
    SILENCE_DB,
  );
}

/** Whether another way of hearing the same tone reads it better. */
export function readsBetter(rival: Hearing, own: Hearing): boolean {
  const lead =
    own.band.tuning.mode === 'wide' && rival.band.tuning.mode === 'narrow'
      ? LEAD.backToNarrow
      : LEAD[rival.band.tuning.mode];
  return (
    orderOf(rival.marks, rival.biasMs) > orderOf(own.marks, own.biasMs) + lead
  );
}

/** Whether a pitch that is keyed at the same time should be followed instead. */
export function outdoes(
  rival: Hearing,
  own: Hearing,
  proven: boolean,
): boolean {
  const louderDb = loudnessDb(rival.marks) - loudnessDb(own.marks);
  if (louderDb > LOUDER_DB) return rival.score > LOUDER_SHARE * own.score;
  if (louderDb < -LOUDER_DB) return !proven && rival.score > 2 * own.score;
  return rival.score > OTHER_PITCH_FACTOR * own.score + LEAD.otherPitch;
}

/** Whether a new sender may take over from one that has fallen silent. */
export function succeeds(
  rival: Hearing,
  sent: readonly Mark[],
  silentMs: number,
): boolean {
  return (
    silentMs > WEAKER.waitMs ||
    loudnessDb(rival.marks) > loudnessDb(sent) - WEAKER.db
  );
}
