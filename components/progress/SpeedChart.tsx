import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { percentText } from '@/components/common/wording';
import { PASS_ACCURACY, passes } from '@/core/course/scoring';
import type { Session } from '@/core/records/history';
import { colour, space } from '@/theme';

import { ChartText } from './ChartText';
import { Legend } from './Legend';

const [WIDTH, HEIGHT] = [324, 124];
const [LEFT, RIGHT, TOP, BOTTOM] = [56, 314, 8, 100];

/** The overall speed of each copy of Words, the oldest on the left. */
export function SpeedChart({
  copies,
}: {
  readonly copies: readonly Session[];
}): ReactElement {
  const { t } = useTranslation('progress');
  const { t: common } = useTranslation();
  const oldestFirst = [...copies].reverse();
  const speeds = oldestFirst.map(({ overallWpm }) => overallWpm ?? 0);
  const low = Math.max(0, Math.min(8, ...speeds) - 2);
  const high = Math.max(8, ...speeds) + 2;
  const points = oldestFirst.map(({ accuracy }, index) => {
    const along = copies.length > 1 ? index / (copies.length - 1) : 0.5;
    const up = (speeds[index] - low) / (high - low);
    return {
      at: `${LEFT + along * (RIGHT - LEFT)} ${BOTTOM - up * (BOTTOM - TOP)}`,
      passed: passes(accuracy),
    };
  });
  const dots = (passed: boolean): string =>
    `M0 0${points.map((point) => (point.passed === passed ? `M${point.at}h0.01` : '')).join('')}`;
  const dayOf = (session: Session | undefined): string => {
    const date = new Date(session?.endedAt ?? NaN);
    if (Number.isNaN(date.getTime())) return '';
    const month = t('months', { returnObjects: true })[date.getMonth()];
    return t('day', { day: date.getDate(), month });
  };
  const pass = percentText(common, PASS_ACCURACY);
  const summary =
    copies.length === 0
      ? t('noSpeed')
      : t('lastSpeed', {
          wpm: copies[0].overallWpm ?? 0,
          accuracy: percentText(common, copies[0].accuracy),
        });
  return (
    <Card style={{ padding: space.md }}>
      <View
        accessible
        role="img"
        aria-label={t('spokenSpeeds', { speeds: speeds.join(', ') })}
        style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}
      >
        <Svg
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          width="100%"
          height="100%"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={`M${LEFT} ${TOP}H${RIGHT}M${LEFT} ${BOTTOM}H${RIGHT}`}
            stroke={colour.outline}
          />
          <Path
            d={`M${points.map(({ at }) => at).join('L') || '0 0'}`}
            stroke={colour.accentOutline}
            strokeWidth={2}
          />
          <Path d={dots(false)} stroke={colour.accent} strokeWidth={8} />
          <Path d={dots(false)} stroke={colour.card} strokeWidth={4} />
          <Path d={dots(true)} stroke={colour.earned} strokeWidth={8} />
          <ChartText y={TOP + 4}>{common('wpm', { wpm: high })}</ChartText>
          <ChartText y={BOTTOM + 4}>{common('wpm', { wpm: low })}</ChartText>
          <ChartText x={LEFT} y={HEIGHT - 4}>
            {dayOf(copies.at(-1))}
          </ChartText>
          <ChartText x={RIGHT} y={HEIGHT - 4} textAnchor="end">
            {dayOf(copies.at(0))}
          </ChartText>
        </Svg>
      </View>
      <Legend
        entries={[
          { name: t('passed', { pass }), tint: colour.earned },
          { name: t('notPassed', { pass }), tint: colour.accent, hollow: true },
        ]}
      />
      <Label kind="detail" tint={colour.quiet} centred>
        {summary}
      </Label>
    </Card>
  );
}
