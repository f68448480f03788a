import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { GlowHeader } from '@/components/common/GlowHeader';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { Row, stretch } from '@/components/common/Row';
import { MissedCharacters } from '@/components/result/MissedCharacters';
import { Rewards } from '@/components/result/Rewards';
import { ScoreRing } from '@/components/result/ScoreRing';
import { StandingCard } from '@/components/result/StandingCard';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { startLesson } from '@/hooks/useLesson';
import { usePlayer } from '@/hooks/usePlayer';
import { saveOutcomeAgain, useLessonRun } from '@/store/lesson';
import { colour } from '@/theme';

import { useStack } from './routes';

export function LessonResultScreen(): ReactElement | null {
  const navigation = useStack();
  const { t } = useTranslation(['result', 'common']);
  const outcome = useLessonRun((run) => run.outcome);
  const save = useLessonRun((run) => run.save);
  const guard = useLeaveGuard(save !== 'saved');
  const { playChar } = usePlayer();
  if (!outcome) return null;
  const { session } = outcome;

  const retry = (): void => {
    startLesson(session.level);
    navigation.replace('Lesson');
  };
  const footer = (
    <>
      {save === 'failed' && (
        <Row role="alert">
          <Label kind="rowTitle" tint={colour.wrong} style={stretch}>
            {t('notSaved')}
          </Label>
          <Button small label={t('saveAgain')} onPress={saveOutcomeAgain} />
        </Row>
      )}
      <Row>
        <Button
          look="secondary"
          label={t('retry')}
          disabled={save !== 'saved'}
          onPress={retry}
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
      <GlowHeader
        over={t('common:level', { level: session.level })}
        title={t('title')}
      />
      <ScoreRing score={session} />
      <StandingCard outcome={outcome} onHear={playChar} />
      <Rewards outcome={outcome} />
      <MissedCharacters errors={session.errors} onHear={playChar} />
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
