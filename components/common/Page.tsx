import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colour, size, space } from '@/theme';

import { NoticeRow } from './NoticeBar';
import { UnsavedStrip } from './UnsavedStrip';
import { useCompact } from './useCompact';

interface Props {
  readonly children: ReactNode;
  readonly scrolls?: boolean;
  /** Pushed above the tabs, so it has to clear the home bar itself. */
  readonly pushed?: boolean;
  /** Stays at the bottom while the rest scrolls. */
  readonly footer?: ReactNode;
  /** It has a `NoticeOverlay`, so that no row is made for a notice and nothing moves. */
  readonly placesNotice?: boolean;
}

/** A screen's ground: safe insets, gutters, and one column on a tablet. */
export function Page({
  children,
  scrolls,
  pushed,
  footer,
  placesNotice,
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const tight = useCompact() && styles.tight;
  const insets = {
    paddingTop: top,
    paddingBottom: pushed ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.page, insets]}>
      <UnsavedStrip />
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, tight, styles.grows]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, tight, styles.fills]}>{children}</View>
      )}
      {!placesNotice && <NoticeRow />}
      {footer && <View style={[styles.column, tight]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colour.page },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.md,
  },
  tight: {
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  grows: { flexGrow: 1 },
  fills: { flex: 1 },
});
