import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { codeOf, glyphOfEachMark } from '@/core/morse/glyphs';
import { readMessage, type Message } from '@/core/morse/message';
import {
  codeSpans,
  FARNSWORTH_WPM,
  lengthOf,
  paceAt,
} from '@/core/morse/timing';
import { audible, fastestWpm } from '@/core/outputs/outputs';
import { HANDOVER_MS, TAIL_MS } from '@/core/tone/clips';
import { useDraft } from '@/store/draft';
import { rewindPlayhead, usePlayhead } from '@/store/playhead';
import { useSaved } from '@/store/saved';

import { usePlayer } from './usePlayer';
import { useStayAwake } from './useStayAwake';

interface Playback {
  readonly message: Message;
  /** The slider's speed, or the highest that the outputs in use can show. */
  readonly wpm: number;
  /** Zero when there is nothing to play. */
  readonly totalMs: number;
  readonly playing: boolean;
  play(): void;
  stop(): void;
}

export function usePlayback(): Playback {
  const text = useDraft((draft) => draft.text);
  const settings = useSaved((saved) => saved.settings);
  const { farnsworth, toneStyle } = settings;
  const wpm = Math.min(settings.playbackWpm, fastestWpm(settings));
  const heard = audible(settings);
  const [playing, setPlaying] = useState(false);
  const { stop, ...player } = usePlayer(setPlaying);

  const message = useMemo(() => readMessage(text), [text]);
  const { code, pace, totalMs } = useMemo(() => {
    const code = codeOf(message.glyphs);
    const pace = paceAt(wpm, farnsworth ? FARNSWORTH_WPM : wpm);
    return { code, pace, totalMs: lengthOf(codeSpans(code, pace)) };
  }, [message, wpm, farnsworth]);

  async function playAfter(pauseMs: number): Promise<void> {
    const glyphs = glyphOfEachMark(message.glyphs);
    const ending = await player.play(
      codeSpans(code, pace, pauseMs),
      wpm,
      (mark, atMs) =>
        usePlayhead.setState({
          glyph: glyphs[mark],
          leftMs: Math.max(0, pauseMs + totalMs - atMs),
        }),
    );
    rewindPlayhead();
    if (ending === 'finished' && useDraft.getState().repeat) {
      void playAfter(pace.wordGapMs - TAIL_MS - HANDOVER_MS);
    }
  }
  const play = (): void => void playAfter(0);

  // A new speed or sound is heard at once, from the start of the message.
  const restart = useEffectEvent(() => playing && play());
  useEffect(() => void restart(), [wpm, farnsworth, toneStyle, heard]);
  useEffect(() => stop, [text, stop]);
  useStayAwake(playing);

  return { message, wpm, totalMs, playing, play, stop };
}
