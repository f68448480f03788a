import { useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createDoubleTapGuard, type Touch } from '@/core/touch/doubleTap';

function touchOf(event: MouseEvent): Touch {
  const { clientX: x, clientY: y, timeStamp: atMs } = event;
  const target = event.target as Element;
  return { x, y, atMs, view: target.closest('a,button,[tabindex]') ?? target };
}

/** A browser sends one touch three times over: as a pointer, a touch and a mouse. */
function guardWindow(): () => void {
  const guard = createDoubleTapGuard();
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let stray = false;

  const stopIfStray = (event: Event): void => {
    if (stray) event.stopImmediatePropagation();
  };
  const down = (event: PointerEvent): void => {
    stray = guard.down(touchOf(event));
    stopIfStray(event);
  };
  const click = (event: MouseEvent): void => {
    const byKeyboard = event.detail === 0;
    if (byKeyboard || !guard.isStrayClick(touchOf(event))) return;
    event.stopImmediatePropagation();
    event.preventDefault();
  };

  addEventListener('pointerdown', down, options);
  addEventListener('pointerup', (event) => guard.up(touchOf(event)), options);
  for (const type of ['touchstart', 'touchmove', 'touchend']) {
    addEventListener(type, stopIfStray, options);
  }
  addEventListener('mousedown', click, options);
  addEventListener('click', click, options);
  return () => listening.abort();
}

/** Keeps stray touches from the whole page, since dialogs are outside this view. */
export function DoubleTapGuard(props: ViewProps): ReactElement {
  useEffect(() => guardWindow(), []);
  return <View {...props} />;
}
