import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/common/ChoiceCard';
import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SliderCard } from '@/components/common/SliderCard';
import { SwitchCard } from '@/components/common/SwitchCard';
import { ToneStyleCard } from '@/components/common/ToneStyleCard';
import { percentText } from '@/components/common/wording';
import { SpeedCards } from '@/components/course/SpeedCards';
import { KeySettingCards } from '@/components/key/KeySettingCards';
import { speedIn } from '@/core/course/speed';
import { TIER_WPM, TIERS } from '@/core/keying/tiers';
import { SETTING_RANGES, type Settings } from '@/core/records/settings';
import { usePlayer } from '@/hooks/usePlayer';
import { unmatchHand } from '@/store/hand';
import { changeSettings, useSaved } from '@/store/saved';

import { SettingsData } from './SettingsData';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { t: common } = useTranslation();
  const settings = useSaved((saved) => saved.settings);
  const { preview } = usePlayer();
  const changeAndPreview = (change: Partial<Settings>): void => {
    void changeSettings(change);
    preview();
  };
  return (
    <Page scrolls>
      <GlowHeader title={t('title')} />

      <SectionTitle title={t('sound')} />
      <ToneStyleCard
        detail={t('preview')}
        chosen={settings.toneStyle}
        onChoose={(toneStyle) => changeAndPreview({ toneStyle })}
      />
      <SliderCard
        title={t('frequency')}
        range={SETTING_RANGES.frequencyHz}
        value={settings.frequencyHz}
        format={(hz) => t('hertz', { hz })}
        onCommit={(frequencyHz) => changeAndPreview({ frequencyHz })}
      />
      <SliderCard
        title={t('volume')}
        range={SETTING_RANGES.volume}
        value={settings.volume}
        format={(share) => percentText(common, share)}
        onCommit={(volume) => changeAndPreview({ volume })}
      />

      <SectionTitle title={t('keying')} />
      <ChoiceCard
        title={t('tier')}
        detail={t('tierDetail', { wpm: TIER_WPM[settings.tier] })}
        options={TIERS}
        chosen={settings.tier}
        nameOf={(tier) => t(`common:tiers.${tier}`)}
        onChoose={(tier) => changeSettings({ tier })}
      />
      <KeySettingCards
        settings={settings}
        onChange={changeSettings}
        onUnmatch={unmatchHand}
      />
      <SwitchCard
        title={t('common:farnsworth')}
        detail={t('farnsworthDetail')}
        on={settings.farnsworth}
        onChange={(farnsworth) => changeSettings({ farnsworth })}
      />
      <SwitchCard
        title={t('vibration')}
        detail={t('vibrationDetail')}
        on={settings.vibration}
        onChange={(vibration) => changeSettings({ vibration })}
      />

      <SectionTitle title={t('wordsSpeed')} />
      <SpeedCards
        speed={speedIn(settings, 'wordsSpeed')}
        onChange={(wordsSpeed) => changeSettings({ wordsSpeed })}
      />

      <SectionTitle title={t('microphone')} />
      <SliderCard
        title={t('sensitivity')}
        detail={t('sensitivityDetail')}
        range={SETTING_RANGES.sensitivity}
        value={settings.sensitivity}
        format={String}
        onCommit={(sensitivity) => changeSettings({ sensitivity })}
      />

      <SettingsData />
    </Page>
  );
}
