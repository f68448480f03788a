import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeTree } from '@/components/common/CodeTree';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { BackHeader } from '@/components/common/BackHeader';
import { colour } from '@/theme';

import type { StackRoutes } from './routes';

export function TreeScreen(): ReactElement {
  const route = useRoute<RouteProp<StackRoutes, 'Tree'>>();
  const { t } = useTranslation('chart');
  return (
    <Page pushed>
      <BackHeader title={t('treeTitle')} />
      <CodeTree pattern={route.params.pattern} />
      <Label kind="detail" tint={colour.second} centred tight>
        {t('legend')}
      </Label>
    </Page>
  );
}
