import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import type { Outcome } from '@/core/course/outcome';
import { colour } from '@/theme';

function Flame({ flares }: { readonly flares: boolean }): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (!flares) return;
    const flare = withSequence(
      withTiming(2, { duration: 250 }),
      withSpring(1, { damping: 30 }),
    );
    scale.set(withDelay(400, flare));
  }, [flares, scale]);
  const flaring = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Animated.View testID="flame" style={flaring}>
      <Icon name="flame" tint={colour.flame} />
    </Animated.View>
  );
}

export function Rewards({
  outcome,
}: {
  readonly outcome: Outcome;
}): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  return (
    <Row>
      <Figure
        name={t('earned')}
        value={t('common:xp', { xp: outcome.session.xp })}
        icon={<Icon name="star" tint={colour.earned} size={20} />}
      />
      <Figure
        name={t('streak')}
        value={outcome.progress.streak}
        icon={<Flame flares={outcome.streakGrew} />}
      />
    </Row>
  );
}
