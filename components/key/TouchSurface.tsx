import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
} from 'react-native';

import type { ContactProps } from './contactProps';

type Phase = 'start' | 'end' | 'cancel';
type Listener = (phase: Phase, event: NativeTouchEvent) => void;

const Listeners = createContext(new Set<Listener>());

/**
 * Watches every finger on the screen, and takes none. Android gives all fingers
 * to the first one's view, and there is only one responder, so only here can a
 * second paddle be seen, or a press made while a thumb rests elsewhere.
 */
export function TouchSurface({ children }: PropsWithChildren): ReactElement {
  const [listeners] = useState(() => new Set<Listener>());
  const fingers = useRef(0);
  const report = (
    phase: Phase,
    { nativeEvent }: GestureResponderEvent,
  ): void => {
    fingers.current = nativeEvent.touches.length;
    for (const listener of listeners) listener(phase, nativeEvent);
  };
  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={(event) => report('start', event)}
      onTouchEnd={(event) => report('end', event)}
      onTouchCancel={(event) => report('cancel', event)}
      onStartShouldSetResponderCapture={(event) => {
        // No release comes from a finger whose target has been taken away.
        const lost =
          fingers.current > 0 && event.nativeEvent.touches.length === 1;
        if (lost) report('cancel', event);
        return false;
      }}
    >
      <Listeners value={listeners}>{children}</Listeners>
    </View>
  );
}

/**
 * A view that works a lever, from a finger's landing until it lifts, wherever
 * it has slid to. It is no Pressable, because that delays short releases.
 */
export function Contact({
  lever,
  contacts,
  ...view
}: ContactProps): ReactElement {
  const listeners = use(Listeners);
  const ref = useRef<View>(null);

  useEffect(() => {
    const pressIfInside = (touch: NativeTouchEvent): void =>
      // The answer comes at once, so a press cannot be overtaken by its release.
      ref.current?.measure((_x, _y, width, height, left, top) => {
        const [x, y] = [touch.pageX - left, touch.pageY - top];
        if (x < 0 || x >= width || y < 0 || y >= height) return;
        contacts.down(lever, touch.identifier, touch.timestamp);
      });
    const listener: Listener = (phase, { touches, changedTouches }) => {
      if (phase === 'cancel') return contacts.cancel();
      for (const touch of changedTouches) {
        if (phase === 'end')
          contacts.up(lever, touch.identifier, touch.timestamp);
        else if (touches.length > 1) pressIfInside(touch);
      }
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, lever, contacts]);

  return (
    <View
      ref={ref}
      {...view}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({
        nativeEvent: { touches, identifier, timestamp },
      }) => {
        // A lone finger's target is right, and knows what lies over the key.
        if (touches.length === 1) contacts.down(lever, identifier, timestamp);
        // On Android this keeps native parents from taking the touch.
        return true;
      }}
    />
  );
}
