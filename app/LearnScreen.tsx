import type { ReactElement } from 'react';

import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';

export function LearnScreen(): ReactElement {
  return (
    <Page>
      <GlowHeader title="Learn" />
    </Page>
  );
}
