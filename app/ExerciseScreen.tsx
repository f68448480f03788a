import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Dialog } from '@/components/common/Dialog';
import { NoticeOverlay } from '@/components/common/NoticeBar';
import { Page } from '@/components/common/Page';
import { stretch } from '@/components/common/Row';
import { useCompact } from '@/components/common/useCompact';
import { needsSignRows } from '@/components/course/Keyboard';
import { AnswerEdits } from '@/components/exercise/AnswerEdits';
import { AnswerPad } from '@/components/exercise/AnswerPad';
import { AskButtons } from '@/components/exercise/AskButtons';
import { AskCard } from '@/components/exercise/AskCard';
import { ExerciseHeader } from '@/components/exercise/ExerciseHeader';
import { HoldCard } from '@/components/exercise/HoldCard';
import { Tally } from '@/components/exercise/Tally';
import { spokenState } from '@/components/exercise/verdictText';
import { KeyPanel } from '@/components/key/KeyPanel';
import { OutputToggles } from '@/components/outputs/OutputToggles';
import { allAnswered, phaseOf } from '@/core/exercise/state';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  EXERCISE_KEY,
  useExercise,
  type ExerciseInHand,
} from '@/hooks/useExercise';
import { useHandAdvice } from '@/hooks/useHandAdvice';
import { useKey } from '@/hooks/useKey';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { sendToExercise, useExerciseRun } from '@/store/exercise';
import { showNotice } from '@/store/notice';
import { changeSettings } from '@/store/saved';

import { useStack } from './routes';

const KEY_SHARE_OF_HEIGHT = 0.26;

function skip(): void {
  sendToExercise({ type: 'skip' });
}

function setScreenReader(screenReader: boolean): void {
  void changeSettings({ screenReader });
  showNotice(`exercise:screenReader${screenReader ? 'On' : 'Off'}`);
}

function KeyBand({ exercise, outputs, paused }: ExerciseInHand): ReactElement {
  const { height } = useWindowDimensions();
  const controls = useKey(EXERCISE_KEY, paused);
  const advice = useHandAdvice(
    exercise.form.unit === 'word' ? 'text' : 'character',
  );
  return (
    <KeyPanel
      controls={controls}
      height={height * KEY_SHARE_OF_HEIGHT}
      outputs={outputs}
      advice={advice}
      disabled={paused}
      moreButtons={<AnswerEdits exercise={exercise} send={sendToExercise} />}
    />
  );
}

function PadBand({ plan, outputs }: ExerciseInHand): ReactElement {
  const crowded = useCompact() && needsSignRows(plan.picked ?? []);
  return (
    <>
      {!crowded && <OutputToggles outputs={outputs} />}
      <AnswerPad plan={plan} send={sendToExercise} />
    </>
  );
}

/** Every exercise, in three bands: how far it is, what it asks, and the answer. */
export function ExerciseScreen(): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation('exercise');
  const { t: common } = useTranslation();
  const phase = useExerciseRun((run) => phaseOf(run.exercise));
  const answered = useExerciseRun((run) => allAnswered(run.exercise));
  const guard = useLeaveGuard(phase !== 'finished');
  const asking = guard.asking && !answered;
  const inHand = useExercise(asking);
  const { plan, exercise, screenReader, hold } = inHand;
  const exit = useCallback(() => navigation.goBack(), [navigation]);

  useAnnouncement(spokenState(t, common, exercise, screenReader));

  useEffect(() => {
    // Nothing is left to discard, so the way out is through the result.
    if (guard.asking && answered) sendToExercise({ type: 'next' });
  }, [guard.asking, answered]);

  useEffect(() => {
    if (phase === 'finished') navigation.replace('Result');
  }, [phase, navigation]);

  return (
    <Page pushed placesNotice>
      <ExerciseHeader
        plan={plan}
        screenReader={screenReader}
        onExit={exit}
        onSkip={phase === 'introduction' ? skip : undefined}
        onScreenReader={setScreenReader}
      />
      <Tally form={exercise.form} answers={exercise.answers} />
      <View style={stretch}>
        {hold ? (
          <HoldCard hold={hold} onPress={inHand.release} />
        ) : (
          <AskCard {...inHand} kind={plan.kind}>
            <AskButtons
              exercise={exercise}
              screenReader={screenReader}
              send={sendToExercise}
            />
          </AskCard>
        )}
        <NoticeOverlay />
      </View>
      {exercise.form.respond === 'key' ? (
        <KeyBand {...inHand} />
      ) : (
        <PadBand {...inHand} />
      )}
      {asking && (
        <Dialog
          words={{
            ...t('leave', { returnObjects: true }),
            ...(plan.kind === 'lesson' && { title: t('leaveLesson') }),
          }}
          onKeep={guard.stay}
          onDestroy={guard.leave}
        />
      )}
    </Page>
  );
}
