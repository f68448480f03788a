import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import type { ReceptionStatus } from '@/core/reception/status';
import { colour, space } from '@/theme';

const LOOKS: Record<ReceptionStatus, readonly [IconName, string]> = {
  off: ['mic-off-outline', colour.second],
  starting: ['hourglass-outline', colour.second],
  waiting: ['mic-outline', colour.accent],
  receiving: ['pulse', colour.accent],
  tooFast: ['speedometer-outline', colour.wrong],
  raise: ['volume-low-outline', colour.wrong],
  lower: ['volume-high-outline', colour.wrong],
  notMorse: ['musical-note-outline', colour.second],
  idle: ['ear-outline', colour.accent],
  muted: ['ear-outline', colour.accent],
  reading: ['pulse', colour.accent],
  finished: ['checkmark-circle-outline', colour.right],
  cancelled: ['stop-circle-outline', colour.second],
  noMorse: ['help-circle-outline', colour.wrong],
  tooFaint: ['volume-low-outline', colour.wrong],
  tooLong: ['time-outline', colour.wrong],
  notSound: ['alert-circle-outline', colour.wrong],
  unsupported: ['alert-circle-outline', colour.wrong],
  unreadable: ['alert-circle-outline', colour.wrong],
  damaged: ['alert-circle-outline', colour.wrong],
};

/** Only warnings and a recording's end, since the microphone hears speech too. */
export function announcementOf(
  t: TFunction<'receive'>,
  status: ReceptionStatus,
): string | null {
  if (status !== 'finished' && LOOKS[status][1] !== colour.wrong) return null;
  return `${t(`status.${status}.title`)}. ${t(`status.${status}.body`)}`;
}

interface Props {
  readonly status: ReceptionStatus;
  readonly advisedSensitivity: number | null;
  readonly onFollowAdvice: (sensitivity: number) => void;
}

/** Says what is being heard, and what to do about it. */
export function StatusLine({
  status,
  advisedSensitivity: step,
  onFollowAdvice,
}: Props): ReactElement {
  const { t } = useTranslation('receive');
  const [icon, tint] = LOOKS[status];
  const body = t(`status.${status}.body`);
  return (
    <Row style={styles.line}>
      <View accessible testID="received-status" style={[stretch, styles.words]}>
        <Row>
          <Icon name={icon} tint={tint} size={18} />
          <Label kind="counter" tint={tint} style={stretch}>
            {t(`status.${status}.title`)}
          </Label>
        </Row>
        {body !== '' && (
          <Label kind="detail" tint={colour.second}>
            {body}
          </Label>
        )}
      </View>
      {step !== null && (
        <Button
          small
          label={t('setTo', { step })}
          spoken={t('setToSpoken', { step })}
          onPress={() => onFollowAdvice(step)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colour.hairline,
  },
  words: { gap: space.xs / 2 },
});
