import { startTransition, useEffect, useState } from 'react';

/** False until the screen has been painted once. */
export function useAfterFirstFrame(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    // As a transition, what follows gives way to a touch or a first layout.
    const reveal = (): void => startTransition(() => setPainted(true));
    // A frame's callback runs before its paint, and a timer set there after it.
    const frame = requestAnimationFrame(() => setTimeout(reveal));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
