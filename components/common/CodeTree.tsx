import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { tokenOf } from '@/core/morse/table';
import { LETTER_NODES, pathOf, TREE_NODES } from '@/core/morse/tree';
import { glow } from '@/theme';

import { TreeLayer } from './TreeLayer';
import { layOutTree, type Point, type TreeLayout } from './treeLayout';
import { spokenToken } from './wording';

const GLIDE_MS = 110;

/** The glow that travels down the tree to the node reached. */
function Halo({ x, y, radius }: Point & { radius: number }): ReactElement {
  const glide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x - radius, { duration: GLIDE_MS }) },
      { translateY: withTiming(y - radius, { duration: GLIDE_MS }) },
    ],
  }));
  const disc = { width: 2 * radius, height: 2 * radius, borderRadius: radius };
  return <Animated.View style={[styles.halo, disc, glide]} />;
}

/** The whole code, with the path of `pattern` lit. It fills its parent. */
export const CodeTree = memo(function CodeTree({
  pattern,
}: {
  readonly pattern: string;
}): ReactElement {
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
      {layout && pattern !== '' && (
        <>
          <Halo
            {...layout.pointOf(nodes[nodes.length - 1])}
            radius={layout.radius}
          />
          <TreeLayer
            layout={layout}
            nodes={nodes}
            path={deadEnd ? 'deadEnd' : 'open'}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch' },
  halo: { position: 'absolute', boxShadow: glow.node },
});
