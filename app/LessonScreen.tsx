import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { GlowHeader } from '@/components/common/GlowHeader';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { KeyDeck } from '@/components/key/KeyDeck';
import { AskCard } from '@/components/lesson/AskCard';
import { HoldCard } from '@/components/lesson/HoldCard';
import { LessonTally } from '@/components/lesson/LessonTally';
import { spokenVerdict } from '@/components/lesson/verdictText';
import { acceptsKey, phaseOf } from '@/core/course/lesson';
import { INITIAL_SETTINGS } from '@/core/records/settings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLesson } from '@/hooks/useLesson';
import { sendToLesson, useLessonRun } from '@/store/lesson';
import { changeSettings } from '@/store/saved';

import { useStack } from './routes';

const KEY_SHARE_OF_HEIGHT = 0.28;

function turnVolumeUp(): void {
  void changeSettings({ volume: INITIAL_SETTINGS.volume });
}

export function LessonScreen(): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation('lesson');
  const { t: common } = useTranslation();
  const { height } = useWindowDimensions();
  const phase = useLessonRun((run) => phaseOf(run.lesson));
  const guard = useLeaveGuard(phase !== 'finished');
  const { level, lesson, controls, hold, resume } = useLesson(guard.asking);
  const { verdict, untimed, correcting } = lesson;
  const introducing = phase === 'introduction';

  // Only an untimed verdict waits, so only it can be spoken clear of a prompt.
  useAnnouncement(
    verdict && untimed && !correcting
      ? spokenVerdict(t, common, verdict)
      : null,
  );

  useEffect(() => {
    if (phase === 'finished') navigation.replace('LessonResult');
  }, [phase, navigation]);

  return (
    <Page pushed>
      <GlowHeader
        over={common('level', { level })}
        title={t('title')}
        left={
          <IconButton
            icon="close"
            label={t('exit')}
            onPress={navigation.goBack}
          />
        }
        right={
          introducing && (
            <Button
              small
              look="quiet"
              label={t('skip')}
              disabled={lesson.paused}
              onPress={() => sendToLesson({ type: 'skip' })}
            />
          )
        }
      />
      <LessonTally lesson={lesson} />
      {hold ? (
        <HoldCard
          hold={hold}
          onPress={hold === 'muted' ? turnVolumeUp : resume}
        />
      ) : (
        <AskCard lesson={lesson} send={sendToLesson} />
      )}
      <KeyDeck
        controls={controls}
        height={height * KEY_SHARE_OF_HEIGHT}
        held={lesson.downAtMs !== null}
        dotMs={lesson.dotMs}
        disabled={!acceptsKey(lesson)}
      />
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
