import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { PatternBars } from '@/components/common/SpanBars';
import { spokenPattern } from '@/components/common/wording';
import { phaseOf, targetToken, type Exercise } from '@/core/exercise/state';
import type { Token } from '@/core/morse/table';
import { colour, space } from '@/theme';

import { LINE_HEIGHT } from './Stage';

interface LetterProps {
  readonly token: Token;
  readonly size: number;
  readonly tint?: string;
  readonly testID: 'letter' | 'prompt-text' | 'tapped';
}

function Letter({ token, size, tint, testID }: LetterProps): ReactElement {
  const { t } = useTranslation();
  const fontSize = token.length > 1 ? Math.min(size, 34) : size;
  return (
    <Label
      testID={testID}
      kind="letter"
      tint={tint}
      accessibilityHint={
        testID === 'prompt-text' ? undefined : spokenPattern(t, token)
      }
      style={{ fontSize, lineHeight: size * LINE_HEIGHT }}
    >
      {token}
    </Label>
  );
}

interface Props {
  readonly exercise: Exercise;
  readonly size: number;
  readonly tint?: string;
  /** Stands for a prompt that is being played. */
  readonly signalIcon: IconName;
}

/** A missed character beside the one tapped for it. Each is marked as it plays. */
function Mixup({
  exercise,
  size,
  given,
}: Props & { readonly given: Token }): ReactElement {
  const { t } = useTranslation('exercise');
  const sides = [
    ['target', 'itWas', targetToken(exercise), colour.accent, 'letter'],
    ['given', 'youTapped', given, colour.wrong, 'tapped'],
  ] as const;
  return (
    <Row style={styles.sides}>
      {sides.map(([role, name, token, tint, testID]) => (
        <View key={role} style={styles.side}>
          <Row style={styles.name}>
            <Label kind="caption" tint={colour.second} tight>
              {t(name)}
            </Label>
            <View style={exercise.cue?.role !== role && styles.hidden}>
              <Icon name="volume-high" tint={tint} size={SPEAKER} />
            </View>
          </Row>
          <Letter
            token={token}
            size={Math.max(20, size - 26)}
            tint={tint}
            testID={testID}
          />
          <PatternBars char={token} dot={5.5} tint={tint} />
        </View>
      ))}
    </Row>
  );
}

/** A single character, which stays hidden while it has to be told by ear. */
export function CharacterFace(props: Props): ReactElement {
  const { exercise, size, tint, signalIcon } = props;
  const { form, verdict } = exercise;
  const given = verdict?.columns[0].given;
  if (form.respond === 'pad' && given && !verdict.right) {
    return <Mixup {...props} given={given} />;
  }
  const asking = phaseOf(exercise) === 'prompt';
  if (asking && form.present === 'signal') {
    return <Icon name={signalIcon} tint={colour.accent} size={size * 0.8} />;
  }
  return (
    <Letter
      token={targetToken(exercise)}
      size={size}
      tint={tint}
      testID={asking ? 'prompt-text' : 'letter'}
    />
  );
}

const SPEAKER = 14;

const styles = StyleSheet.create({
  sides: { alignSelf: 'stretch' },
  side: { flex: 1, alignItems: 'center' },
  name: { gap: space.xs, paddingLeft: SPEAKER + space.xs },
  hidden: { opacity: 0 },
});
