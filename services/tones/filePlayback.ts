import type { Span } from '@/core/morse/timing';
import { clipsOf, type Clip } from '@/core/tone/clips';
import { logError } from '@/services/errorLog';

import { enterPlaybackMode } from './audioSession';
import { loadClip, type ClipPlayer } from './clipPlayer';
import { createToneCache, type ToneCache } from './toneCache';
import { openToneFiles } from './toneFiles';
import type { Ending, Sound } from './toneSource';

export interface FilePlayback {
  readonly ending: Promise<Ending>;
  positionMs(): number | null;
  stop(withinMs: number): void;
}

let cache: ToneCache | undefined;

/** Plays a timeline file by file, with only the next one rendered ahead. */
export function playFiles(spans: readonly Span[], sound: Sound): FilePlayback {
  let stopped = false;
  let current: ClipPlayer | undefined;
  let next: ClipPlayer | undefined;

  function load(clip: Clip | undefined): ClipPlayer | undefined {
    cache ??= createToneCache(openToneFiles());
    return clip && loadClip(cache(clip, sound), clip, sound.volume);
  }

  function stop(withinMs: number): void {
    stopped = true;
    current?.close(withinMs);
    next?.close(0);
  }

  async function run(): Promise<Ending> {
    await enterPlaybackMode();
    const clips = clipsOf(spans);
    for (let index = 0; index < clips.length && !stopped; index++) {
      const previous = current;
      current = next ?? load(clips[index]);
      const playing = current?.play();
      previous?.close(0);
      next = load(clips[index + 1]);
      const ending = await playing;
      if (ending && ending !== 'finished') return ending;
    }
    return stopped ? 'stopped' : 'finished';
  }

  const ending = run()
    .catch((error): Ending => {
      logError('tones.play', error);
      return 'failed';
    })
    .finally(() => stopped || stop(0));
  return { ending, positionMs: () => current?.positionMs() ?? null, stop };
}
