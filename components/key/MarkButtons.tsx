import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { PatternBars } from '@/components/common/SpanBars';
import { Tappable } from '@/components/common/Tappable';
import type { MorseMark } from '@/core/morse/table';
import { colour, radius, size, space } from '@/theme';

interface Props {
  readonly onMark: (mark: MorseMark) => void;
  readonly disabled?: boolean;
  /** More buttons, under the two. */
  readonly children?: ReactNode;
}

/** Keying with no holds and no time limits. */
export function MarkButtons({
  onMark,
  disabled,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('key');
  return (
    <View style={styles.all}>
      <View style={[styles.all, styles.pair]}>
        {(['.', '-'] as const).map((mark) => (
          <Tappable
            key={mark}
            disabled={disabled}
            onPress={() => onMark(mark)}
            style={styles.button}
          >
            <PatternBars
              char={mark === '.' ? 'E' : 'T'}
              dot={18}
              tint={colour.earned}
            />
            <Label kind="heading" tight>
              {t(mark === '.' ? 'dot' : 'dash')}
            </Label>
          </Tappable>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { flex: 1, gap: space.sm },
  pair: { flexDirection: 'row' },
  button: {
    flex: 1,
    gap: space.md,
    borderRadius: radius.key,
    borderWidth: size.outline,
    borderColor: colour.accentOutline,
    backgroundColor: colour.control,
  },
});
