import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { tokenOf } from '@/core/morse/table';
import { LETTER_NODES, pathOf, TREE_NODES } from '@/core/morse/tree';
import { glow } from '@/theme';

import { TreeLayer } from './TreeLayer';
import { layOutTree, type Point, type TreeLayout } from './treeLayout';
import { spokenToken } from './wording';

const GLIDE = {
  transitionProperty: 'transform',
  transitionDuration: 110,
} as const;

interface Props {
  readonly pattern: string;
  /** Without the glide, whose frames make a browser deliver touches later. */
  readonly instant?: boolean;
}

/** The glow that travels down the tree to the node reached. */
function Halo({
  x,
  y,
  radius,
  pattern,
  instant,
}: Point & Props & { radius: number }): ReactElement {
  const disc = {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    opacity: pattern === '' ? 0 : 1,
    transform: [{ translateX: x - radius }, { translateY: y - radius }],
  };
  // A tree with no path does not wait for the animation library to load.
  return instant || pattern === '' ? (
    <View style={[styles.halo, disc]} />
  ) : (
    <Animated.View style={[styles.halo, disc, GLIDE]} />
  );
}

/** The whole code, with the path of `pattern` lit. It fills its parent. */
export const CodeTree = memo(function CodeTree(props: Props): ReactElement {
  const { pattern } = props;
  const { t } = useTranslation();
  const [layout, setLayout] = useState<TreeLayout | null>(null);
  const { nodes, hidesDigits, deadEnd } = useMemo(
    () => pathOf(pattern),
    [pattern],
  );
  const token = tokenOf(pattern);
  const label = token
    ? t('treeAt', { char: spokenToken(t, token) })
    : t(pattern === '' ? 'tree' : 'treeOff');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.frame}
      onLayout={({ nativeEvent: { layout: box } }) => {
        if (box.width > 0 && box.height > 0)
          setLayout(layOutTree(box.width, box.height));
      }}
    >
      {layout && (
        <TreeLayer
          layout={layout}
          nodes={hidesDigits ? LETTER_NODES : TREE_NODES}
        />
      )}
      {layout && (
        <Halo
          {...layout.pointOf(nodes[nodes.length - 1])}
          radius={layout.radius}
          {...props}
        />
      )}
      {layout && (
        <TreeLayer
          layout={layout}
          nodes={pattern === '' ? [] : nodes}
          path={deadEnd ? 'deadEnd' : 'open'}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch' },
  halo: { position: 'absolute', boxShadow: glow.node },
});
