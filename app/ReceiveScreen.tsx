import type { ReactElement } from 'react';

import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';

export function ReceiveScreen(): ReactElement {
  return (
    <Page>
      <GlowHeader title="Receive" />
    </Page>
  );
}
