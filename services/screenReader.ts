import { AccessibilityInfo } from 'react-native';

/** Reports whether a screen reader is on, now and at each change. */
export function watchScreenReader(listener: (on: boolean) => void): () => void {
  void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    listener,
  );
  return () => subscription.remove();
}

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
