import type { IconName } from '@/components/common/Icon';
import type { Mastery } from '@/core/course/mastery';
import type { ExerciseKind } from '@/core/records/history';
import { colour } from '@/theme';

export const KIND_ICONS: Readonly<Record<ExerciseKind, IconName>> = {
  lesson: 'school',
  listen: 'ear',
  send: 'radio',
  copyWords: 'text',
  sendWords: 'chatbubble-ellipses',
};

export const MASTERY_LOOKS: Readonly<
  Record<Mastery, { tint: string; icon: IconName }>
> = {
  new: { tint: colour.second, icon: 'ellipse-outline' },
  weak: { tint: colour.wrong, icon: 'alert-circle' },
  fair: { tint: colour.accent, icon: 'trending-up' },
  strong: { tint: colour.earned, icon: 'star' },
};
