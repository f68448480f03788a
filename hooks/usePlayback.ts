import { useEffect, useEffectEvent, useMemo } from 'react';

import { signsOf } from '@/core/morse/signs';
import { FARNSWORTH_WPM, messageSpans, paceAt } from '@/core/morse/timing';
import { glyphsOf, playableText, type Glyph } from '@/core/morse/typedText';
import { MESSAGE_LIMIT, messageLength } from '@/core/records/message';
import { useDraft } from '@/store/draft';
import { useSaved } from '@/store/saved';

import { usePlayer } from './usePlayer';
import { useStayAwake } from './useStayAwake';

interface Playback {
  readonly length: number;
  readonly glyphs: readonly Glyph[];
  readonly playable: boolean;
  readonly playing: boolean;
  play(): void;
  stop(): void;
}

export function usePlayback(): Playback {
  const text = useDraft((draft) => draft.text);
  const { playbackWpm, farnsworth, toneStyle } = useSaved(
    (saved) => saved.settings,
  );
  const player = usePlayer();
  const { length, glyphs, sent } = useMemo(() => {
    const length = messageLength(text);
    const glyphs = length > MESSAGE_LIMIT ? [] : glyphsOf(text);
    return { length, glyphs, sent: playableText(glyphs) };
  }, [text]);

  const play = (): void =>
    void player.play(
      messageSpans(
        signsOf(sent),
        paceAt(playbackWpm, farnsworth ? FARNSWORTH_WPM : playbackWpm),
      ),
      playbackWpm,
    );

  // A new speed or sound is heard at once, from the start of the message.
  const restart = useEffectEvent(() => player.playing && play());
  useEffect(() => void restart(), [playbackWpm, farnsworth, toneStyle]);
  useStayAwake(player.playing);

  const { playing, stop } = player;
  return { length, glyphs, playable: sent !== '', playing, play, stop };
}
