import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CharTile } from '@/components/common/CharTile';
import { Row } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { Outcome } from '@/core/course/outcome';
import { isToken, type Token } from '@/core/morse/table';
import { colour } from '@/theme';

/** Close enough for four to a row. */
const TILES = { gap: 6 };

interface Props {
  readonly outcome: Outcome;
  readonly onHear: (char: Token) => void;
}

/** The characters that were missed, and those that became Strong. */
export function CharacterLists({ outcome, onHear }: Props): ReactElement {
  const { t } = useTranslation('result');
  const { mastered, session } = outcome;
  const { errors } = session;
  const missed = Object.keys(errors)
    .filter(isToken)
    .sort((a, b) => errors[b] - errors[a]);
  return (
    <>
      {missed.length > 0 && (
        <>
          <SectionTitle title={t('missedTitle')} />
          <Row wraps style={TILES}>
            {missed.map((char) => (
              <CharTile
                key={char}
                char={char}
                tint={colour.wrong}
                note={t('missed', { times: errors[char] })}
                onPress={onHear}
              />
            ))}
          </Row>
        </>
      )}
      {mastered.length > 0 && (
        <>
          <SectionTitle title={t('masteredTitle')} />
          <Row wraps style={TILES}>
            {mastered.map((char) => (
              <CharTile
                key={char}
                char={char}
                tint={colour.earned}
                onPress={onHear}
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
}
