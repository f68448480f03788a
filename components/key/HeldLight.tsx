import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { ContactProps } from './contactProps';

/** In a browser it gets a layer of its own, so that a press repaints nothing. */
const OWN_LAYER = Platform.select<object>({ web: { willChange: 'opacity' } });

interface Props extends ContactProps {
  readonly afterMs?: number;
}

/** Shows while a lever is held, from `afterMs` into the press. It moves nothing. */
export function HeldLight({
  lever,
  contacts,
  afterMs,
  style,
  ...view
}: Props): ReactElement {
  const [lit, setLit] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unwatch = contacts.watch(lever, (held) => {
      clearTimeout(timer);
      if (held && afterMs) timer = setTimeout(setLit, afterMs, true);
      else setLit(held);
    });
    return () => {
      unwatch();
      clearTimeout(timer);
      setLit(false);
    };
  }, [lever, contacts, afterMs]);
  return (
    <View
      {...view}
      style={[
        style,
        OWN_LAYER,
        { opacity: Number(lit), pointerEvents: 'none' },
      ]}
    />
  );
}
