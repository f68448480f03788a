import type { TypingListener } from './typingListener';

/** Takes typing from anywhere on the page. Enter still presses a focused button. */
export function watchTyping(listener: TypingListener): () => void {
  const onKey = (event: KeyboardEvent): void => {
    const { key, repeat, target } = event;
    const shortcut =
      (event.ctrlKey || event.metaKey) && !event.getModifierState('AltGraph');
    if (shortcut || (repeat && key !== 'Backspace')) return;
    const control =
      target instanceof HTMLElement && target.tabIndex >= 0 ? target : null;
    if (control && (key === 'Enter' || key === ' ')) return;
    if (key === 'Enter') listener.enter();
    else if (key === 'Backspace') listener.backspace();
    else if (listener.character(key)) {
      event.preventDefault();
      // Else the Enter that ends this answer would press that button again.
      control?.blur();
    }
  };
  window.addEventListener('keydown', onKey, { capture: true });
  return () => window.removeEventListener('keydown', onKey, { capture: true });
}
