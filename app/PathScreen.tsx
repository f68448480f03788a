import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';

import { Page } from '@/components/common/Page';
import { BackHeader } from '@/components/common/BackHeader';
import { STOP_HEIGHT, StopCard } from '@/components/path/StopCard';
import { goldAt, PATH } from '@/core/course/path';
import { suggest } from '@/core/course/suggestion';
import { useToday } from '@/hooks/useToday';
import { useSaved } from '@/store/saved';

import { useStartExercise } from './useStartExercise';

/** The level before stays in view, since its Listen or Send is often next. */
function firstStopShown(level: number, stopsShown: number): number {
  const before = PATH.findIndex((stop) => stop.level === level - 1);
  return Math.max(0, Math.min(before, PATH.length - stopsShown));
}

export function PathScreen(): ReactElement {
  const { t } = useTranslation('path');
  const course = useSaved((saved) => saved.course);
  const today = useToday();
  const start = useStartExercise();
  const suggested = useMemo(() => suggest(course, today).plan, [course, today]);
  // The header takes the room of about one stop.
  const stopsShown = Math.floor(useWindowDimensions().height / STOP_HEIGHT) - 1;
  const [first, setFirst] = useState(() =>
    firstStopShown(course.progress.level, stopsShown),
  );
  const medals = PATH.flatMap((stop) => goldAt(course, stop));
  return (
    <Page pushed>
      <BackHeader
        title={t('title')}
        over={t('medals', {
          earned: medals.filter(Boolean).length,
          all: medals.length,
        })}
      />
      <FlatList
        data={PATH}
        initialScrollIndex={first}
        // While it is set, a browser's list stays blank after a jump to the top.
        onScroll={() => setFirst(0)}
        initialNumToRender={stopsShown + 1}
        windowSize={5}
        getItemLayout={(_, index) => ({
          index,
          length: STOP_HEIGHT,
          offset: index * STOP_HEIGHT,
        })}
        renderItem={({ item }) => (
          <StopCard
            stop={item}
            course={course}
            suggested={suggested}
            onStart={start}
          />
        )}
      />
    </Page>
  );
}
