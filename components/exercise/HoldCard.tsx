import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { useCompact } from '@/components/common/useCompact';
import type { Silence } from '@/core/outputs/outputs';
import { colour } from '@/theme';

interface Props {
  readonly hold: Silence | 'interrupted';
  readonly onPress: () => void;
}

/** Stands in the middle band while prompts cannot reach the learner. */
export function HoldCard({ hold, onPress }: Props): ReactElement {
  const { t } = useTranslation('exercise');
  const compact = useCompact();
  return (
    <Card role="alert" style={styles.card}>
      {!compact && (
        <Icon
          name={hold === 'interrupted' ? 'pause-circle' : 'volume-mute'}
          tint={colour.accent}
          size={48}
        />
      )}
      <Label kind="heading" centred tight>
        {t(`holds.${hold}.title`)}
      </Label>
      <Label kind="detail" tint={colour.second} centred tight>
        {t(`holds.${hold}.body`)}
      </Label>
      <Button label={t(`holds.${hold}.action`)} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 0,
  },
});
