import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { GlowHeader } from '@/components/common/GlowHeader';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { Row, stretch } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import { exerciseName } from '@/components/course/courseText';
import { SpeedCards } from '@/components/course/SpeedCards';
import { CharacterLists } from '@/components/result/CharacterLists';
import { FasterOffer } from '@/components/result/FasterOffer';
import { NextStep } from '@/components/result/NextStep';
import { Rewards } from '@/components/result/Rewards';
import { ScoreRing } from '@/components/result/ScoreRing';
import { StandingCard } from '@/components/result/StandingCard';
import { courseAfter } from '@/core/course/course';
import { fasterSpeed, speedIn, speedSettingOf } from '@/core/course/speed';
import { suggest } from '@/core/course/suggestion';
import type { Speed } from '@/core/records/courseSettings';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePlayer } from '@/hooks/usePlayer';
import { useToday } from '@/hooks/useToday';
import { saveOutcomeAgain, useExerciseRun } from '@/store/exercise';
import { changeSettings, useSaved } from '@/store/saved';
import { colour } from '@/theme';

import { useStack } from './routes';
import { useStartExercise } from './useStartExercise';

export function ResultScreen(): ReactElement | null {
  const navigation = useStack();
  const { t } = useTranslation('result');
  const { t: names } = useTranslation('course');
  const outcome = useExerciseRun((run) => run.outcome);
  const save = useExerciseRun((run) => run.save);
  const stored = useSaved((saved) => saved.course);
  const settings = useSaved((saved) => saved.settings);
  const guard = useLeaveGuard(save !== 'saved');
  const start = useStartExercise('replace');
  const today = useToday();
  const { playChar } = usePlayer();
  if (!outcome) return null;

  const { session, plan } = outcome;
  // The same before and after the write, so nothing changes under the thumb.
  const course = courseAfter(stored, outcome);
  const speedSetting = plan.kind === 'copyWords' ? speedSettingOf(plan) : null;
  const speed = speedIn(settings, speedSetting);
  const faster = speedSetting && fasterSpeed(course, speed);
  const setSpeed = (next: Speed): void => {
    if (speedSetting) void changeSettings({ [speedSetting]: next });
  };
  const footer = (
    <>
      {save === 'failed' ? (
        <Row role="alert">
          <Label kind="rowTitle" tint={colour.wrong} style={stretch}>
            {t('notSaved')}
          </Label>
          <Button small label={t('saveAgain')} onPress={saveOutcomeAgain} />
        </Row>
      ) : (
        <NextStep
          suggestion={suggest(course, today)}
          disabled={save !== 'saved'}
          onStart={start}
        />
      )}
      <Row>
        <Button
          look="secondary"
          label={t('retry')}
          disabled={save !== 'saved'}
          onPress={() => start(plan)}
          style={stretch}
        />
        <Button
          label={t('continue')}
          disabled={save === 'saving'}
          onPress={navigation.goBack}
          style={stretch}
        />
      </Row>
    </>
  );

  return (
    <Page scrolls pushed footer={footer}>
      <GlowHeader over={exerciseName(names, session)} title={t('title')} />
      <ScoreRing score={session} />
      {faster && (
        <FasterOffer speed={speed} faster={faster} onAccept={setSpeed} />
      )}
      <StandingCard outcome={outcome} course={course} onHear={playChar} />
      <Rewards outcome={outcome} />
      <CharacterLists outcome={outcome} onHear={playChar} />
      {speedSetting && (
        <>
          <SectionTitle title={t('speedTitle')} />
          <SpeedCards speed={speed} onChange={setSpeed} />
        </>
      )}
      {guard.asking && (
        <Dialog
          words={t('leave', { returnObjects: true })}
          onKeep={guard.stay}
          onDestroy={guard.leave}
        />
      )}
    </Page>
  );
}
