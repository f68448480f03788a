import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { useCompact } from '@/components/common/useCompact';
import { needsPermission, type InputFault } from '@/core/reception/input';
import { colour, space } from '@/theme';

interface Props {
  readonly fault: InputFault;
  /** Resolves to whether they opened. */
  readonly onOpenSettings: () => Promise<boolean>;
}

/** Why the microphone is off, and the way to get it back. */
export function InputFaultCard({ fault, onOpenSettings }: Props): ReactElement {
  const { t } = useTranslation('receive');
  const compact = useCompact();
  const [byHand, setByHand] = useState(false);
  return (
    <Card tint={colour.wrong} style={[styles.card, !compact && styles.roomy]}>
      {!compact && (
        <Icon name="mic-off-outline" tint={colour.wrong} size={40} />
      )}
      <Label role="heading" kind="heading" centred>
        {t(`faults.${fault}.title`)}
      </Label>
      <Label kind="detail" tint={colour.second} centred aria-live="polite">
        {t(byHand ? 'settingsByHand' : `faults.${fault}.body`)}
      </Label>
      {needsPermission(fault) && (
        <Button
          small={compact}
          look="secondary"
          icon="settings-outline"
          label={t('openSettings')}
          onPress={async () => setByHand(!(await onOpenSettings()))}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center' },
  roomy: { padding: space.xl, gap: space.md },
  button: { alignSelf: 'stretch' },
});
