import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CharTile } from '@/components/common/CharTile';
import { Row } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { Score } from '@/core/course/scoring';
import type { Token } from '@/core/morse/table';
import { colour } from '@/theme';

interface Props {
  readonly errors: Score['errors'];
  readonly onHear: (char: Token) => void;
}

export function MissedCharacters({
  errors,
  onHear,
}: Props): ReactElement | null {
  const { t } = useTranslation('result');
  const missed = Object.entries(errors).sort(([, a], [, b]) => b - a);
  if (missed.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('missedTitle')} />
      <Row wraps>
        {missed.map(([char, times]) => (
          <CharTile
            key={char}
            char={char as Token}
            tint={colour.wrong}
            note={t('missed', { times })}
            onPress={onHear}
          />
        ))}
      </Row>
    </>
  );
}
