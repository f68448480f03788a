import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Row, stretch } from '@/components/common/Row';
import {
  canJudge,
  type Exercise,
  type ExerciseEvent,
} from '@/core/exercise/state';

const EDITS = {
  character: ['backspace'],
  word: ['backspace', 'endLetter'],
} as const;

interface Props {
  readonly exercise: Exercise;
  readonly send: (event: ExerciseEvent) => void;
}

/** What the Dot and Dash buttons need beside them to make an answer. */
export function AnswerEdits({ exercise, send }: Props): ReactElement {
  const { t } = useTranslation('exercise');
  return (
    <Row>
      {EDITS[exercise.form.unit].map((type) => (
        <Button
          key={type}
          small
          look="secondary"
          label={t(type)}
          disabled={!canJudge(exercise)}
          onPress={() => send({ type })}
          style={stretch}
        />
      ))}
    </Row>
  );
}
