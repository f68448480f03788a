import type { ReactElement } from 'react';

import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';

export function KeyScreen(): ReactElement {
  return (
    <Page>
      <GlowHeader title="Key" />
    </Page>
  );
}
