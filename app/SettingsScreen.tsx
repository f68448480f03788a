import type { ReactElement } from 'react';

import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';

export function SettingsScreen(): ReactElement {
  return (
    <Page>
      <GlowHeader title="Settings" />
    </Page>
  );
}
