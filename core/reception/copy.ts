import type { Line } from '@/core/decoder/reading';
import { textOf } from '@/core/morse/signs';

/** A new letter lays its whole block out again, so a block is kept short. */
const BLOCK_SIGNS = 400;

function lineText(line: Line): string {
  return textOf(line.map(({ sign }) => sign));
}

/** What Copy and Save message take. */
export function linesText(lines: readonly Line[]): string {
  return lines.map((line) => lineText(line).trimEnd()).join('\n');
}

/**
 * Cuts a line between words, or within one that has no end. Where it is cut
 * does not depend on what follows, so only the last block of a line changes.
 */
export function blocksOf(line: Line): Line[] {
  const blocks: Line[] = [];
  for (let from = 0, to = 0; from < line.length; from = to) {
    to = from + BLOCK_SIGNS;
    while (
      to < from + 2 * BLOCK_SIGNS &&
      to < line.length &&
      line[to - 1].sign !== ' '
    )
      to++;
    blocks.push(line.slice(from, to));
  }
  return blocks;
}

export function sameCopy(a: Line, b: Line): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ sign, unsure }, at) => sign === b[at].sign && unsure === b[at].unsure,
    )
  );
}

/** A stretch of text that is drawn alike. Each unknown pattern is one. */
export interface Run {
  readonly kind: 'sure' | 'unsure' | 'unknown';
  text: string;
}

export function runsOf(line: Line): Run[] {
  const runs: Run[] = [];
  for (const { sign, unsure } of line) {
    const kind = sign === null ? 'unknown' : unsure ? 'unsure' : 'sure';
    const text = textOf([sign]);
    const last = runs.at(-1);
    if (last?.kind === kind && kind !== 'unknown') last.text += text;
    else runs.push({ kind, text });
  }
  return runs;
}
