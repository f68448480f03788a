import type { Contacts } from '@/core/keying/controls';

/** React Native reports no hardware key releases, so phones key by touch. */
export function watchKeyboard(
  _paddles: boolean,
  _listener: Contacts,
): () => void {
  return () => undefined;
}
