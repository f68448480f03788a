import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderCard } from '@/components/common/SliderCard';
import { SPEED_RANGES, type Speed } from '@/core/records/courseSettings';

interface Props {
  readonly speed: Speed;
  readonly onChange: (speed: Speed) => void;
  /** Single characters have no pauses, and so no overall speed. */
  readonly charactersOnly?: boolean;
}

/** Either slider takes the other along, so that pauses are never too short. */
export function SpeedCards({
  speed,
  onChange,
  charactersOnly,
}: Props): ReactElement {
  const { t } = useTranslation(['course', 'common']);
  const format = (wpm: number): string => t('common:wpm', { wpm });
  return (
    <>
      <SliderCard
        title={t('characterSpeed')}
        detail={t('characterSpeedDetail')}
        range={SPEED_RANGES.wpm}
        value={speed.wpm}
        format={format}
        onCommit={(wpm) =>
          onChange({ wpm, overallWpm: Math.min(wpm, speed.overallWpm) })
        }
      />
      {!charactersOnly && (
        <SliderCard
          title={t('overallSpeed')}
          detail={t('overallSpeedDetail')}
          range={SPEED_RANGES.overallWpm}
          value={speed.overallWpm}
          format={format}
          onCommit={(overallWpm) =>
            onChange({ wpm: Math.max(speed.wpm, overallWpm), overallWpm })
          }
        />
      )}
    </>
  );
}
