import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { endOf } from '@/core/morse/timing';
import type { Clip } from '@/core/tone/clips';

import type { Ending } from './toneSource';

const FADE_STEP_MS = 8;

export interface ClipPlayer {
  play(): Promise<Ending>;
  /** Ends the sound over `fadeMs`, if it is playing, and frees the player. */
  close(fadeMs: number): void;
}

/** Loads one file. The player is used once, so nothing can resume it later. */
export function loadClip(uri: string, clip: Clip, volume: number): ClipPlayer {
  // Else iOS ends the audio session after the file, and cuts off the key.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  player.volume = volume;
  const lastToneEndsMs = endOf(clip.spans[clip.spans.length - 1]);
  let end: ((ending: Ending) => void) | null = null;
  let failed = false;
  let closed = false;
  let onceLoaded: (() => void) | null = null;

  /** expo-audio has no interruption event: a pause that we did not ask for is one. */
  function endingIn(status: AudioStatus): Ending | null {
    if (status.error) return 'failed';
    if (status.didJustFinish) return 'finished';
    const halted = player.paused && !status.playing && !status.isBuffering;
    if (!halted || status.currentTime === 0) return null;
    const complete = status.currentTime * 1000 >= lastToneEndsMs;
    return complete ? 'finished' : 'interrupted';
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    failed ||= Boolean(status.error);
    if (onceLoaded && (failed || player.isLoaded)) {
      onceLoaded();
      onceLoaded = null;
    }
    const ending = end && endingIn(status);
    if (ending) finish(ending);
  });

  function finish(ending: Ending): void {
    end?.(ending);
    end = null;
  }

  function free(): void {
    subscription.remove();
    player.pause();
    player.release();
  }

  /** A file has no ramp where we stop it, so the volume goes down in steps. */
  function fade(step: number, steps: number): void {
    if (step > steps + 1) return free();
    player.volume =
      volume * Math.max(0, Math.cos((step / steps) * (Math.PI / 2)));
    setTimeout(() => fade(step + 1, steps), FADE_STEP_MS);
  }

  return {
    play: () =>
      new Promise((resolve) => {
        end = resolve;
        if (failed) return finish('failed');
        try {
          player.play();
        } catch {
          // iOS refuses the audio session during a call.
          finish('interrupted');
        }
      }),

    close(fadeMs) {
      if (closed) return;
      closed = true;
      if (!end) return free();
      finish('stopped');
      const steps = Math.ceil(fadeMs / FADE_STEP_MS);
      if (player.isLoaded) return fade(1, steps);
      // A browser raises an error if a file is paused before it has begun.
      player.volume = 0;
      onceLoaded = () => fade(steps, steps);
    },
  };
}
