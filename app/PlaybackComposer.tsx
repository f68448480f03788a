import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { useCompact } from '@/components/common/useCompact';
import { OutputToggles } from '@/components/outputs/OutputToggles';
import { Toggle } from '@/components/outputs/Toggle';
import { CodePreview } from '@/components/playback/CodePreview';
import { MessageField } from '@/components/playback/MessageField';
import { MessageNotes } from '@/components/playback/MessageNotes';
import { PlayProgress } from '@/components/playback/PlayProgress';
import { Translation } from '@/components/playback/Translation';
import { textToSave, type Message } from '@/core/morse/message';
import { writeMorse } from '@/core/morse/writtenMorse';
import { TOP_WPM, type OutputControls } from '@/core/outputs/outputs';
import { useOutputs } from '@/hooks/useOutputs';
import { usePlayback } from '@/hooks/usePlayback';
import { useTextActions } from '@/hooks/useTextActions';
import { toggleRepeat, typeDraft, useDraft } from '@/store/draft';
import { usePlayhead } from '@/store/playhead';
import { changeSettings, useSaved } from '@/store/saved';
import { colour, space } from '@/theme';

// These two watch the playhead themselves, so that nothing else is redrawn.
function Preview({ written, glyphs }: Message): ReactElement {
  const lit = usePlayhead((playhead) => playhead.glyph);
  return (
    <>
      {written && glyphs.length > 0 && (
        <Translation glyphs={glyphs} lit={lit} />
      )}
      <CodePreview glyphs={glyphs} lit={lit} />
    </>
  );
}

function Progress({
  totalMs,
  playing,
}: {
  readonly totalMs: number;
  readonly playing: boolean;
}): ReactElement {
  const seconds = usePlayhead(({ leftMs }) =>
    Math.ceil((leftMs ?? totalMs) / 1000),
  );
  const percent = usePlayhead(({ leftMs }) =>
    leftMs === null || leftMs >= totalMs
      ? 0
      : Math.round(100 * (1 - leftMs / totalMs)),
  );
  return <PlayProgress percent={percent} seconds={seconds} playing={playing} />;
}

/** Says where the speed and an output limit each other, with the way out. */
function SpeedLimit({
  outputs,
  wpm,
}: {
  readonly outputs: OutputControls;
  readonly wpm: number;
}): ReactElement {
  const { t } = useTranslation('playback');
  const slowed = useSaved((saved) => saved.settings.playbackWpm > wpm);
  const lampOnly = outputs.on.screen && wpm > TOP_WPM.wholeScreen;
  const light = outputs.torchTooFast ? 'torch' : lampOnly && 'wholeScreen';
  return (
    <>
      {slowed && (
        <Label kind="detail" tint={colour.second}>
          {t('slowed', { wpm })}
        </Label>
      )}
      {light && (
        <Button
          small
          look="secondary"
          label={t(`slowFor.${light}`, { wpm: TOP_WPM[light] })}
          onPress={() => changeSettings({ playbackWpm: TOP_WPM[light] })}
        />
      )}
    </>
  );
}

export function PlaybackComposer(): ReactElement {
  const { t } = useTranslation(['playback', 'common']);
  const { text, replaced, refused, repeat } = useDraft();
  const { message, wpm, totalMs, playing, play, stop } = usePlayback();
  const outputs = useOutputs('playback', wpm);
  const { onCopy, onSave } = useTextActions('typed');
  const compact = useCompact();
  return (
    <Card style={compact && styles.tight}>
      <MessageField
        text={text}
        length={message.length}
        refused={refused}
        onChange={typeDraft}
      />
      {replaced !== null && (
        <Button
          small
          look="quiet"
          icon="arrow-undo"
          label={t('restore')}
          onPress={() => typeDraft(replaced)}
        />
      )}
      <Preview {...message} />
      <MessageNotes message={message} />
      <Progress totalMs={totalMs} playing={playing} />
      <Row>
        <Button
          icon="play"
          label={t('play')}
          disabled={totalMs === 0 || playing}
          onPress={() => {
            Keyboard.dismiss();
            play();
          }}
          style={stretch}
        />
        <Button
          icon="stop"
          label={t('stop')}
          disabled={!playing}
          onPress={stop}
          style={stretch}
        />
      </Row>
      <OutputToggles outputs={outputs}>
        <Toggle
          icon="repeat"
          label={t('repeat')}
          on={repeat}
          onPress={toggleRepeat}
        />
      </OutputToggles>
      <SpeedLimit outputs={outputs} wpm={wpm} />
      <Row wraps>
        <Button
          small
          look="quiet"
          label={t('copyMorse')}
          disabled={totalMs === 0}
          onPress={() => onCopy(writeMorse(message.glyphs))}
          style={styles.grows}
        />
        <Button
          small
          look="quiet"
          icon="bookmark-outline"
          label={t('common:saveMessage')}
          disabled={message.glyphs.length === 0}
          onPress={() => onSave(textToSave(text, message))}
          style={styles.grows}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: { padding: space.sm },
  grows: { flexGrow: 1 },
});
