import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { PatternBars } from '@/components/common/SpanBars';
import { spokenToken } from '@/components/common/wording';
import { confusionsIn } from '@/core/course/confusions';
import { statsIn } from '@/core/course/mastery';
import type { Token } from '@/core/morse/table';
import type { CharStat } from '@/core/records/history';
import { colour, space } from '@/theme';

const PAIRS_SHOWN = 3;

interface Props {
  readonly stats: readonly CharStat[];
  readonly onDrill: (pair: readonly Token[]) => void;
}

export function ConfusedPairs({ stats, onDrill }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const { t: common } = useTranslation();
  const confusions = confusionsIn(statsIn(stats, 'read')).slice(0, PAIRS_SHOWN);
  return (
    <Card style={styles.card}>
      {confusions.length === 0 && (
        <Label kind="detail" tint={colour.quiet}>
          {t('noneConfused')}
        </Label>
      )}
      {confusions.map(({ pair, times: count }) => (
        <Row key={pair.join(' ')}>
          {pair.map((token) => (
            <View key={token} aria-hidden style={styles.token}>
              <Label kind={token.length > 1 ? 'rowTitle' : 'title'} tight>
                {token}
              </Label>
              <PatternBars char={token} dot={3.6} tint={colour.accent} />
            </View>
          ))}
          <Label aria-hidden kind="counter" tint={colour.wrong} tight>
            {t('mixedUp', { count })}
          </Label>
          <Button
            small
            look="secondary"
            label={t('drill')}
            spoken={t('spokenDrill', {
              first: spokenToken(common, pair[0]),
              second: spokenToken(common, pair[1]),
              count,
            })}
            onPress={() => onDrill(pair)}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.md },
  token: { flex: 1, alignItems: 'center', gap: 2 },
});
