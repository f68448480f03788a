import { DIGITS, patternOf, tokenOf, type Token } from './table';

export interface TreeNode {
  /** The marks that lead here. The root's is empty. */
  readonly pattern: string;
  /** Null where the code has no letter or digit. */
  readonly char: Token | null;
  /** From 0 to TREE_COLUMNS - 1, with dots to the left. */
  readonly column: number;
}

/** Letters fill four rows under the root; the fifth holds only the digits. */
const LETTER_DEPTH = 4;
export const TREE_DEPTH = LETTER_DEPTH + 1;
export const TREE_COLUMNS = 2 ** LETTER_DEPTH;

function nodeAt(pattern: string): TreeNode {
  const index = [...pattern].reduce(
    (sum, mark) => 2 * sum + (mark === '-' ? 1 : 0),
    0,
  );
  return {
    pattern,
    char: tokenOf(pattern),
    column: ((index + 0.5) * TREE_COLUMNS) / 2 ** pattern.length - 0.5,
  };
}

function subtree(pattern: string): TreeNode[] {
  return pattern.length > LETTER_DEPTH
    ? []
    : [nodeAt(pattern), ...subtree(`${pattern}.`), ...subtree(`${pattern}-`)];
}

/** Sibling digits would overlap, so each is pushed a whole column clear. */
function digitRow(): TreeNode[] {
  const row = DIGITS.map(patternOf)
    .map(nodeAt)
    .sort((a, b) => a.column - b.column);
  let previous = -1;
  return row.map((node, index) => {
    const lastFree = TREE_COLUMNS - (row.length - index);
    previous = Math.min(Math.max(node.column, previous + 1), lastFree);
    return { ...node, column: previous };
  });
}

/** Every node, each after its parent. */
export const TREE_NODES: readonly TreeNode[] = [...subtree(''), ...digitRow()];

const BY_PATTERN = new Map(TREE_NODES.map((node) => [node.pattern, node]));

export function parentOf(node: TreeNode): TreeNode {
  return BY_PATTERN.get(node.pattern.slice(0, -1)) ?? node;
}

interface TreePath {
  /** From the root to the last node reached. */
  readonly nodes: readonly TreeNode[];
  readonly leftTree: boolean;
}

export function pathOf(pattern: string): TreePath {
  return {
    nodes: TREE_NODES.filter((node) => pattern.startsWith(node.pattern)),
    leftTree: !BY_PATTERN.has(pattern),
  };
}
