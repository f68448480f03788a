import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';

import {
  createDoubleTapGuard,
  type Touch,
  type TouchedView,
} from '@/core/touch/doubleTap';

function touchOf({ nativeEvent, target }: GestureResponderEvent): Touch {
  const { pageX: x, pageY: y, timestamp: atMs } = nativeEvent;
  return { x, y, atMs, view: target as TouchedView };
}

/** React Native chooses a responder first, and sends the plain touch event after. */
function createHandlers(): ViewProps {
  const guard = createDoubleTapGuard();
  return {
    onStartShouldSetResponderCapture: (event) => guard.isStray(touchOf(event)),
    // On Android this takes the touch from native views too.
    onResponderGrant: () => true,
    onTouchStartCapture(event: GestureResponderEvent) {
      if (guard.down(touchOf(event))) event.stopPropagation();
    },
    onTouchEndCapture: (event) => guard.up(touchOf(event)),
  } as ViewProps;
}

/** Keeps stray touches from everything inside it, dialogs included. */
export function DoubleTapGuard(props: ViewProps): ReactElement {
  const [handlers] = useState(createHandlers);
  return <View {...props} {...handlers} />;
}
