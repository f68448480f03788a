import { useEffect, useMemo, useState } from 'react';

import type { KeyControls } from '@/core/keying/controls';
import {
  litPattern,
  shownTranscript,
  silenceWaitMs,
  type KeyedLetter,
  type Keyer,
} from '@/core/keying/keyer';
import {
  rhythmHint,
  type RhythmFault,
  type RhythmHint,
} from '@/core/keying/rhythm';
import { tierDotMs, type Tier } from '@/core/keying/tiers';
import { textOf, type Sign } from '@/core/morse/signs';
import { tokenOf } from '@/core/morse/table';
import { announce } from '@/services/screenReader';
import { sendToKeyer, useKeyer } from '@/store/keyer';
import { useSaved } from '@/store/saved';

import { useKey, type KeyTarget } from './useKey';
import { useStoreTimer, type Due } from './useStoreTimer';

interface FreeKeying {
  readonly controls: KeyControls;
  readonly tier: Tier;
  readonly held: boolean;
  readonly signs: readonly Sign[];
  readonly lit: string;
  readonly letters: readonly KeyedLetter[];
  readonly hint: RhythmHint | null;
  dismissHint(): void;
  /** Closes the letter by hand, and reads it out. */
  close(type: 'endLetter' | 'space'): void;
}

const TARGET: KeyTarget = { accepts: () => true, send: sendToKeyer };

function silenceDue(keyer: Keyer): Due | null {
  const afterMs = silenceWaitMs(keyer);
  const fire = (): void => sendToKeyer({ type: 'silence' });
  return afterMs === null ? null : { afterMs, fire };
}

function close(type: 'endLetter' | 'space'): void {
  const { open } = shownTranscript(useKeyer.getState());
  sendToKeyer({ type });
  if (open !== '') announce(textOf([tokenOf(open)]));
}

export function useFreeKeying(): FreeKeying {
  const keyer = useKeyer();
  const { letters } = keyer;
  const tier = useSaved((saved) => saved.settings.tier);
  const [dismissed, setDismissed] = useState<RhythmFault | null>(null);
  const hint = useMemo(() => rhythmHint(letters, tier), [letters, tier]);

  useEffect(
    () => sendToKeyer({ type: 'speed', dotMs: tierDotMs(tier) }),
    [tier],
  );
  useStoreTimer(useKeyer, silenceDue);

  return {
    controls: useKey(TARGET),
    tier,
    held: keyer.downAtMs !== null,
    signs: shownTranscript(keyer).signs,
    lit: litPattern(keyer),
    letters,
    hint: hint?.fault === dismissed ? null : hint,
    dismissHint: () => setDismissed(hint?.fault ?? null),
    close,
  };
}
