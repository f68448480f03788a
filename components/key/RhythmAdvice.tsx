import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import type { RhythmHint } from '@/core/keying/rhythm';
import type { Tier } from '@/core/keying/tiers';
import { colour, space } from '@/theme';

interface Props {
  readonly hint: RhythmHint;
  readonly onTier: (tier: Tier) => void;
  readonly onDismiss: () => void;
}

/** Lies over the tree, so that the key never moves under the finger. */
export function RhythmAdvice({ hint, onTier, onDismiss }: Props): ReactElement {
  const { t } = useTranslation(['key', 'common']);
  const { fault, tier } = hint;
  return (
    <Card role="alert" style={styles.card}>
      <Label kind="detail" centred tight>
        {t(`hints.${fault}`)}
      </Label>
      <Row>
        {tier && (
          <Button
            small
            label={t('switchTo', { tier: t(`common:tiers.${tier}`) })}
            onPress={() => onTier(tier)}
          />
        )}
        <Button small look="quiet" label={t('dismiss')} onPress={onDismiss} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    inset: 0,
    padding: space.xs,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colour.flame,
  },
});
