import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { PatternBars } from '@/components/common/SpanBars';
import { Medal } from '@/components/course/Medal';
import { bestAt, type Course } from '@/core/course/course';
import { charactersAt, introducedAt } from '@/core/course/curriculum';
import { goldAt, type Stop } from '@/core/course/path';
import type { Plan } from '@/core/course/plan';
import { colour, size, space } from '@/theme';

import { Halo } from './Halo';

const CARD_HEIGHT = 96;
const LINK_HEIGHT = 16;

export const STOP_HEIGHT = CARD_HEIGHT + LINK_HEIGHT;

interface Props {
  readonly stop: Stop;
  readonly course: Course;
  readonly suggested: Plan;
  readonly onStart: (plan: Plan) => void;
}

/** Cyan while a medal is left to win, gold when all are won, grey when locked. */
export const StopCard = memo(function StopCard({
  stop,
  course,
  suggested,
  onStart,
}: Props): ReactElement {
  const { t } = useTranslation(['path', 'common']);
  const { level, challenge, kinds } = stop;
  const locked = level > course.progress.level;
  const reached = goldAt(course, stop).every(Boolean)
    ? colour.earned
    : colour.accent;
  const ink = locked ? colour.disabled : reached;
  const added = introducedAt(level);
  return (
    <View testID={`${challenge ? 'challenge' : 'level'}-${level}`}>
      <View
        style={[
          styles.link,
          level > 1 && { backgroundColor: locked ? colour.outline : reached },
        ]}
      />
      <Card tint={locked ? undefined : reached} style={styles.card}>
        {challenge && <Icon name="trophy" tint={ink} size={34} />}
        <View style={stretch}>
          <Label
            role="heading"
            aria-level={2}
            kind={challenge ? 'heading' : 'rowTitle'}
            tint={locked ? colour.quiet : colour.text}
            tight
          >
            {challenge ? t('challenge') : t('common:level', { level })}
          </Label>
          {challenge ? (
            <Label kind="detail" tint={colour.quiet} tight>
              {t('challengeDetail', { count: charactersAt(level).length })}
            </Label>
          ) : (
            <Row style={styles.added}>
              {added.map((token) => (
                <View key={token}>
                  <Label kind="display" tint={ink}>
                    {token}
                  </Label>
                  <PatternBars char={token} dot={3.6} tint={ink} />
                </View>
              ))}
            </Row>
          )}
        </View>
        {kinds.map((kind) => (
          <Medal
            key={kind}
            plan={{ kind, level }}
            best={bestAt(course, level, kind)}
            locked={locked}
            onStart={onStart}
            halo={
              suggested.kind === kind && suggested.level === level && <Halo />
            }
          />
        ))}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  link: { width: size.outline, height: LINK_HEIGHT, alignSelf: 'center' },
  card: {
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: space.sm,
    borderWidth: size.outline,
  },
  added: { gap: space.md },
});
