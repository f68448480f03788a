import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CodeTree } from '@/components/common/CodeTree';
import { DecodedText } from '@/components/common/DecodedText';
import { GlowHeader } from '@/components/common/GlowHeader';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { Row, stretch } from '@/components/common/Row';
import { TextActions } from '@/components/common/TextActions';
import { useCompact } from '@/components/common/useCompact';
import { KeyDeck } from '@/components/key/KeyDeck';
import { RhythmAdvice } from '@/components/key/RhythmAdvice';
import { RhythmStrip } from '@/components/key/RhythmStrip';
import { tierAfter, tierDotMs, type Tier } from '@/core/keying/tiers';
import { textOf, type Sign } from '@/core/morse/signs';
import { copyText, saveText } from '@/hooks/textActions';
import { useFreeKeying } from '@/hooks/useFreeKeying';
import { sendToKeyer } from '@/store/keyer';
import { changeSettings } from '@/store/saved';
import { space } from '@/theme';

import { useStack } from './routes';

function chooseTier(tier: Tier): void {
  void changeSettings({ tier });
}

const Header = memo(function Header({
  tier,
}: {
  readonly tier: Tier;
}): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation(['key', 'common']);
  const name = t(`common:tiers.${tier}`);
  return (
    <GlowHeader
      title={t('title')}
      left={
        <Button
          small
          look="secondary"
          label={name}
          spoken={t('tierChip', { tier: name })}
          onPress={() => chooseTier(tierAfter(tier))}
        />
      }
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
});

const KeyedText = memo(function KeyedText({
  signs,
  begun,
}: {
  readonly signs: readonly Sign[];
  readonly begun: boolean;
}): ReactElement {
  const { t } = useTranslation('key');
  const compact = useCompact();
  return (
    <>
      <Card style={[styles.text, { height: compact ? 48 : 64 }]}>
        <DecodedText
          testID="keyed-text"
          signs={signs}
          placeholder={t('placeholder')}
        />
        <IconButton
          icon="backspace-outline"
          label={t('backspace')}
          disabled={!begun}
          onPress={() => sendToKeyer({ type: 'backspace' })}
        />
      </Card>
      <TextActions
        text={textOf(signs)}
        canClear={begun}
        onClear={() => sendToKeyer({ type: 'clear' })}
        onCopy={copyText}
        onSave={(trimmed) => saveText(trimmed, 'keyed')}
      />
    </>
  );
});

export function KeyScreen(): ReactElement {
  const { t } = useTranslation('key');
  const keying = useFreeKeying();
  const { tier, signs, letters, hint } = keying;
  const bottomHalf = useWindowDimensions().height / 2 - useBottomTabBarHeight();
  return (
    <Page>
      <Header tier={tier} />
      <KeyedText signs={signs} begun={signs.length > 0 || letters.length > 0} />
      <View style={styles.tree}>
        <CodeTree pattern={keying.lit} />
        {hint && (
          <RhythmAdvice
            hint={hint}
            onTier={chooseTier}
            onDismiss={keying.dismissHint}
          />
        )}
      </View>
      <KeyDeck
        controls={keying.controls}
        height={bottomHalf - space.sm}
        held={keying.held}
        dotMs={tierDotMs(tier)}
        moreButtons={
          <Row>
            {(['endLetter', 'space'] as const).map((type) => (
              <Button
                key={type}
                small
                look="secondary"
                label={t(type)}
                onPress={() => keying.close(type)}
                style={stretch}
              />
            ))}
          </Row>
        }
      >
        <RhythmStrip letters={letters} />
      </KeyDeck>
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
});
