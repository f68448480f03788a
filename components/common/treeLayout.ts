import { TREE_COLUMNS, TREE_DEPTH, type TreeNode } from '@/core/morse/tree';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface TreeLayout {
  readonly width: number;
  readonly height: number;
  readonly radius: number;
  pointOf(node: TreeNode): Point;
}

/** The root is a bare point, and needs only part of a row. */
const ROOT_ROW = 0.6;

/** The root is at the top, or at the left where there is more height than width. */
export function layOutTree(width: number, height: number): TreeLayout {
  const sideways = height > width;
  const [across, down] = sideways ? [height, width] : [width, height];
  const cell = across / TREE_COLUMNS;
  const rows = TREE_DEPTH + ROOT_ROW;
  const radius = Math.min(cell * 0.46, (down / rows) * 0.42);
  const rootAt = radius / 2 + 1;
  const rowHeight = (down - radius - 1 - rootAt) / (rows - 0.8);
  return {
    width,
    height,
    radius,
    pointOf({ column, row }) {
      const a = (column + 0.5) * cell;
      const d = rootAt + Math.max(0, row - 0.2) * rowHeight;
      return sideways ? { x: d, y: a } : { x: a, y: d };
    },
  };
}
