import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { percentText, spokenToken } from '@/components/common/wording';
import { MASTERY_LOOKS } from '@/components/course/looks';
import { COURSE_CHARACTERS } from '@/core/course/curriculum';
import {
  masteryOf,
  recentAccuracy,
  statsIn,
  STRONG,
} from '@/core/course/mastery';
import { PASS_ACCURACY } from '@/core/course/scoring';
import { TOKENS, type Token } from '@/core/morse/table';
import type { CharStat } from '@/core/records/history';
import { colour, space, wash } from '@/theme';

import { ChartText } from './ChartText';
import { Legend } from './Legend';
import { DRAWN_SKILLS } from './skills';

const PER_BAND = 12;
const SLOWEST_DRAWN_MS = 2 * STRONG.underMs;

// A band, in its own units: accuracy rises above the letters, time hangs below.
const [AXIS, COLUMN, BAR] = [36, 24, 7];
const [RISE, LETTERS, DROP] = [48, 34, 32];
const TOP = 4;
const WIDTH = AXIS + PER_BAND * COLUMN;
const HEIGHT = TOP + RISE + LETTERS + DROP;
const accuracyY = (share: number): number => TOP + RISE * (1 - share);
const timeY = (ms: number): number =>
  TOP + RISE + LETTERS + DROP * Math.min(1, ms / SLOWEST_DRAWN_MS);

/** So that a measured zero can be told from no measurement. */
const SHORTEST_BAR = 1.5;

function barsPath(
  column: number,
  side: number,
  share: number | null,
  ms: number | null,
): string {
  const x = AXIS + COLUMN * (column + 0.5) + (side - 0.5) * (BAR + 1);
  const up =
    share === null
      ? ''
      : `M${x} ${accuracyY(0)}V${Math.min(accuracyY(share), accuracyY(0) - SHORTEST_BAR)}`;
  const down =
    ms === null
      ? ''
      : `M${x} ${timeY(0)}V${Math.max(timeY(ms), timeY(0) + SHORTEST_BAR)}`;
  return up + down;
}

interface BandProps {
  readonly tokens: readonly Token[];
  readonly stats: readonly CharStat[];
}

function Band({ tokens, stats }: BandProps): ReactElement {
  const { t } = useTranslation(['progress', 'course']);
  const { t: common } = useTranslation();
  const seconds = (ms: number): string =>
    t('seconds', { seconds: (ms / 1000).toFixed(1) });
  const sides = DRAWN_SKILLS.map((side) => ({
    ...side,
    byToken: statsIn(stats, side.skill),
  }));
  const spoken = (token: Token): string =>
    sides
      .map(({ skill, byToken }) => {
        const stat = byToken.get(token);
        const accuracy = recentAccuracy(stat);
        return [
          t('spokenSkill', {
            skill: t(`skills.${skill}`),
            mastery: t(`course:mastery.${masteryOf(stat)}`),
          }),
          accuracy !== null &&
            t('spokenAccuracy', { accuracy: percentText(common, accuracy) }),
          typeof stat?.medianMs === 'number' && seconds(stat.medianMs),
        ]
          .filter(Boolean)
          .join(', ');
      })
      .join('. ');
  const tracks = sides.flatMap((_, side) =>
    tokens.map((_, column) => barsPath(column, side, 1, SLOWEST_DRAWN_MS)),
  );
  const [passY, quickY] = [accuracyY(PASS_ACCURACY), timeY(STRONG.underMs)];
  return (
    <View style={styles.band}>
      <Svg
        aria-hidden
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
        height="100%"
      >
        <Path d={tracks.join('')} stroke={colour.hairline} strokeWidth={BAR} />
        {sides.map(({ skill, tint, byToken }, side) => {
          const bars = tokens.map((token, column) => {
            const stat = byToken.get(token);
            return barsPath(
              column,
              side,
              recentAccuracy(stat),
              stat?.medianMs ?? null,
            );
          });
          return (
            <Path
              key={skill}
              d={`M0 0${bars.join('')}`}
              stroke={colour[tint]}
              strokeWidth={BAR}
            />
          );
        })}
        <Path
          d={[passY, quickY]
            .map((y) => `M${AXIS} ${y}h${tokens.length * COLUMN}`)
            .join('')}
          stroke={wash(colour.text, 0.5)}
          strokeDasharray={[2, 3]}
        />
        <ChartText y={passY + 4}>
          {percentText(common, PASS_ACCURACY)}
        </ChartText>
        <ChartText y={accuracyY(0)}>{t('accuracy')}</ChartText>
        <ChartText y={timeY(0) + 6}>{t('time')}</ChartText>
        <ChartText y={quickY + 4}>{seconds(STRONG.underMs)}</ChartText>
      </Svg>
      {tokens.map((token, column) => {
        const { tint, icon } =
          MASTERY_LOOKS[masteryOf(sides[0].byToken.get(token))];
        const prosign = token.length > 1;
        return (
          <View
            key={token}
            accessible
            role="img"
            aria-label={`${spokenToken(common, token)}. ${spoken(token)}`}
            style={[
              styles.letter,
              { left: `${(100 * (AXIS + column * COLUMN)) / WIDTH}%` },
            ]}
          >
            <Label
              kind="rowTitle"
              allowFontScaling={false}
              style={prosign && styles.prosign}
            >
              {prosign ? token.slice(1, -1) : token}
            </Label>
            <Icon name={icon} tint={tint} size={9} />
          </View>
        );
      })}
    </View>
  );
}

/** Accuracy and answer time of every character, in the order of the course. */
export function CharacterBars({
  stats,
}: Pick<BandProps, 'stats'>): ReactElement {
  const { t } = useTranslation('progress');
  const { t: common } = useTranslation();
  const practised = TOKENS.filter((token) =>
    stats.some(({ char }) => char === token),
  );
  const tokens = [...new Set([...COURSE_CHARACTERS, ...practised])];
  const bands = Array.from(
    { length: Math.ceil(tokens.length / PER_BAND) },
    (_, band) => tokens.slice(band * PER_BAND, (band + 1) * PER_BAND),
  );
  return (
    <Card style={styles.card}>
      <Legend
        entries={DRAWN_SKILLS.map(({ skill, tint }) => ({
          name: t(`skills.${skill}`),
          tint: colour[tint],
        }))}
      />
      {bands.map((band) => (
        <Band key={band[0]} tokens={band} stats={stats} />
      ))}
      <Label kind="detail" tint={colour.quiet}>
        {t('chartKey', {
          answers: STRONG.leastAnswers,
          pass: percentText(common, PASS_ACCURACY),
          seconds: STRONG.underMs / 1000,
        })}
      </Label>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.lg },
  band: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  letter: {
    position: 'absolute',
    top: `${(100 * (TOP + RISE)) / HEIGHT}%`,
    width: `${(100 * COLUMN) / WIDTH}%`,
    height: `${(100 * LETTERS) / HEIGHT}%`,
    alignItems: 'center',
    justifyContent: 'center',
  },
  prosign: { fontSize: 8 },
});
