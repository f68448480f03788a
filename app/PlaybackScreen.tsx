import type { ReactElement } from 'react';

import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';

export function PlaybackScreen(): ReactElement {
  return (
    <Page>
      <GlowHeader title="Playback" />
    </Page>
  );
}
