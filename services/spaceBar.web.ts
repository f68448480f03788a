import type { SpaceBarListener } from './spaceBarListener';

function isKeying(event: KeyboardEvent): boolean {
  const typing =
    event.target instanceof Element && event.target.matches('input, textarea');
  return event.code === 'Space' && !typing;
}

/** Takes the space bar before a focused button can; Enter still presses those. */
export function watchSpaceBar(listener: SpaceBarListener): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  const onKey = (event: KeyboardEvent): void => {
    if (!isKeying(event)) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keyup') listener.up(event.timeStamp);
    else if (!event.repeat) listener.down(event.timeStamp);
  };
  window.addEventListener('keydown', onKey, { capture: true, signal });
  window.addEventListener('keyup', onKey, { capture: true, signal });
  // A window that loses the focus never sees the release.
  window.addEventListener('blur', listener.cancel, { signal });
  return () => watching.abort();
}
