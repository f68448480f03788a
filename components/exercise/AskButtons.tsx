import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Row, stretch } from '@/components/common/Row';
import {
  canJudge,
  mainAction,
  phaseOf,
  type Exercise,
  type ExerciseEvent,
} from '@/core/exercise/state';

interface Props {
  readonly exercise: Exercise;
  readonly screenReader: boolean;
  readonly send: (event: ExerciseEvent) => void;
}

/** Replay or Show me, beside Done or Next. */
export function AskButtons({
  exercise,
  screenReader,
  send,
}: Props): ReactElement {
  const { t } = useTranslation('exercise');
  const { present, respond, unit } = exercise.form;
  const phase = phaseOf(exercise);
  const action = mainAction(exercise, screenReader);
  // A right tap on the pad moves on before anyone could press Next.
  const fleeting =
    unit === 'character' &&
    respond === 'pad' &&
    exercise.verdict?.right &&
    !screenReader;
  return (
    <Row style={{ alignSelf: 'stretch' }}>
      <Button
        small
        look="secondary"
        icon={present === 'signal' ? 'play' : 'eye-outline'}
        label={t(`help.${present}`)}
        disabled={phase === 'verdict'}
        onPress={() => send({ type: 'help' })}
        style={stretch}
      />
      <Button
        // Each meaning is a control of its own, so a double tap cannot press two.
        key={action + exercise.toIntroduce.length}
        small
        icon={action === 'next' ? 'arrow-forward' : 'checkmark'}
        label={t(action)}
        disabled={
          action === 'next'
            ? phase === 'prompt' || fleeting
            : !canJudge(exercise)
        }
        onPress={() => send({ type: action })}
        style={stretch}
      />
    </Row>
  );
}
