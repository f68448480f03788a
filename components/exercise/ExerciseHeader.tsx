import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/common/Button';
import { GlowHeader } from '@/components/common/GlowHeader';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Tappable } from '@/components/common/Tappable';
import type { Plan } from '@/core/course/plan';
import { colour } from '@/theme';

interface Props {
  readonly plan: Plan;
  readonly screenReader: boolean;
  readonly onExit: () => void;
  /** Given during an introduction only. */
  readonly onSkip?: () => void;
  readonly onScreenReader: (on: boolean) => void;
}

export const ExerciseHeader = memo(function ExerciseHeader({
  plan,
  screenReader,
  onExit,
  onSkip,
  onScreenReader,
}: Props): ReactElement {
  const { t } = useTranslation(['exercise', 'course', 'common']);
  const { kind, level, picked } = plan;
  // A page cannot tell that a screen reader is on, so there it has to be told.
  const screenReaderSwitch = Platform.OS === 'web' && (
    <Tappable
      role="switch"
      aria-label={t('screenReader')}
      aria-checked={screenReader}
      onPress={() => onScreenReader(!screenReader)}
    >
      <Icon
        name={screenReader ? 'accessibility' : 'accessibility-outline'}
        tint={screenReader ? colour.accent : colour.quiet}
      />
    </Tappable>
  );
  return (
    <GlowHeader
      over={picked ? t('course:practice') : t('common:level', { level })}
      title={t(`course:kinds.${kind}`)}
      left={
        <IconButton
          icon="close"
          label={t(kind === 'lesson' ? 'exitLesson' : 'exit')}
          onPress={onExit}
        />
      }
      right={
        onSkip ? (
          <Button small look="quiet" label={t('skip')} onPress={onSkip} />
        ) : (
          screenReaderSwitch
        )
      }
    />
  );
});
