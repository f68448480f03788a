import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { stretch } from '@/components/common/Row';
import { Tappable } from '@/components/common/Tappable';
import { exerciseName, suggestionReason } from '@/components/course/courseText';
import { KIND_ICONS } from '@/components/course/looks';
import type { Plan } from '@/core/course/plan';
import type { Suggestion } from '@/core/course/suggestion';
import { colour, radius, size, space } from '@/theme';

interface Props {
  readonly suggestion: Suggestion;
  readonly disabled: boolean;
  readonly onStart: (plan: Plan) => void;
}

export function NextStep({
  suggestion,
  disabled,
  onStart,
}: Props): ReactElement {
  const { t } = useTranslation('course');
  const { t: common } = useTranslation();
  const { plan } = suggestion;
  return (
    <Tappable
      testID="next-step"
      disabled={disabled}
      onPress={() => onStart(plan)}
      style={styles.step}
    >
      <Icon name={KIND_ICONS[plan.kind]} tint={colour.accent} size={26} />
      <View style={stretch}>
        <Label kind="counter" tint={colour.accent} tight>
          {t('nextStep', { step: exerciseName(t, plan) })}
        </Label>
        <Label kind="detail" tint={colour.second} tight>
          {suggestionReason(t, common, suggestion)}
        </Label>
      </View>
      <Icon name="chevron-forward" tint={colour.accent} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: size.outline,
    borderColor: colour.accentOutline,
    backgroundColor: colour.accentWash,
  },
});
