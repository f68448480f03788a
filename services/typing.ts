import type { TypingListener } from './typingListener';

/** React Native reports hardware keys only to a text field, so phones tap. */
export function watchTyping(_listener: TypingListener): () => void {
  return () => undefined;
}
