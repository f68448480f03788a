import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { endOf } from '@/core/morse/timing';
import { isQuietAt, TAIL_MS, type Clip } from '@/core/tone/clips';
import { logError } from '@/services/errorLog';

import { timersFrozen } from './timersFrozen';
import type { Ending } from './toneSource';

const FADE_STEP_MS = 8;
/** Lets what a muted player has already rendered play out. */
const DRAIN_MS = 60;
/** A file that the system pauses before it has begun reports nothing. */
const BEGINS_WITHIN_MS = 3000;

export interface ClipPlayer {
  play(): Promise<Ending>;
  /** In the clip's timeline. Null until the file runs, and once it has ended. */
  positionMs(): number | null;
  /** Ends the sound and frees the player. A second call can hurry the first. */
  close(withinMs: number): void;
}

/** Loads one file. The player is used once, so nothing can resume it later. */
export function loadClip(uri: string, clip: Clip, volume: number): ClipPlayer {
  // Else iOS ends the audio session after the file, and cuts off the key.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  player.volume = volume;
  const overFromMs = Math.max(
    endOf(clip.spans[clip.spans.length - 1]),
    clip.totalMs - TAIL_MS,
  );
  let end: ((ending: Ending) => void) | null = null;
  let failed = false;
  let fadeMs = Infinity;
  let onceLoaded: (() => void) | null = null;
  let startCheck: ReturnType<typeof setTimeout> | undefined;

  /** expo-audio has no interruption event: a pause that we did not ask for is one. */
  function endingIn(status: AudioStatus): Ending | null {
    if (status.error) return 'failed';
    if (status.didJustFinish) return 'finished';
    const halted = player.paused && !status.playing && !status.isBuffering;
    if (!halted || status.currentTime === 0) return null;
    const complete = status.currentTime * 1000 >= overFromMs;
    return complete ? 'finished' : 'interrupted';
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) logError('tones.player', status.error);
    failed ||= Boolean(status.error);
    if (onceLoaded && (failed || player.isLoaded)) {
      onceLoaded();
      onceLoaded = null;
    }
    const ending = end && endingIn(status);
    if (ending) finish(ending);
  });

  function finish(ending: Ending): void {
    clearTimeout(startCheck);
    end?.(ending);
    end = null;
  }

  function free(): void {
    subscription.remove();
    player.pause();
    // Android keeps a released player, and resumes it, unless it is removed.
    player.remove();
    player.release();
  }

  function muteAndFree(): void {
    player.volume = 0;
    setTimeout(free, DRAIN_MS);
  }

  /**
   * A file has no ramp where we stop it. So it is cut in its next gap, and
   * until then the volume goes down in steps too small to click.
   */
  function fade(done: number): void {
    const quiet = player.paused || isQuietAt(clip, player.currentTime * 1000);
    if (quiet || done >= 1) return muteAndFree();
    const next = Math.min(1, done + FADE_STEP_MS / fadeMs);
    player.volume = volume * Math.cos((next * Math.PI) / 2);
    setTimeout(() => fade(next), FADE_STEP_MS);
  }

  return {
    play: () =>
      new Promise((resolve) => {
        end = resolve;
        if (failed) return finish('failed');
        try {
          player.play();
          startCheck = setTimeout(() => {
            if (player.paused && player.currentTime === 0)
              finish('interrupted');
          }, BEGINS_WITHIN_MS);
        } catch (error) {
          logError('tones.start', error);
          // iOS refuses the audio session during a call.
          finish('interrupted');
        }
      }),

    positionMs() {
      const playedMs = end ? player.currentTime * 1000 : 0;
      return playedMs > 0 ? clip.fromMs + playedMs : null;
    },

    close(withinMs) {
      const closing = fadeMs < Infinity;
      fadeMs = Math.min(fadeMs, withinMs);
      if (closing) return;
      if (!end) return free();
      finish('stopped');
      if (timersFrozen()) return free();
      if (player.isLoaded) return fade(0);
      // A browser raises an error if a file is paused before it has begun.
      player.volume = 0;
      onceLoaded = muteAndFree;
    },
  };
}
