import type { MorseMark } from '@/core/morse/table';
import { endOf, patternSpans, type Span } from '@/core/morse/timing';

import { isBounce } from './events';

export const IAMBIC_MODES = ['A', 'B'] as const;

export type IambicMode = (typeof IAMBIC_MODES)[number];

export interface PaddleSetup {
  readonly mode: IambicMode;
  readonly dotMs: number;
}

/** A dot or a dash that the paddles send. */
export interface Element extends Span {
  readonly mark: MorseMark;
}

export interface PaddleEvent {
  readonly mark: MorseMark;
  readonly down: boolean;
  readonly atMs: number;
}

interface Iambic extends PaddleSetup {
  /** When each paddle was let go. Null while it is held. */
  readonly releasedAtMs: Readonly<Record<MorseMark, number | null>>;
  /** The paddles tapped since their last element began, oldest first. */
  readonly memory: readonly MorseMark[];
  /** In progress until the gap after it has passed. */
  readonly element: Element | null;
}

interface IambicStep {
  readonly iambic: Iambic;
  readonly begun: readonly Element[];
}

const OPPOSITE = { '.': '-', '-': '.' } as const;

export function newIambic({ mode, dotMs }: PaddleSetup): Iambic {
  const releasedAtMs = { '.': -Infinity, '-': -Infinity };
  return { mode, dotMs, releasedAtMs, memory: [], element: null };
}

function isHeld(iambic: Iambic, mark: MorseMark): boolean {
  return iambic.releasedAtMs[mark] === null;
}

function remember(iambic: Iambic, mark: MorseMark): Iambic {
  const { memory } = iambic;
  return memory.includes(mark)
    ? iambic
    : { ...iambic, memory: [...memory, mark] };
}

function markAfter(iambic: Iambic, last: MorseMark): MorseMark | undefined {
  const other = OPPOSITE[last];
  // A paddle held from before this element has waited longer than any tap.
  if (isHeld(iambic, other) && !iambic.memory.includes(other)) return other;
  return iambic.memory[0] ?? (isHeld(iambic, last) ? last : undefined);
}

function send(iambic: Iambic, element: Element): Iambic {
  const memory = iambic.memory.filter((mark) => mark !== element.mark);
  const next = { ...iambic, memory, element };
  const other = OPPOSITE[element.mark];
  // This is all of mode B: a paddle that is merely still held counts as a tap.
  return iambic.mode === 'B' && isHeld(iambic, other)
    ? remember(next, other)
    : next;
}

function elementAt(mark: MorseMark, startMs: number, dotMs: number): Element {
  return { ...patternSpans(mark, dotMs, startMs)[0], mark };
}

/** What is sent before `untilMs` if the paddles stay as they are. */
export function runIambic(from: Iambic, untilMs: number): IambicStep {
  const { dotMs } = from;
  const begun: Element[] = [];
  let iambic = from;
  while (iambic.element && endOf(iambic.element) + dotMs < untilMs) {
    const mark = markAfter(iambic, iambic.element.mark);
    if (!mark) return { iambic: { ...iambic, element: null }, begun };
    const element = elementAt(mark, endOf(iambic.element) + dotMs, dotMs);
    begun.push(element);
    iambic = send(iambic, element);
  }
  return { iambic, begun };
}

export function stepIambic(
  from: Iambic,
  { mark, down, atMs }: PaddleEvent,
): IambicStep {
  const { iambic: before, begun } = runIambic(from, atMs);
  const lastReleaseMs = before.releasedAtMs[mark];
  const releasedAtMs = { ...before.releasedAtMs, [mark]: down ? null : atMs };
  const iambic = { ...before, releasedAtMs };
  if (!down || lastReleaseMs === null) return { iambic, begun };
  if (iambic.element) {
    const bounced = isBounce(atMs - lastReleaseMs);
    return { iambic: bounced ? iambic : remember(iambic, mark), begun };
  }
  const element = elementAt(mark, atMs, iambic.dotMs);
  return { iambic: send(iambic, element), begun: [...begun, element] };
}
