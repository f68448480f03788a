import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChoiceCard } from '@/components/common/ChoiceCard';
import { Dialog } from '@/components/common/Dialog';
import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SettingCard } from '@/components/common/SettingCard';
import { SliderCard } from '@/components/common/SliderCard';
import { SwitchCard } from '@/components/common/SwitchCard';
import { ToneStyleCard } from '@/components/common/ToneStyleCard';
import { percentText } from '@/components/common/wording';
import { TIER_WPM, TIERS } from '@/core/keying/tiers';
import { SETTING_RANGES, type Settings } from '@/core/records/settings';
import { usePlayer } from '@/hooks/usePlayer';
import { changeSettings, resetCourse, useSaved } from '@/store/saved';

function ResetProgress(): ReactElement {
  const { t } = useTranslation('settings');
  const [asking, setAsking] = useState(false);
  const reset = (): void => {
    setAsking(false);
    void resetCourse();
  };
  return (
    <>
      <Button
        look="danger"
        icon="trash-outline"
        label={t('resetProgress')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          words={t('reset', { returnObjects: true })}
          onKeep={() => setAsking(false)}
          onDestroy={reset}
        />
      )}
    </>
  );
}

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

      <SectionTitle title={t('microphone')} />
      <SliderCard
        title={t('sensitivity')}
        detail={t('sensitivityDetail')}
        range={SETTING_RANGES.sensitivity}
        value={settings.sensitivity}
        format={String}
        onCommit={(sensitivity) => changeSettings({ sensitivity })}
      />

      <SectionTitle title={t('course')} />
      <ResetProgress />

      <SectionTitle title={t('about')} />
      <SettingCard title={t('name')} detail={t('aboutText')} />
    </Page>
  );
}
