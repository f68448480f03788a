import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CodeTree } from '@/components/common/CodeTree';
import { DecodedText } from '@/components/common/DecodedText';
import { GlowHeader } from '@/components/common/GlowHeader';
import { IconButton } from '@/components/common/IconButton';
import { NoticeOverlay } from '@/components/common/NoticeBar';
import { Page } from '@/components/common/Page';
import { Row, stretch } from '@/components/common/Row';
import { TextActions } from '@/components/common/TextActions';
import { useCompact } from '@/components/common/useCompact';
import { KeyPanel } from '@/components/key/KeyPanel';
import { PaddleOptions } from '@/components/key/PaddleOptions';
import { RhythmStrip } from '@/components/key/RhythmStrip';
import { matchedWpm } from '@/core/keying/hand/speed';
import { signsOfLetters } from '@/core/keying/letters';
import { keyWpmOf } from '@/core/keying/limits';
import { tierAfter } from '@/core/keying/tiers';
import {
  closeLetter,
  useFreeKeying,
  useLitPattern,
  useShownLetters,
} from '@/hooks/useFreeKeying';
import { useHandAdvice } from '@/hooks/useHandAdvice';
import { useOutputs } from '@/hooks/useOutputs';
import { useTextActions } from '@/hooks/useTextActions';
import { unmatchHand } from '@/store/hand';
import { clearKeyer, keyedText, sendToKeyer, useKeyer } from '@/store/keyer';
import { changeSettings, useSaved } from '@/store/saved';
import { space } from '@/theme';

import { useStack } from './routes';

/** Names the limits in use: a tier's, or those of the matched hand. */
function SpeedChip(): ReactElement {
  const { t } = useTranslation(['key', 'common']);
  const tier = useSaved((saved) => saved.settings.tier);
  const wpm = useSaved((saved) => matchedWpm(saved.settings));
  const name = t(`common:tiers.${tier}`);
  return wpm === null ? (
    <Button
      key="tier"
      small
      look="secondary"
      label={name}
      spoken={t('tierChip', { tier: name })}
      onPress={() => changeSettings({ tier: tierAfter(tier) })}
    />
  ) : (
    <Button
      key="hand"
      small
      look="secondary"
      icon="close"
      label={t('hand.chip', { wpm })}
      spoken={t('hand.chipSpoken', { wpm })}
      onPress={unmatchHand}
    />
  );
}

function Header(): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation('key');
  return (
    <GlowHeader
      title={t('title')}
      left={<SpeedChip />}
      right={
        <Button
          small
          look="secondary"
          label={t('playback')}
          onPress={() => navigation.navigate('Playback')}
        />
      }
    />
  );
}

function ShownText(): ReactElement {
  const letters = useShownLetters();
  const signs = useMemo(() => signsOfLetters(letters), [letters]);
  const { t } = useTranslation('key');
  return (
    <DecodedText
      testID="keyed-text"
      signs={signs}
      placeholder={t('placeholder')}
    />
  );
}

function KeyedText(): ReactElement {
  const { t } = useTranslation('key');
  const compact = useCompact();
  const begun = useKeyer(
    ({ closed, open }) => closed.length + open.presses.length > 0,
  );
  return (
    <>
      <Card style={[styles.text, { height: compact ? 48 : 70 }]}>
        <ShownText />
        <IconButton
          icon="backspace-outline"
          label={t('backspace')}
          disabled={!begun}
          onPress={() => sendToKeyer({ type: 'backspace' })}
        />
      </Card>
      <TextActions
        text={keyedText}
        canClear={begun}
        onClear={clearKeyer}
        {...useTextActions('keyed')}
      />
    </>
  );
}

function LiveTree(): ReactElement {
  return <CodeTree pattern={useLitPattern()} instant={Platform.OS === 'web'} />;
}

function LiveStrip(): ReactElement {
  return <RhythmStrip letters={useShownLetters()} />;
}

function ClosingButtons(): ReactElement {
  const { t } = useTranslation('key');
  return (
    <Row>
      {(['endLetter', 'space'] as const).map((type) => (
        <Button
          key={type}
          small
          look="secondary"
          label={t(type)}
          onPress={() => closeLetter(type)}
          style={stretch}
        />
      ))}
    </Row>
  );
}

function FreeKey(): ReactElement {
  const settings = useSaved((saved) => saved.settings);
  const compact = useCompact();
  const bottomHalf = useWindowDimensions().height / 2 - useBottomTabBarHeight();
  return (
    <KeyPanel
      controls={useFreeKeying()}
      outputs={useOutputs('key', keyWpmOf(settings))}
      advice={useHandAdvice('text')}
      height={bottomHalf - space.sm}
      moreButtons={<ClosingButtons />}
      paddleOptions={
        !compact && (
          <PaddleOptions settings={settings} onChange={changeSettings} />
        )
      }
    >
      <LiveStrip />
    </KeyPanel>
  );
}

/** Each part reads the keyer for itself, so that a press redraws little. */
export function KeyScreen(): ReactElement {
  return (
    <Page placesNotice>
      <Header />
      <KeyedText />
      <View style={styles.tree}>
        <View style={styles.untouchable}>
          <LiveTree />
        </View>
        <NoticeOverlay />
      </View>
      <FreeKey />
    </Page>
  );
}

const styles = StyleSheet.create({
  text: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: space.xs,
  },
  tree: { flex: 1, minHeight: 116 },
  // On Android, a thumb resting on a view that is taken away loses every finger.
  untouchable: { flex: 1, pointerEvents: 'none' },
});
