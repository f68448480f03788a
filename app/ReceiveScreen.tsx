import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CopiedLines } from '@/components/common/CopiedLines';
import { GlowHeader } from '@/components/common/GlowHeader';
import { Label } from '@/components/common/Label';
import { NoticeRow } from '@/components/common/NoticeBar';
import { Page } from '@/components/common/Page';
import { SliderCard } from '@/components/common/SliderCard';
import { TextActions } from '@/components/common/TextActions';
import { useCompact } from '@/components/common/useCompact';
import { CopyScroller } from '@/components/receive/CopyScroller';
import { InputFaultCard } from '@/components/receive/InputFaultCard';
import { LevelTrace } from '@/components/receive/LevelTrace';
import { MicPanel } from '@/components/receive/MicPanel';
import { RecordingPanel } from '@/components/receive/RecordingPanel';
import { announcementOf, StatusLine } from '@/components/receive/StatusLine';
import { SymbolStream } from '@/components/receive/SymbolStream';
import { linesText } from '@/core/reception/copy';
import { SETTING_RANGES } from '@/core/records/settings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useReception } from '@/hooks/useReception';
import { useTextActions } from '@/hooks/useTextActions';
import { applySensitivity, clearReceived, useSignal } from '@/store/receiver';
import { colour, space } from '@/theme';

// The live parts subscribe for themselves, so sound never redraws the screen.

const LiveCopy = memo(function LiveCopy(): ReactElement {
  const { t } = useTranslation('receive');
  const lines = useSignal((signal) => signal.lines);
  const empty = lines.length === 0;
  return (
    // After Clear it follows the end again.
    <CopyScroller key={String(empty)}>
      {empty && <Label tint={colour.quiet}>{t('placeholder')}</Label>}
      <CopiedLines testID="received-text" lines={lines} />
    </CopyScroller>
  );
});

const LiveSymbols = memo(function LiveSymbols(): ReactElement {
  const symbols = useSignal(useShallow((signal) => signal.symbols));
  return <SymbolStream symbols={symbols} />;
});

const LiveActions = memo(function LiveActions(): ReactElement {
  const lines = useSignal((signal) => signal.lines);
  const begun = useSignal((signal) => signal.symbols.length > 0);
  return (
    <TextActions
      text={linesText(lines)}
      canClear={begun || lines.length > 0}
      onClear={clearReceived}
      {...useTextActions('received')}
    />
  );
});

function LiveTrace({ live }: { readonly live: boolean }): ReactElement {
  return <LevelTrace live={live} trace={useSignal((signal) => signal.trace)} />;
}

function LiveProgress({
  onCancel,
}: {
  readonly onCancel: () => void;
}): ReactElement | null {
  const progress = useSignal((signal) => signal.progress);
  return progress && <RecordingPanel {...progress} onCancel={onCancel} />;
}

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation('receive');
  const compact = useCompact();
  const reception = useReception();
  const { phase, fault, status } = reception;
  const reading = status === 'reading';

  useAnnouncement(fault && t(`faults.${fault}.title`));
  useAnnouncement(announcementOf(t, status));

  return (
    <Page
      scrolls
      placesNotice
      footer={
        reading ? (
          <LiveProgress onCancel={reception.cancelRecording} />
        ) : (
          <MicPanel
            on={phase !== 'off'}
            wpm={reception.wpm}
            pitchHz={reception.pitchHz}
            tooFast={status === 'tooFast'}
            onToggle={reception.toggleMicrophone}
          />
        )
      }
    >
      <GlowHeader
        title={t('title')}
        left={<View style={styles.headerSide} />}
        right={
          <Button
            small
            look="secondary"
            icon="folder-open-outline"
            label={t('open')}
            spoken={t('openRecording')}
            disabled={reading}
            onPress={reception.openRecording}
            style={styles.headerSide}
          />
        }
      />
      {/* Advice and notices take their room from the text, not from the controls. */}
      <Card style={[styles.text, compact && styles.compact]}>
        <LiveCopy />
        <LiveSymbols />
        {!fault && (
          <StatusLine
            status={status}
            advisedSensitivity={reception.advisedSensitivity}
            onFollowAdvice={reception.setSensitivity}
          />
        )}
      </Card>
      <NoticeRow />
      <LiveActions />
      {fault ? (
        <InputFaultCard fault={fault} onOpenSettings={reception.openSettings} />
      ) : (
        <Card style={[styles.signal, compact && styles.compactSignal]}>
          <LiveTrace live={phase === 'on' || reading} />
          <SliderCard
            inline
            title={t('sensitivity')}
            range={SETTING_RANGES.sensitivity}
            value={reception.sensitivity}
            format={String}
            onDrag={applySensitivity}
            onCommit={reception.setSensitivity}
          />
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // The same on both sides keeps the title in the middle.
  headerSide: { minWidth: 88 },
  text: { flexGrow: 1, paddingBottom: space.md },
  compact: { paddingTop: space.sm, paddingBottom: space.sm, gap: space.xs },
  signal: { paddingTop: space.md, paddingBottom: 0, gap: 0 },
  compactSignal: { paddingTop: space.sm },
});
