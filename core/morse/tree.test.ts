import * as fc from 'fast-check';

import { DIGITS, LETTERS, patternOf, TOKENS } from './table';
import { LETTER_NODES, pathOf, TREE_COLUMNS, TREE_NODES } from './tree';

const walk = (pattern) =>
  pathOf(pattern)
    .nodes.slice(1)
    .map(({ token }) => token ?? '_')
    .join('');

it('holds every letter and digit once, and four blank nodes under the root', () => {
  const tokens = TREE_NODES.map(({ token }) => token).filter(Boolean);
  expect(tokens.sort()).toEqual([...LETTERS, ...DIGITS].sort());
  expect(
    TREE_NODES.filter(({ token }) => !token).map(({ pattern }) => pattern),
  ).toEqual(['', '..--', '.-.-', '---.', '----']);
});

it('leads to every token, with a node for each mark', () => {
  for (const token of TOKENS) {
    const { nodes, deadEnd } = pathOf(patternOf(token));
    expect([nodes.at(-1).token, deadEnd]).toEqual([token, false]);
    expect(nodes.map(({ parent }) => parent)).toEqual([
      null,
      ...nodes.slice(0, -1),
    ]);
    expect(nodes).toHaveLength(patternOf(token).length + 1);
  }
});

it('stays open on the way to a long token, and ends where none can follow', () => {
  expect(walk('...---...')).toBe('EISV3___<SOS>');
  expect(pathOf('...---.').deadEnd).toBe(false);
  expect([walk('........'), pathOf('........').deadEnd]).toEqual([
    'EISH5___',
    true,
  ]);
});

it('gives up the digits only to a path that needs their row', () => {
  expect(
    ['-..-', '.....', '-..-.', '......'].map((p) => pathOf(p).hidesDigits),
  ).toEqual([false, false, true, true]);
});

it('keeps what is drawn a column apart and inside the frame, whatever is keyed', () => {
  const patterns = fc.string({
    unit: fc.constantFrom('.', '-'),
    maxLength: 12,
    size: 'max',
  });
  fc.assert(
    fc.property(patterns, (pattern) => {
      const { nodes, hidesDigits } = pathOf(pattern);
      const drawn = [...(hidesDigits ? LETTER_NODES : TREE_NODES), ...nodes];
      const misplaced = drawn.filter(
        (node) =>
          node.column < 0 ||
          node.column > TREE_COLUMNS - 1 ||
          drawn.some(
            (other) =>
              other.pattern !== node.pattern &&
              other.row === node.row &&
              Math.abs(other.column - node.column) < 1,
          ),
      );
      expect(misplaced).toEqual([]);
    }),
  );
});
