import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { TIER_WPM } from '@/core/keying/tiers';
import type { Token } from '@/core/morse/table';
import { messageSpans, paceAt, type Span } from '@/core/morse/timing';
import {
  fastestWpm,
  outputsFor,
  silenceOf,
  type Outputs,
} from '@/core/outputs/outputs';
import type { Settings } from '@/core/records/settings';
import { playSignal, type Signal } from '@/services/outputs';
import type { OnProgress } from '@/services/outputs/timeline';
import type { Ending } from '@/services/tones/toneSource';
import { showError } from '@/store/notice';
import { hideSilenceNotice, showSilenceNotice } from '@/store/outputs';
import { useSaved } from '@/store/saved';

import { useForeground } from './useForeground';

interface Player {
  /**
   * Signals on every output that is on. `wpm` is the speed of the characters,
   * which limits the light.
   */
  play(
    spans: readonly Span[],
    wpm: number,
    onProgress?: OnProgress,
  ): Promise<Ending>;
  /** Signals one character at the tier's speed, or as near as can be shown. */
  playChar(token: Token): Promise<Ending>;
  /** Sounds the chosen tone, whichever outputs are on. */
  preview(): void;
  stop(): void;
}

const PREVIEW_TOKEN = 'K';

const savedSettings = (): Settings => useSaved.getState().settings;

const soundAlone = (): Settings => ({
  ...savedSettings(),
  playSound: true,
  playVibration: false,
  screen: false,
  torch: false,
});

type OnPlaying = (playing: boolean) => void;

function createPlayer(onPlaying?: OnPlaying): Player {
  let latest: Signal | null = null;

  async function start(
    settings: () => Settings,
    ...[spans, wpm, onProgress]: Parameters<Player['play']>
  ): Promise<Ending> {
    const silence = silenceOf(settings());
    if (silence) showSilenceNotice(silence);
    else hideSilenceNotice();
    const outputs = (): Outputs => outputsFor(settings(), 'playback', wpm);
    const signal = playSignal(spans, outputs, settings(), onProgress);
    latest = signal;
    onPlaying?.(true);
    const ending = await signal.ending;
    if (ending === 'failed') showError('notices.soundFailed');
    if (latest === signal) onPlaying?.(false);
    return ending;
  }

  function startToken(settings: () => Settings, token: Token): Promise<Ending> {
    const wpm = Math.min(TIER_WPM[settings().tier], fastestWpm(settings()));
    return start(settings, messageSpans([token], paceAt(wpm)), wpm);
  }

  return {
    play: (...signal) => start(savedSettings, ...signal),
    playChar: (token) => startToken(savedSettings, token),
    preview: () => void startToken(soundAlone, PREVIEW_TOKEN),
    stop: () => latest?.stop(),
  };
}

/** A screen's signals, which stop for good when it or the app is left. */
export function usePlayer(onPlaying?: OnPlaying): Player {
  const player = useMemo(() => createPlayer(onPlaying), [onPlaying]);
  const foreground = useForeground();
  useFocusEffect(
    useCallback(
      () => (foreground ? player.stop : undefined),
      [foreground, player],
    ),
  );
  return player;
}
