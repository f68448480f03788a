import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { useCompact } from '@/components/common/useCompact';
import type { ReceptionStatus } from '@/core/reception/input';
import { colour, space } from '@/theme';

const LOOKS: Record<ReceptionStatus, readonly [IconName, string]> = {
  off: ['mic-off-outline', colour.second],
  starting: ['hourglass-outline', colour.second],
  waiting: ['mic-outline', colour.accent],
  receiving: ['pulse', colour.accent],
  tooFast: ['speedometer-outline', colour.wrong],
  faint: ['volume-low-outline', colour.wrong],
  idle: ['ear-outline', colour.accent],
  muted: ['ear-outline', colour.accent],
};

interface Props {
  readonly status: ReceptionStatus;
  /** The trace, which takes the room that is left. */
  readonly children: ReactNode;
}

/** Says what is being heard, and what to do about it. */
export function StatusCard({ status, children }: Props): ReactElement {
  const { t } = useTranslation('receive');
  const compact = useCompact();
  const [icon, tint] = LOOKS[status];
  // A short screen has room for advice only when something needs doing.
  const advises = !compact || tint === colour.wrong || status === 'muted';
  return (
    <Card style={[styles.card, compact && styles.compact]}>
      <View accessible style={styles.words}>
        <Row>
          <Icon name={icon} tint={tint} size={18} />
          <Label kind="counter" tint={tint} style={stretch}>
            {t(`status.${status}.title`)}
          </Label>
        </Row>
        {advises && (
          <Label
            kind="detail"
            tint={colour.second}
            style={!compact && styles.twoLines}
          >
            {t(`status.${status}.body`)}
          </Label>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 3 },
  compact: { paddingVertical: space.sm, gap: space.xs },
  words: { gap: space.xs },
  // So that the trace does not jump when the advice changes.
  twoLines: { minHeight: 36, lineHeight: 18 },
});
