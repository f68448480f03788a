import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharGrid } from '@/components/chart/CharGrid';
import { CodeTree } from '@/components/common/CodeTree';
import { GlowHeader } from '@/components/common/GlowHeader';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { patternOf, type Token } from '@/core/morse/table';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { usePlayer } from '@/hooks/usePlayer';

import { useStack } from './routes';

export function ChartScreen(): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation('chart');
  const [chosen, setChosen] = useState<Token | null>(null);
  const { playChar } = usePlayer();
  const painted = useAfterFirstFrame();
  const pattern = chosen ? patternOf(chosen) : '';
  const choose = useCallback(
    (char: Token) => {
      void playChar(char);
      setChosen(char);
    },
    [playChar],
  );
  return (
    <Page>
      <GlowHeader
        title={t('title')}
        right={
          <IconButton
            icon="expand"
            label={t('expand')}
            onPress={() => navigation.navigate('Tree', { pattern })}
          />
        }
      />
      <View style={{ height: '26%' }}>
        <CodeTree pattern={pattern} />
      </View>
      <CharGrid chosen={chosen} onChoose={choose} whole={painted} />
    </Page>
  );
}
