import type {
  PointerEvent,
  PropsWithChildren,
  ReactElement,
  ReactNode,
} from 'react';
import { View } from 'react-native';

import type { ContactProps } from './contactProps';

/** Else a finger that slides, or a second one, would pan or zoom, and be cancelled. */
const NO_GESTURES: object = { touchAction: 'none', userSelect: 'none' };

/** A browser gives each pointer to its own target, so there is nothing to watch. */
export function TouchSurface({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** A view that works a lever, from a pointer's landing until it lifts. */
export function Contact({
  lever,
  contacts,
  style,
  ...view
}: ContactProps): ReactElement {
  const handlers: object = {
    onPointerDown(event: PointerEvent): void {
      if (event.button !== 0) return;
      contacts.down(lever, event.pointerId, event.timeStamp);
      // A finger is captured already, but is followed by made-up mouse events.
      if (event.pointerType === 'touch') event.preventDefault();
      else event.currentTarget.setPointerCapture(event.pointerId);
    },
    onPointerUp: (event: PointerEvent) =>
      contacts.up(lever, event.pointerId, event.timeStamp),
    onPointerCancel: contacts.cancel,
    onContextMenu: (event: Event) => event.preventDefault(),
  };
  return <View {...view} {...handlers} style={[style, NO_GESTURES]} />;
}
