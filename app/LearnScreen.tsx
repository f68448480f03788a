import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { SectionTitle } from '@/components/common/SectionTitle';
import { KnownCharacters } from '@/components/learn/KnownCharacters';
import { LevelCard } from '@/components/learn/LevelCard';
import { RecentLessons } from '@/components/learn/RecentLessons';
import { Totals } from '@/components/learn/Totals';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { startLesson } from '@/hooks/useLesson';
import { usePlayer } from '@/hooks/usePlayer';
import { useToday } from '@/hooks/useToday';
import { useSaved } from '@/store/saved';

import { useStack } from './routes';

export function LearnScreen(): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation('learn');
  const { progress, stats, sessions } = useSaved((saved) => saved.course);
  const { playChar } = usePlayer();
  const today = useToday();
  // The lists grow with use, so they are drawn after the first frame.
  const lists = useAfterFirstFrame();
  const start = (): void => {
    startLesson(progress.level);
    navigation.navigate('Lesson');
  };
  return (
    <Page scrolls>
      <LevelCard level={progress.level} />
      <Totals progress={progress} today={today} />
      <Button icon="play" label={t('start')} onPress={start} />
      {lists && (
        <>
          <SectionTitle title={t('known')} />
          <KnownCharacters
            level={progress.level}
            stats={stats}
            onHear={playChar}
          />
          <SectionTitle title={t('recent')} />
          <RecentLessons sessions={sessions} />
        </>
      )}
    </Page>
  );
}
