import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { percentText } from '@/components/common/wording';
import type { Plan } from '@/core/course/plan';
import { passes } from '@/core/course/scoring';
import { colour, radius, wash } from '@/theme';

import { exerciseName } from './courseText';
import { KIND_ICONS } from './looks';

const ACROSS = 50;

const OPEN = {
  edge: colour.accent,
  fill: colour.accentWash,
  ink: colour.accent,
};
const LOOKS = {
  locked: { edge: colour.outline, fill: colour.control, ink: colour.disabled },
  open: OPEN,
  tried: OPEN,
  gold: {
    edge: colour.earned,
    fill: wash(colour.earnedDeep, 0.6),
    ink: colour.earned,
  },
} as const;

interface Props {
  readonly plan: Plan;
  /** The best accuracy so far. */
  readonly best: number | null;
  readonly locked?: boolean;
  readonly onStart: (plan: Plan) => void;
  readonly testID?: string;
  /** Drawn round the disc. */
  readonly halo?: ReactNode;
}

/** One exercise of one level: cyan when open, gold from 90%, grey when locked. */
export function Medal({
  plan,
  best,
  locked,
  onStart,
  testID,
  halo,
}: Props): ReactElement {
  const { t } = useTranslation('course');
  const { t: common } = useTranslation();
  const played = passes(best) ? 'gold' : best === null ? 'open' : 'tried';
  const state = locked ? 'locked' : played;
  const { edge, fill, ink } = LOOKS[state];
  return (
    <Tappable
      testID={testID}
      aria-label={t(`medals.${state}`, {
        name: exerciseName(t, plan),
        best: percentText(common, best ?? 0),
      })}
      disabled={locked}
      onPress={() => onStart(plan)}
      style={styles.medal}
    >
      <View style={[styles.disc, { borderColor: edge, backgroundColor: fill }]}>
        {halo}
        <Icon name={KIND_ICONS[plan.kind]} tint={ink} size={24} />
        <View style={[styles.tick, state !== 'gold' && styles.hidden]}>
          <Icon name="checkmark-sharp" tint={colour.page} size={12} />
        </View>
      </View>
      <Label
        kind="caption"
        tint={colour.second}
        centred
        tight
        style={styles.name}
      >
        {t(`kinds.${plan.kind}`)}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  medal: { minWidth: ACROSS + 6, gap: 3 },
  disc: {
    width: ACROSS,
    height: ACROSS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
  },
  tick: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colour.earned,
  },
  hidden: { opacity: 0 },
  name: { letterSpacing: 0 },
});
