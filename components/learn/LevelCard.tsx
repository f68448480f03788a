import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GlowCard } from '@/components/common/GlowHeader';
import { Label } from '@/components/common/Label';
import { ProgressPill } from '@/components/common/ProgressPill';
import { charactersAt, LAST_LEVEL } from '@/core/course/koch';
import { colour, space } from '@/theme';

export function LevelCard({ level }: { readonly level: number }): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <GlowCard style={styles.card}>
      <Label role="heading" kind="display" centred>
        {t('level', { level, last: LAST_LEVEL })}
      </Label>
      <Label tint={colour.second} centred>
        {t('characters', { characters: charactersAt(level).join(' ') })}
      </Label>
      <ProgressPill
        done={level}
        total={LAST_LEVEL}
        label={t('courseProgress')}
        style={styles.bar}
      />
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.xs, alignItems: 'center' },
  bar: { width: '70%', marginTop: space.sm },
});
