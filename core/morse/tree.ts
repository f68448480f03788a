import { DIGITS, patternOf, tokenOf, TOKENS, type Token } from './table';

export interface TreeNode {
  /** The marks that lead here. The root's is empty. */
  readonly pattern: string;
  /** Null where the code has no token. */
  readonly token: Token | null;
  /** From 0, the root's, to TREE_DEPTH. */
  readonly row: number;
  /** From 0 to TREE_COLUMNS - 1, with dots to the left. */
  readonly column: number;
  readonly parent: TreeNode | null;
}

/** Letters fill four rows under the root; the fifth holds only the digits. */
const LETTER_DEPTH = 4;
export const TREE_DEPTH = LETTER_DEPTH + 1;
export const TREE_COLUMNS = 2 ** LETTER_DEPTH;

const PATTERNS = TOKENS.map(patternOf);
const MOST_MARKS = Math.max(...PATTERNS.map((pattern) => pattern.length));

/** Leaves a branch long enough to tell dotted from solid. */
const COLUMNS_A_LATER_MARK = 2;

function nodeAt(pattern: string, parent: TreeNode | null): TreeNode {
  const index = [...pattern].reduce(
    (sum, mark) => 2 * sum + (mark === '-' ? 1 : 0),
    0,
  );
  return {
    pattern,
    token: tokenOf(pattern),
    row: pattern.length,
    column: ((index + 0.5) * TREE_COLUMNS) / 2 ** pattern.length - 0.5,
    parent,
  };
}

function subtree(pattern: string, parent: TreeNode | null): TreeNode[] {
  if (pattern.length > LETTER_DEPTH) return [];
  const node = nodeAt(pattern, parent);
  return [
    node,
    ...subtree(`${pattern}.`, node),
    ...subtree(`${pattern}-`, node),
  ];
}

/** The root and the four rows under it, each node after its parent. */
export const LETTER_NODES: readonly TreeNode[] = subtree('', null);

function lettersOn(pattern: string): TreeNode[] {
  return LETTER_NODES.filter((node) => pattern.startsWith(node.pattern));
}

/** Sibling digits would overlap, so each is pushed a whole column clear. */
function digitRow(): TreeNode[] {
  const row = DIGITS.map(patternOf)
    .map((pattern) => nodeAt(pattern, lettersOn(pattern)[LETTER_DEPTH]))
    .sort((a, b) => a.column - b.column);
  let previous = -1;
  return row.map((node, index) => {
    const lastFree = TREE_COLUMNS - (row.length - index);
    previous = Math.min(Math.max(node.column, previous + 1), lastFree);
    return { ...node, column: previous };
  });
}

const DIGIT_NODES = digitRow();

export const TREE_NODES: readonly TreeNode[] = [
  ...LETTER_NODES,
  ...DIGIT_NODES,
];

/**
 * A path's fifth node and those after it. Rows of their own would shrink the
 * whole tree, so they run along the last row, towards its far end.
 */
function lastRowOn(pattern: string, letter: TreeNode): TreeNode[] {
  const digit = DIGIT_NODES.find((node) => pattern.startsWith(node.pattern));
  const { column } = digit ?? letter;
  const step = COLUMNS_A_LATER_MARK * (column < TREE_COLUMNS / 2 ? 1 : -1);
  const nodes: TreeNode[] = [];
  const shown = Math.min(pattern.length, MOST_MARKS);
  for (let marks = TREE_DEPTH; marks <= shown; marks++) {
    nodes.push({
      ...nodeAt(pattern.slice(0, marks), nodes.at(-1) ?? letter),
      row: TREE_DEPTH,
      column: column + nodes.length * step,
    });
  }
  return nodes;
}

interface TreePath {
  /** From the root to the last node reached. */
  readonly nodes: readonly TreeNode[];
  /** It needs the digits' row for nodes of its own. */
  readonly hidesDigits: boolean;
  /** No token has this pattern, or begins with it. */
  readonly deadEnd: boolean;
}

export function pathOf(pattern: string): TreePath {
  const letters = lettersOn(pattern);
  return {
    nodes: [...letters, ...lastRowOn(pattern, letters[letters.length - 1])],
    hidesDigits:
      pattern.length > LETTER_DEPTH &&
      !DIGIT_NODES.some((node) => node.pattern === pattern),
    deadEnd: !PATTERNS.some((whole) => whole.startsWith(pattern)),
  };
}
