import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import type { HandOffer } from '@/core/keying/hand/advice';
import { colour, radius, size, space } from '@/theme';

export const ADVICE_HEIGHT = 60;

/**
 * Lies over the top edge of the key, so that nothing moves under the finger.
 * Only its button takes a touch: the rest of it is still the key.
 */
export function HandAdvice({ fault, onMatch }: HandOffer): ReactElement {
  const { t } = useTranslation('key');
  return (
    <View role="alert" style={styles.band}>
      <View style={styles.words}>
        <Label kind="caption" tight style={styles.hint}>
          {t(`hints.${fault}`)}
        </Label>
      </View>
      {onMatch && <Button small label={t('hand.match')} onPress={onMatch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: ADVICE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.key,
    borderWidth: size.outline,
    borderColor: colour.flame,
    backgroundColor: colour.card,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, pointerEvents: 'none' },
  hint: { letterSpacing: 0 },
});
