import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Label } from '@/components/common/Label';
import { useCompact } from '@/components/common/useCompact';
import { percentText } from '@/components/common/wording';
import { passes, type Score } from '@/core/course/scoring';
import { colour } from '@/theme';

const BOX = 220;
const STROKE = 18;
const RING = {
  cx: BOX / 2,
  cy: BOX / 2,
  r: (BOX - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * RING.r;

export function ScoreRing({ score }: { readonly score: Score }): ReactElement {
  const { t } = useTranslation('result');
  const { t: common } = useTranslation();
  const compact = useCompact();
  const across = compact ? 156 : BOX;
  const { accuracy, correct, prompts } = score;
  const [tint, deep] = passes(accuracy)
    ? [colour.earned, colour.earnedDeep]
    : [colour.accent, colour.accentDeep];
  return (
    <View accessible style={[styles.ring, { width: across, height: across }]}>
      <Svg
        viewBox={`0 0 ${BOX} ${BOX}`}
        width={across}
        height={across}
        style={styles.fromTwelve}
      >
        <Defs>
          <LinearGradient id="ring" x1="1" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={tint} />
            <Stop offset="1" stopColor={deep} />
          </LinearGradient>
        </Defs>
        <Circle {...RING} stroke={colour.outline} />
        {correct > 0 && (
          <Circle
            {...RING}
            stroke="url(#ring)"
            strokeLinecap="round"
            strokeDasharray={[accuracy * AROUND, AROUND]}
          />
        )}
      </Svg>
      <Label kind={compact ? 'display' : 'score'} tint={tint}>
        {percentText(common, accuracy)}
      </Label>
      <Label kind="detail" tint={colour.second} tight>
        {t('correct', { correct, prompts })}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    marginVertical: 'auto',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTwelve: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
