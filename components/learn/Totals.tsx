import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import type { LocalDate } from '@/core/course/calendar';
import { streakOn, xpOn } from '@/core/course/streak';
import type { Progress } from '@/core/records/progress';
import { colour } from '@/theme';

interface Props {
  readonly progress: Progress;
  readonly today: LocalDate;
}

export function Totals({ progress, today }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const figures = [
    ['streak', streakOn(progress, today), 'flame', colour.flame],
    ['totalXp', progress.totalXp, 'star', colour.earned],
    ['xpToday', xpOn(progress, today), 'sunny', colour.accent],
  ] as const;
  return (
    <Row>
      {figures.map(([name, value, icon, tint]) => (
        <Figure
          key={name}
          name={t(name)}
          value={value}
          icon={
            <Icon
              name={icon}
              size={20}
              tint={value > 0 ? tint : colour.disabled}
            />
          }
        />
      ))}
    </Row>
  );
}
