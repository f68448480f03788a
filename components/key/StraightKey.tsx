import {
  memo,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { useCompact } from '@/components/common/useCompact';
import type { KeyControls } from '@/core/keying/controls';
import { DOTS_PER } from '@/core/morse/timing';
import { colour, radius } from '@/theme';

import { keyStyles } from './keyStyles';
import { Contact } from './TouchSurface';

const DOT = 22;

/** A dot that fills its dash-shaped slot at the moment it becomes one. */
function HeldMark({
  dashFromMs,
}: Pick<KeyControls, 'dashFromMs'>): ReactElement {
  const [dash, setDash] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDash, dashFromMs, true);
    return () => clearTimeout(timer);
  }, [dashFromMs]);
  return (
    <View
      testID={dash ? 'held-dash' : 'held-dot'}
      style={[styles.mark, !dash && { width: DOT }]}
    />
  );
}

const HowToKey = memo(function HowToKey(): ReactElement {
  const { t } = useTranslation('key');
  const compact = useCompact();
  return (
    <Label kind={compact ? 'rowTitle' : 'heading'} centred tight>
      {t('howToKey')}
    </Label>
  );
});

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
  const held = useSyncExternalStore(contacts.watch, () =>
    contacts.isHeld('key'),
  );
  return (
    <Contact
      lever="key"
      contacts={contacts}
      testID="key"
      accessible
      role="button"
      aria-label={t('key')}
      aria-disabled={disabled}
      style={[
        keyStyles.plate,
        held && keyStyles.held,
        disabled && keyStyles.disabled,
      ]}
    >
      <View style={styles.top}>{children}</View>
      <View style={keyStyles.face}>
        <View style={styles.slot}>
          {held && <HeldMark dashFromMs={dashFromMs} />}
        </View>
        <HowToKey />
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
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: colour.earned,
  },
});
