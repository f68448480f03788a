import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GlowCard } from '@/components/common/GlowHeader';
import { Label } from '@/components/common/Label';
import { ProgressPill } from '@/components/common/ProgressPill';
import { Row, stretch } from '@/components/common/Row';
import { useCompact } from '@/components/common/useCompact';
import { charactersAt, LAST_LEVEL } from '@/core/course/curriculum';
import { colour, space } from '@/theme';

interface Props {
  readonly level: number;
  /** Only the last level can be both passed and current. */
  readonly passed: boolean;
}

export function LevelCard({ level, passed }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const compact = useCompact();
  return (
    <GlowCard style={[styles.card, compact && styles.compact]}>
      <Label role="heading" kind={compact ? 'title' : 'display'} centred>
        {t('level', { level, last: LAST_LEVEL })}
      </Label>
      <Label kind={compact ? 'detail' : 'body'} tint={colour.second} centred>
        {t('characters', { characters: charactersAt(level).join(' ') })}
      </Label>
      <Row style={styles.bar}>
        <ProgressPill
          done={passed ? level : level - 1}
          total={LAST_LEVEL}
          label={t('courseProgress')}
          style={stretch}
        />
        {passed && (
          <Label kind="caption" tint={colour.earned} tight>
            {t('lastPassed', { last: LAST_LEVEL })}
          </Label>
        )}
      </Row>
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.xs, alignItems: 'center' },
  compact: { padding: space.md, gap: 0 },
  bar: { width: '75%', marginTop: space.sm },
});
