import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeTree } from '@/components/common/CodeTree';
import { GlowHeader } from '@/components/common/GlowHeader';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { colour } from '@/theme';

import { useStack, type StackRoutes } from './routes';

export function TreeScreen({
  route,
}: {
  readonly route: RouteProp<StackRoutes, 'Tree'>;
}): ReactElement {
  const navigation = useStack();
  const { t } = useTranslation(['chart', 'common']);
  return (
    <Page pushed>
      <GlowHeader
        title={t('treeTitle')}
        left={
          <IconButton
            icon="chevron-back"
            label={t('common:back')}
            onPress={navigation.goBack}
          />
        }
      />
      <CodeTree pattern={route.params.pattern} />
      <Label kind="detail" tint={colour.second} centred tight>
        {t('legend')}
      </Label>
    </Page>
  );
}
