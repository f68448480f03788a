import type { Tuning } from './band';
import { blurOf, likeness } from './likeness';
import type { Mark } from './marks';

/** In nats: what a stranger must show before anything is printed. */
const PROOF = 12;
/** What a known sender must show after a silence. */
const PROOF_AGAIN = 7;
/** No gap inside a message is longer. */
const SILENCE_MS = 4500;
/** A gap of this many dots parts groups, which are kept or dropped whole. */
const GROUP_GAP_DOTS = 5;
/** Next to proven Morse, each mark is likelier, but a lone blip is not. */
const BENEFIT = { mark: 2, group: -2 };
/** A group that is this unlike Morse is dropped from the middle of a message. */
const INTRUDER_NATS = -4;
/** The marks of a known sender that give the next ones their context. */
const CONTEXT_MARKS = 10;
const MODE_NATS = { narrow: 0, wide: -1.2, clicks: 2.4 };

export interface Verdict {
  readonly marks: readonly Mark[];
  /** The evidence for them, in nats, even where it is too little. */
  readonly score: number;
}

interface Group {
  readonly marks: Mark[];
  nats: number;
}

/**
 * A wide band cannot tell a wandering buzzer from the notes of a tune. Clicks
 * are for marks that echo has blurred, and few other sounds end in one.
 */
function allowance(mode: Tuning['mode'], mark: Mark): number {
  return mode === 'clicks' ? MODE_NATS.clicks * blurOf(mark) : MODE_NATS[mode];
}

function groupsOf(marks: readonly Mark[], nats: readonly number[]): Group[] {
  const groups: Group[] = [];
  marks.forEach((mark, i) => {
    const gapMs = i > 0 ? mark.startMs - marks[i - 1].endMs : Infinity;
    if (gapMs > GROUP_GAP_DOTS * mark.roughDotMs)
      groups.push({ marks: [], nats: 0 });
    const group = groups[groups.length - 1];
    group.marks.push(mark);
    group.nats += nats[i];
  });
  return groups;
}

/** The run of values with the highest sum. One from the start gets `credit`. */
function bestRun(
  values: readonly number[],
  credit: number,
): { from: number; to: number; total: number } {
  let best = { from: 0, to: 0, total: credit };
  let from = 0;
  let total = credit;
  values.forEach((value, i) => {
    if (total < 0) {
      from = i;
      total = 0;
    }
    total += value;
    if (total > best.total) best = { from, to: i + 1, total };
  });
  return best;
}

/**
 * Keeps the stretch of marks that is keyed like Morse, if there is one.
 * `known` are the marks of a proven sender, whose next ones need less proof.
 */
export function keepMorse(
  marks: readonly Mark[],
  known: readonly Mark[],
  biasMs: number,
  mode: Tuning['mode'] = 'narrow',
): Verdict {
  if (marks.length === 0) return { marks, score: 0 };
  const context = known.slice(-CONTEXT_MARKS);
  const groups = groupsOf(
    marks,
    likeness([...context, ...marks], context.length, biasMs).map(
      (nats, i) => nats + allowance(mode, marks[i]),
    ),
  );
  const score = bestRun(
    groups.map(({ nats }) => nats),
    0,
  ).total;

  const last = known.at(-1);
  const continues =
    last !== undefined && marks[0].startMs - last.endMs < SILENCE_MS;
  if (!continues && score < (last ? PROOF_AGAIN : PROOF))
    return { marks: [], score };

  const lenient = groups.map(
    (group) => group.nats + BENEFIT.group + BENEFIT.mark * group.marks.length,
  );
  const { from, to } = bestRun(lenient, continues ? PROOF_AGAIN : 0);
  const kept = groups.filter(
    (_, i) => i >= from && i < to && lenient[i] > INTRUDER_NATS,
  );
  return { marks: kept.flatMap((group) => group.marks), score };
}
