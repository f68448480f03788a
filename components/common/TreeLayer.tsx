import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { UNKNOWN_MARK } from '@/core/morse/signs';
import type { TreeNode } from '@/core/morse/tree';
import { colour, WEB_FONT } from '@/theme';

import type { TreeLayout } from './treeLayout';

/** About how much of the font's size a bold capital takes up. */
const LETTER_WIDTH = 0.6;

interface NodeProps {
  readonly layout: TreeLayout;
  readonly node: TreeNode;
  readonly tint?: string;
  /** Set on a path's last node, which is filled. */
  readonly end?: Props['path'];
}

/** A disc, drawn out for a prosign. A dead end is square, unlike a question mark. */
const NodeShape = memo(function NodeShape({
  layout,
  node,
  tint,
  end,
}: NodeProps): ReactElement {
  const text =
    end === 'deadEnd' ? UNKNOWN_MARK : (node.token?.replace(/[<>]/g, '') ?? '');
  const fontSize = Math.max(12, layout.radius * 1.25);
  const radius = node.parent ? layout.radius : layout.radius / 2;
  const reach =
    radius + (Math.max(0, text.length - 1) * LETTER_WIDTH * fontSize) / 2;
  const point = layout.pointOf(node);
  const x = Math.min(point.x, layout.width - reach - 0.5);
  return (
    <G>
      <Rect
        x={x - reach}
        y={point.y - radius}
        width={2 * reach}
        height={2 * radius}
        rx={end === 'deadEnd' ? radius / 4 : radius}
        fill={end ? tint : colour.control}
        stroke={tint ?? colour.outline}
      />
      <Text
        x={x}
        y={point.y + fontSize * 0.36}
        fontSize={fontSize}
        fontFamily={Platform.select({ web: WEB_FONT })}
        fontWeight="700"
        textAnchor="middle"
        fill={end ? colour.page : (tint ?? colour.text)}
      >
        {text}
      </Text>
    </G>
  );
});

interface Props {
  readonly layout: TreeLayout;
  readonly nodes: readonly TreeNode[];
  /** Draws the nodes as a lit path. */
  readonly path?: 'open' | 'deadEnd';
}

/** Some of the tree's nodes, each with the branch that leads to it. */
export const TreeLayer = memo(function TreeLayer({
  layout,
  nodes,
  path,
}: Props): ReactElement {
  const { width, height, pointOf } = layout;
  const tint = path && (path === 'open' ? colour.accent : colour.wrong);
  const branches = (mark: string): string =>
    nodes
      .filter((node) => node.pattern.endsWith(mark))
      .map((node) => [pointOf(node.parent ?? node), pointOf(node)])
      .map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`)
      .join('');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G
        stroke={tint ?? colour.disabled}
        strokeWidth={path ? 2.5 : 1.2}
        strokeLinecap="round"
      >
        <Path d={branches('.')} strokeDasharray="0.1 4" />
        <Path d={branches('-')} />
      </G>
      {nodes.map((node) => (
        <NodeShape
          key={node.pattern}
          layout={layout}
          node={node}
          tint={tint}
          end={node === nodes.at(-1) ? path : undefined}
        />
      ))}
    </Svg>
  );
});
