import { registerRootComponent } from 'expo';

import { Root } from '@/app/Root';
import { startErrorLog } from '@/services/errorLog/start';

startErrorLog();
registerRootComponent(Root);
