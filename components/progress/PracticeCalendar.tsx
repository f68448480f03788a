import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { addDays, weekdayOf, type LocalDate } from '@/core/course/calendar';
import { KEPT } from '@/core/course/course';
import type { PracticeDay } from '@/core/records/history';
import { colour, space, wash } from '@/theme';

import { ChartText } from './ChartText';

const WEEKS = KEPT.days / 7;
const [CELL, DOT, LEFT, TOP] = [18, 14, 32, 16];
const [WIDTH, HEIGHT] = [LEFT + WEEKS * CELL + 4, TOP + 7 * CELL];

/** By a day's sessions: none, one, two, and three or more. */
const SHADES = [
  colour.hairline,
  wash(colour.flame, 0.5),
  wash(colour.flame, 0.75),
  colour.flame,
];

interface Props {
  readonly days: readonly PracticeDay[];
  readonly today: LocalDate;
}

/** The last weeks, a column each, with Monday at the top. */
export function PracticeCalendar({ days, today }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const sessionsOn = new Map(
    days.map(({ date, sessions }) => [date, sessions]),
  );
  const shown = 7 * (WEEKS - 1) + weekdayOf(today) + 1;
  const cells = Array.from({ length: shown }, (_, index) => {
    const date = addDays(today, index + 1 - shown);
    const x = LEFT + CELL * (Math.floor(index / 7) + 0.5);
    const shade = Math.min(SHADES.length - 1, sessionsOn.get(date) ?? 0);
    return {
      date,
      x,
      shade,
      dot: `M${x} ${TOP + CELL * ((index % 7) + 0.5)}h0.01`,
    };
  });
  const months = t('months', { returnObjects: true });
  const count = cells.filter(({ shade }) => shade > 0).length;
  return (
    <Card style={{ padding: space.md }}>
      <View
        accessible
        role="img"
        aria-label={t('spokenDays', { count, weeks: WEEKS })}
        style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}
      >
        <Svg
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          width="100%"
          height="100%"
          strokeLinecap="round"
        >
          <Path
            d={cells[shown - 1].dot}
            stroke={colour.text}
            strokeWidth={CELL}
          />
          <Path
            d={cells[shown - 1].dot}
            stroke={colour.card}
            strokeWidth={DOT + 1}
          />
          {SHADES.map((tint, shade) => (
            <Path
              key={tint}
              d={`M0 0${cells.map((cell) => (cell.shade === shade ? cell.dot : '')).join('')}`}
              stroke={tint}
              strokeWidth={DOT}
            />
          ))}
          {t('everyOtherWeekday', { returnObjects: true }).map(
            (name, index) => (
              <ChartText key={name} y={TOP + CELL * (2 * index + 0.5) + 4}>
                {name}
              </ChartText>
            ),
          )}
          {cells
            .filter(({ date }) => date.endsWith('-01'))
            .map(({ date, x }) => (
              <ChartText key={date} x={x} y={10} textAnchor="middle">
                {months[new Date(date).getUTCMonth()]}
              </ChartText>
            ))}
        </Svg>
      </View>
    </Card>
  );
}
