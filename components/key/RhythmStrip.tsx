import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { SpanBars } from '@/components/common/SpanBars';
import { measuredWpm } from '@/core/keying/hand/speed';
import type { KeyedLetter } from '@/core/keying/letters';
import { UNKNOWN_MARK } from '@/core/morse/signs';
import { tokenOf } from '@/core/morse/table';
import { patternSpans } from '@/core/morse/timing';
import { colour, space } from '@/theme';

const DOT = 6;
const LETTERS_SHOWN = 6;
/** A run of presses that never closes is drawn from its end. */
const PRESSES_SHOWN = 12;

const Letter = memo(function Letter({
  pattern,
  presses,
  limits: { dotMs },
}: Omit<KeyedLetter, 'endsWord'>): ReactElement {
  const char = tokenOf(pattern);
  const tint = char === null ? colour.wrong : colour.earned;
  const bars = { dpPerMs: DOT / dotMs, thickness: DOT };
  return (
    <View style={styles.letter}>
      <Label kind="caption" tight>
        {char ?? UNKNOWN_MARK}
      </Label>
      <SpanBars
        {...bars}
        spans={patternSpans(pattern.slice(-PRESSES_SHOWN), dotMs)}
        tint={colour.accent}
      />
      <SpanBars {...bars} spans={presses.slice(-PRESSES_SHOWN)} tint={tint} />
    </View>
  );
});

/** The last letters at their true lengths, each under its ideal. */
export const RhythmStrip = memo(function RhythmStrip({
  letters,
}: {
  readonly letters: readonly KeyedLetter[];
}): ReactElement {
  const { t } = useTranslation(['key', 'common']);
  const shown = letters.slice(-LETTERS_SHOWN);
  const wpm = measuredWpm(shown);
  return (
    <View style={styles.strip}>
      <Row>
        <Label kind="caption" tint={colour.accent} tight>
          {t('ideal')}
        </Label>
        <Label kind="caption" tint={colour.earned} tight style={stretch}>
          {t('yours')}
        </Label>
        <Label testID="keyed-wpm" kind="caption" tint={colour.second} tight>
          {t('common:wpm', { wpm: wpm === null ? '–' : Math.round(wpm) })}
        </Label>
      </Row>
      <View style={styles.window}>
        <View style={styles.letters}>
          {shown.map(({ pattern, presses, limits }, index) => (
            <Letter
              key={letters.length - shown.length + index}
              pattern={pattern}
              presses={presses}
              limits={limits}
            />
          ))}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { paddingTop: space.sm, paddingHorizontal: space.md },
  // The newest letter stays in view, and the oldest slide off to the left.
  window: {
    height: 38,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  letters: { flexGrow: 1, flexDirection: 'row', gap: 3 * DOT },
  letter: { gap: 3 },
});
