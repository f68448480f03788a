import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useCompact } from '@/components/common/useCompact';
import { CourseClaim } from '@/components/course/CourseClaim';
import { KnownCharacters } from '@/components/learn/KnownCharacters';
import { LevelCard } from '@/components/learn/LevelCard';
import { LevelExercises } from '@/components/learn/LevelExercises';
import { RecentSessions } from '@/components/learn/RecentSessions';
import { Totals } from '@/components/learn/Totals';
import { allUnlocked, suggest } from '@/core/course/suggestion';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { usePlayer } from '@/hooks/usePlayer';
import { useToday } from '@/hooks/useToday';
import { useSaved } from '@/store/saved';

import { useStack } from './routes';
import { useStartExercise } from './useStartExercise';

const PLACES = [
  ['Path', 'map-outline'],
  ['Practice', 'options-outline'],
  ['Progress', 'stats-chart'],
] as const;

export function LearnScreen(): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation('learn');
  const course = useSaved((saved) => saved.course);
  const { progress, stats, sessions } = course;
  const { playChar } = usePlayer();
  const today = useToday();
  const start = useStartExercise();
  const compact = useCompact();
  // The lists grow with use, so they are drawn after the first frame.
  const lists = useAfterFirstFrame();
  return (
    <Page scrolls>
      <LevelCard level={progress.level} passed={allUnlocked(course)} />
      <Totals progress={progress} today={today} />
      <LevelExercises
        course={course}
        suggestion={suggest(course, today)}
        onStart={start}
      />
      <Row>
        {PLACES.map(([place, icon]) => (
          <Button
            key={place}
            small
            look="quiet"
            icon={compact ? undefined : icon}
            label={t(`places.${place}`)}
            onPress={() => navigation.navigate(place)}
            style={{ flexGrow: 1, flexShrink: 1 }}
          />
        ))}
      </Row>
      {lists && (
        <>
          <CourseClaim course={course} />
          <SectionTitle title={t('known')} />
          <KnownCharacters
            level={progress.level}
            stats={stats}
            onHear={playChar}
          />
          <SectionTitle title={t('recent')} />
          <RecentSessions sessions={sessions} />
        </>
      )}
    </Page>
  );
}
