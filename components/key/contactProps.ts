import type { ViewProps } from 'react-native';

import type { Contacts, Lever } from '@/core/keying/controls';

export interface ContactProps extends ViewProps {
  readonly lever: Lever;
  readonly contacts: Contacts;
}
