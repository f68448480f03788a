import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { useCompact } from '@/components/common/useCompact';
import type { KeyControls } from '@/core/keying/controls';
import { DOTS_PER } from '@/core/morse/timing';
import { colour, radius } from '@/theme';

import { HeldLight } from './HeldLight';
import { keyStyles } from './keyStyles';
import { Contact } from './TouchSurface';

const DOT = 22;

interface Props {
  readonly controls: KeyControls;
  readonly disabled?: boolean;
  /** Drawn along the top of the key. */
  readonly children?: ReactNode;
}

export function StraightKey({
  controls: { contacts, dashFromMs },
  disabled,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('key');
  const compact = useCompact();
  const lever = { lever: 'key', contacts } as const;
  return (
    <Contact
      {...lever}
      testID="key"
      accessible
      role="button"
      aria-label={t('key')}
      aria-disabled={disabled}
      style={[keyStyles.plate, disabled && keyStyles.disabled]}
    >
      <HeldLight {...lever} style={keyStyles.held} />
      <View style={styles.top}>{children}</View>
      <View style={keyStyles.face}>
        <View style={styles.slot}>
          <HeldLight {...lever} style={[styles.mark, { width: DOT }]} />
          <HeldLight
            {...lever}
            testID="held-dash"
            afterMs={dashFromMs}
            style={styles.mark}
          />
        </View>
        <Label kind={compact ? 'rowTitle' : 'heading'} centred tight>
          {t('howToKey')}
        </Label>
      </View>
    </Contact>
  );
}

const styles = StyleSheet.create({
  top: { pointerEvents: 'none' },
  slot: {
    width: DOTS_PER.dash * DOT,
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: colour.outline,
  },
  mark: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colour.earned,
  },
});
