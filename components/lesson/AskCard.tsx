import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { useCompact } from '@/components/common/useCompact';
import { spokenPattern } from '@/components/common/wording';
import {
  canJudge,
  currentChar,
  phaseOf,
  type Lesson,
  type LessonEvent,
} from '@/core/course/lesson';
import { colour, space, type } from '@/theme';

import { PatternComparison } from './PatternComparison';
import { VerdictFlash } from './VerdictFlash';
import { reasonText } from './verdictText';

interface Props {
  readonly lesson: Lesson;
  readonly send: (event: LessonEvent) => void;
}

function Actions({ lesson, send }: Props): ReactElement {
  const { t } = useTranslation('lesson');
  const phase = phaseOf(lesson);
  const judges = canJudge(lesson);
  const waitsForNext =
    phase === 'introduction'
      ? !(lesson.untimed && judges)
      : phase === 'verdict' && lesson.untimed;
  const action = waitsForNext ? 'next' : 'done';
  return (
    <Row style={styles.actions}>
      <Button
        small
        look="secondary"
        icon="play"
        label={t('replay')}
        disabled={phase === 'verdict'}
        onPress={() => send({ type: 'replay' })}
        style={stretch}
      />
      <Button
        small
        icon={waitsForNext ? 'arrow-forward' : 'checkmark'}
        label={t(action)}
        disabled={!waitsForNext && !judges}
        onPress={() => send({ type: action })}
        style={stretch}
      />
    </Row>
  );
}

/** The middle band. Every part has a slot of its own, so that nothing shifts. */
export function AskCard({ lesson, send }: Props): ReactElement {
  const { t } = useTranslation('lesson');
  const { t: common } = useTranslation();
  const compact = useCompact();
  const { verdict } = lesson;
  const introducing = phaseOf(lesson) === 'introduction';
  const char = introducing || verdict ? currentChar(lesson) : null;
  const outcome = verdict && (verdict.mistake ? 'wrong' : 'right');
  const tint = outcome ? colour[outcome] : undefined;
  const letterSize = compact ? 72 : type.letter.fontSize;
  const idleNote = introducing
    ? t('tryIt')
    : lesson.replayed
      ? t('replayed')
      : '';
  return (
    <Card tint={tint} style={[styles.card, compact && styles.compact]}>
      {tint && <VerdictFlash tint={tint} />}
      <Row style={styles.headline}>
        {tint && (
          <Icon
            name={outcome === 'right' ? 'checkmark-circle' : 'close-circle'}
            tint={tint}
          />
        )}
        <Label
          testID="headline"
          kind={outcome ? 'heading' : 'body'}
          tint={tint ?? colour.second}
          tight
        >
          {t(outcome ?? (introducing ? 'meet' : 'listen'))}
        </Label>
      </Row>
      <View style={[styles.letter, { height: letterSize * 1.15 }]}>
        {char ? (
          <Label
            testID="letter"
            kind="letter"
            tint={tint}
            accessibilityHint={spokenPattern(common, char)}
            style={{ fontSize: letterSize, lineHeight: letterSize * 1.15 }}
          >
            {char}
          </Label>
        ) : (
          <Icon
            name="ear-outline"
            tint={colour.accent}
            size={letterSize * 0.8}
          />
        )}
      </View>
      <PatternComparison
        target={char}
        presses={lesson.presses}
        dotMs={lesson.dotMs}
        tint={tint ?? colour.earned}
      />
      <View style={styles.note}>
        <Label
          testID="reason"
          kind="detail"
          tint={verdict ? colour.text : colour.quiet}
          centred
          tight
        >
          {verdict ? reasonText(t, verdict) : idleNote}
        </Label>
      </View>
      <Actions lesson={lesson} send={send} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
  },
  compact: { padding: space.md },
  headline: { height: 28 },
  letter: { justifyContent: 'center' },
  note: { height: 44, justifyContent: 'center' },
  actions: { alignSelf: 'stretch' },
});
