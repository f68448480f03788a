import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colour, glow, radius, size, space } from '@/theme';

import { Label } from './Label';
import { useCompact } from './useCompact';

export function GlowCard({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...rest} />;
}

interface Props {
  /** The cyan word, drawn in capitals. */
  readonly title: string;
  /** A white line above it. */
  readonly over?: string;
  readonly left?: ReactNode;
  readonly right?: ReactNode;
}

/** The glowing card at the top of a screen. */
export function GlowHeader({ title, over, left, right }: Props): ReactElement {
  const compact = useCompact();
  return (
    <GlowCard
      style={[
        styles.header,
        compact ? styles.short : over ? styles.tall : null,
      ]}
    >
      <View style={styles.side}>{left || <View style={styles.empty} />}</View>
      <View style={styles.titles}>
        {over && (
          <Label kind={compact ? 'rowTitle' : 'heading'} centred tight>
            {over}
          </Label>
        )}
        <Label
          role="heading"
          kind={compact ? 'heading' : 'mode'}
          tint={colour.accent}
          centred
          tight
          style={styles.capitals}
        >
          {title}
        </Label>
      </View>
      <View style={[styles.side, styles.right]}>
        {right || <View style={styles.empty} />}
      </View>
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: size.outline,
    borderColor: colour.accentOutline,
    backgroundColor: colour.card,
    boxShadow: glow.header,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    paddingHorizontal: space.sm,
  },
  short: { minHeight: 52, paddingHorizontal: space.xs },
  tall: { minHeight: 84, paddingHorizontal: space.lg },
  side: {
    flexGrow: 1,
    flexBasis: 'auto',
    alignItems: 'flex-start',
  },
  empty: { width: size.touch },
  right: { alignItems: 'flex-end' },
  titles: { flexShrink: 1 },
  capitals: { textTransform: 'uppercase' },
});
