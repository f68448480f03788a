import type { SpaceBarListener } from './spaceBarListener';

/** React Native reports no hardware key releases, so phones key by touch. */
export function watchSpaceBar(_listener: SpaceBarListener): () => void {
  return () => undefined;
}
