import type { ComponentType } from 'react';

import * as screens from './screens';

/** A phone maps its bytecode from disk, so unopened screens cost it nothing. */
export function loadScreen(name: keyof typeof screens): ComponentType {
  // eslint-disable-next-line import/namespace -- The type has checked the name.
  return screens[name];
}
