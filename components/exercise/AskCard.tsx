import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { useCompact } from '@/components/common/useCompact';
import { matches } from '@/core/exercise/alignment';
import { phaseOf, targetToken, type Exercise } from '@/core/exercise/state';
import type { KeyLimits } from '@/core/keying/limits';
import type { Token } from '@/core/morse/table';
import type { ExerciseKind } from '@/core/records/history';
import { colour, space, type } from '@/theme';

import { CharacterFace } from './CharacterFace';
import { PatternComparison } from './PatternComparison';
import { LINE_HEIGHT, Stage } from './Stage';
import { VerdictFlash } from './VerdictFlash';
import { meaningText, reasonText } from './verdictText';
import { WordFace } from './WordFace';

interface Props {
  readonly kind: ExerciseKind;
  readonly exercise: Exercise;
  readonly limits: KeyLimits;
  /** False when prompts come by light or vibration alone. */
  readonly audible: boolean;
  /** The level's character, if no Lesson has introduced it yet. */
  readonly unmet: Token | null;
  /** The buttons along the bottom. */
  readonly children: ReactNode;
}

function headlineText(
  t: TFunction<'exercise'>,
  { kind, exercise, audible }: Props,
): string {
  const { form, prompt, verdict } = exercise;
  if (verdict?.right) return t('right');
  if (verdict && form.unit === 'character') return t('wrong');
  if (verdict) {
    const faults = verdict.columns.filter((column) => !matches(column));
    return t('faults', { count: faults.length });
  }
  if (phaseOf(exercise) === 'introduction') return t('meet');
  if (kind === 'lesson' && !audible) return t('keyItBack');
  return t(`tasks.${kind}`, { material: t(`materials.${prompt.material}`) });
}

function noteText(
  t: TFunction<'exercise'>,
  { kind, exercise, unmet }: Props,
): string {
  const { form, verdict, helped, rightTries } = exercise;
  if (verdict?.mistake) return reasonText(t, verdict);
  if (phaseOf(exercise) === 'introduction') {
    return rightTries > 0 ? t('rightTries', { count: rightTries }) : t('tryIt');
  }
  if (verdict) return meaningText(t, exercise);
  if (helped) return t(`helped.${form.present}`);
  if (kind === 'sendWords')
    return meaningText(t, exercise) || t('pauseBetweenLetters');
  return kind === 'listen' && unmet ? t('unmet', { char: unmet }) : '';
}

/** The middle band. Every part has a slot of its own, so that nothing shifts. */
export function AskCard(props: Props): ReactElement {
  const { exercise, limits, audible, children } = props;
  const { t } = useTranslation('exercise');
  const compact = useCompact();
  const { form, verdict, helped, keyed } = exercise;
  const tint = verdict ? colour[verdict.right ? 'right' : 'wrong'] : undefined;
  const showsPattern =
    phaseOf(exercise) !== 'prompt' || (helped && form.present === 'text');
  const face = {
    exercise,
    signalIcon: audible ? 'ear-outline' : 'pulse',
  } as const;
  return (
    <Card tint={tint} style={[styles.card, compact && styles.compact]}>
      <VerdictFlash tint={tint} />
      <Row style={styles.headline}>
        {tint && (
          <Icon
            name={verdict?.right ? 'checkmark-circle' : 'close-circle'}
            tint={tint}
          />
        )}
        <Label
          testID="headline"
          kind={verdict ? 'heading' : 'body'}
          tint={tint ?? colour.second}
          tight
        >
          {headlineText(t, props)}
        </Label>
      </Row>
      <Stage>
        {(room) =>
          form.unit === 'word' ? (
            <WordFace {...face} limits={limits} room={room} />
          ) : (
            <CharacterFace
              {...face}
              tint={tint}
              size={Math.min(type.letter.fontSize, room.height / LINE_HEIGHT)}
            />
          )
        }
      </Stage>
      {form.unit === 'character' && form.respond === 'key' && (
        <PatternComparison
          target={showsPattern ? targetToken(exercise) : null}
          presses={keyed.presses}
          dotMs={limits.dotMs}
          tint={tint ?? colour.earned}
        />
      )}
      <View style={[styles.note, { height: compact ? 36 : 52 }]}>
        <Label
          testID="reason"
          kind="detail"
          tint={verdict ? colour.text : colour.quiet}
          centred
          tight
          style={compact && styles.smallNote}
        >
          {noteText(t, props)}
        </Label>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 0 },
  compact: { padding: space.sm, paddingTop: space.xs },
  headline: { height: 28, pointerEvents: 'none' },
  note: { justifyContent: 'center' },
  smallNote: { fontSize: 12.5 },
});
