import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChoiceCard } from '@/components/common/ChoiceCard';
import { SettingCard } from '@/components/common/SettingCard';
import { SliderCard } from '@/components/common/SliderCard';
import { SwitchCard } from '@/components/common/SwitchCard';
import { matchedWpm } from '@/core/keying/hand/speed';
import { IAMBIC_MODES } from '@/core/keying/iambic';
import { paddleWpmOf } from '@/core/keying/limits';
import { PADDLE_WPM } from '@/core/records/keySettings';
import type { Settings } from '@/core/records/settings';

export interface SettingsProps {
  readonly settings: Settings;
  readonly onChange: (change: Partial<Settings>) => void;
}

/** Settings' cards for the matched hand and the paddles. */
export function KeySettingCards({
  settings,
  onChange,
  onUnmatch,
}: SettingsProps & { readonly onUnmatch: () => void }): ReactElement {
  const { t } = useTranslation(['key', 'common']);
  const handWpm = matchedWpm(settings);
  return (
    <>
      {handWpm !== null && (
        <SettingCard
          title={t('hand.matched', { wpm: handWpm })}
          detail={t('hand.matchedDetail')}
          aside={
            <Button
              small
              look="quiet"
              label={t('hand.turnOff')}
              onPress={onUnmatch}
            />
          }
        />
      )}
      <SliderCard
        title={t('paddles.speed')}
        detail={t('paddles.speedDetail')}
        range={PADDLE_WPM}
        value={paddleWpmOf(settings)}
        format={(wpm) => t('common:wpm', { wpm })}
        onCommit={(paddleWpm) => onChange({ paddleWpm })}
      />
      <ChoiceCard
        title={t('paddles.mode')}
        detail={t('paddles.modeDetail')}
        options={IAMBIC_MODES}
        chosen={settings.iambicMode}
        nameOf={(mode) => t('paddles.modeName', { mode })}
        onChoose={(iambicMode) => onChange({ iambicMode })}
      />
      <SwitchCard
        title={t('paddles.swapped')}
        detail={t('paddles.swappedDetail')}
        on={settings.paddlesSwapped}
        onChange={(paddlesSwapped) => onChange({ paddlesSwapped })}
      />
    </>
  );
}
