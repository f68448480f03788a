import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { parentOf, type TreeNode } from '@/core/morse/tree';
import { colour, WEB_FONT } from '@/theme';

import type { TreeLayout } from './treeLayout';

interface Props {
  readonly layout: TreeLayout;
  readonly nodes: readonly TreeNode[];
  /** Draws the nodes as a path in this colour, with the last one filled. */
  readonly lit?: string;
  /** Stands in for the last node's own character. */
  readonly endsIn?: string;
}

/** Some of the tree's nodes, each with the branch that leads to it. */
export const TreeLayer = memo(function TreeLayer({
  layout,
  nodes,
  lit,
  endsIn,
}: Props): ReactElement {
  const { width, height, radius, pointOf } = layout;
  const fontSize = Math.max(12, radius * 1.25);
  const branches = (mark: string): string =>
    nodes
      .filter((node) => node.pattern.endsWith(mark))
      .map((node) => [pointOf(parentOf(node)), pointOf(node)])
      .map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`)
      .join('');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G
        stroke={lit ?? colour.disabled}
        strokeWidth={lit ? 2.5 : 1.2}
        strokeLinecap="round"
      >
        <Path d={branches('.')} strokeDasharray="0.1 4" />
        <Path d={branches('-')} />
      </G>
      {nodes.map((node) => {
        const { x, y } = pointOf(node);
        const filled = lit !== undefined && node === nodes.at(-1);
        return (
          <G key={node.pattern}>
            <Circle
              cx={x}
              cy={y}
              r={node.pattern === '' ? radius / 2 : radius}
              fill={filled ? lit : colour.control}
              stroke={lit ?? colour.outline}
            />
            <Text
              x={x}
              y={y + fontSize * 0.36}
              fontSize={fontSize}
              fontFamily={Platform.select({ web: WEB_FONT })}
              fontWeight="700"
              textAnchor="middle"
              fill={filled ? colour.page : (lit ?? colour.text)}
            >
              {(filled && endsIn) || node.char}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
});
