import type { Contacts, Lever } from '@/core/keying/controls';

type Levers = Readonly<Record<string, Lever | undefined>>;

const STRAIGHT_KEY: Levers = { Space: 'key' };
/** USB key adapters send one pair or the other. */
const PADDLES: Levers = {
  BracketLeft: 'left',
  BracketRight: 'right',
  ControlLeft: 'left',
  ControlRight: 'right',
};

function isTyping({ target }: KeyboardEvent): boolean {
  return target instanceof Element && target.matches('input, textarea');
}

/** Takes its keys before a focused button can; Enter still presses those. */
export function watchKeyboard(
  paddles: boolean,
  listener: Contacts,
): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  const onKey = (event: KeyboardEvent): void => {
    const { code, timeStamp } = event;
    const lever = (paddles ? PADDLES : STRAIGHT_KEY)[code];
    if (!lever || isTyping(event)) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keyup') listener.up(lever, code, timeStamp);
    else if (!event.repeat) listener.down(lever, code, timeStamp);
  };
  window.addEventListener('keydown', onKey, { capture: true, signal });
  window.addEventListener('keyup', onKey, { capture: true, signal });
  // A window that loses the focus never sees the release.
  window.addEventListener('blur', listener.cancel, { signal });
  return () => watching.abort();
}
