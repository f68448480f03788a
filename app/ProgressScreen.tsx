import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import { BackHeader } from '@/components/common/BackHeader';
import { CharacterBars } from '@/components/progress/CharacterBars';
import { ConfusedPairs } from '@/components/progress/ConfusedPairs';
import { PracticeCalendar } from '@/components/progress/PracticeCalendar';
import { SpeedChart } from '@/components/progress/SpeedChart';
import { StrongRings } from '@/components/progress/StrongRings';
import { streakOn } from '@/core/course/streak';
import { useToday } from '@/hooks/useToday';
import { useSaved } from '@/store/saved';
import { colour } from '@/theme';

import { useStartExercise } from './useStartExercise';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const { progress, stats, copies, days } = useSaved((saved) => saved.course);
  const today = useToday();
  const start = useStartExercise();
  const echoed = (field: 'correct' | 'attempts'): number =>
    stats.reduce(
      (sum, stat) => sum + (stat.skill === 'echo' ? stat[field] : 0),
      0,
    );
  return (
    <Page scrolls pushed>
      <BackHeader title={t('title')} />
      <StrongRings stats={stats} />
      <SectionTitle title={t('characters')} />
      <CharacterBars stats={stats} />
      <SectionTitle title={t('confused')} />
      <ConfusedPairs
        stats={stats}
        onDrill={(picked) =>
          start({ kind: 'listen', level: progress.level, picked })
        }
      />
      <SectionTitle title={t('speed')} />
      <SpeedChart copies={copies} />
      <SectionTitle title={t('days')} />
      <PracticeCalendar days={days} today={today} />
      <Row>
        <Figure
          name={t('streak')}
          value={streakOn(progress, today)}
          icon={<Icon name="flame" tint={colour.flame} />}
        />
        <Figure
          name={t('bestStreak')}
          value={progress.bestStreak}
          icon={<Icon name="trophy" tint={colour.earned} />}
        />
      </Row>
      <Label kind="detail" tint={colour.quiet} centred>
        {t('echoed', {
          correct: echoed('correct'),
          attempts: echoed('attempts'),
        })}
      </Label>
    </Page>
  );
}
