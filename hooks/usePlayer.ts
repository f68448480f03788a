import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { tierDotMs } from '@/core/keying/tiers';
import { patternOf, type Token } from '@/core/morse/table';
import { patternSpans, type Span } from '@/core/morse/timing';
import { tones } from '@/services/tones';
import type { Ending } from '@/services/tones/toneSource';
import { showError } from '@/store/notice';
import { useSaved } from '@/store/saved';

import { useForeground } from './useForeground';

interface Player {
  readonly playing: boolean;
  play(spans: readonly Span[]): Promise<Ending>;
  /** Plays one character at the tier's speed. */
  playChar(char: Token): Promise<Ending>;
  stop(): void;
}

/** A screen's sounds, which stop for good when it or the app is left. */
export function usePlayer(): Player {
  const [playing, setPlaying] = useState(false);
  const latest = useRef<Promise<Ending> | null>(null);

  const play = useCallback<Player['play']>(async (spans) => {
    const { settings } = useSaved.getState();
    const started = tones.play(spans, settings);
    latest.current = started;
    setPlaying(true);
    const ending = await started;
    if (ending === 'failed') showError('notices.soundFailed');
    if (latest.current === started) {
      latest.current = null;
      setPlaying(false);
    }
    return ending;
  }, []);

  const playChar = useCallback<Player['playChar']>(
    (char) => {
      const dotMs = tierDotMs(useSaved.getState().settings.tier);
      return play(patternSpans(patternOf(char), dotMs));
    },
    [play],
  );

  const stop = useCallback(() => {
    if (latest.current) tones.stop();
  }, []);

  const focused = useIsFocused();
  const foreground = useForeground();
  useEffect(
    () => (focused && foreground ? stop : undefined),
    [focused, foreground, stop],
  );

  return { playing, play, playChar, stop };
}
