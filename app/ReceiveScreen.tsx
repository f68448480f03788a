import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/common/Card';
import { DecodedText } from '@/components/common/DecodedText';
import { GlowHeader } from '@/components/common/GlowHeader';
import { Page } from '@/components/common/Page';
import { SliderCard } from '@/components/common/SliderCard';
import { TextActions } from '@/components/common/TextActions';
import { useCompact } from '@/components/common/useCompact';
import { InputFaultCard } from '@/components/receive/InputFaultCard';
import { LevelTrace } from '@/components/receive/LevelTrace';
import { MicDeck } from '@/components/receive/MicDeck';
import { StatusCard } from '@/components/receive/StatusCard';
import { SymbolStream } from '@/components/receive/SymbolStream';
import { SETTING_RANGES } from '@/core/records/settings';
import { copyText, saveText } from '@/hooks/textActions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useListening } from '@/hooks/useListening';
import { applySensitivity, clearReceived, useSignal } from '@/store/receiver';
import { changeSettings } from '@/store/saved';
import { space } from '@/theme';

/** These two subscribe for themselves, so sound never redraws the screen. */
function LiveTrace({ live }: { readonly live: boolean }): ReactElement {
  return <LevelTrace live={live} trace={useSignal((signal) => signal.trace)} />;
}

const LiveSymbols = memo(function LiveSymbols(): ReactElement {
  const symbols = useSignal(useShallow((signal) => signal.symbols));
  return <SymbolStream symbols={symbols} />;
});

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation('receive');
  const compact = useCompact();
  const listening = useListening();
  const { phase, fault, status, text } = listening;
  const begun = useSignal((signal) => signal.symbols.length > 0);
  const warns = status === 'tooFast' || status === 'faint';

  useAnnouncement(fault && t(`faults.${fault}.title`));
  useAnnouncement(warns ? t(`status.${status}.title`) : null);

  return (
    <Page
      scrolls
      footer={
        <MicDeck
          on={phase !== 'off'}
          wpm={listening.wpm}
          pitchHz={listening.pitchHz}
          tooFast={status === 'tooFast'}
          onToggle={listening.toggle}
        />
      }
    >
      <GlowHeader title={t('title')} />
      <Card style={compact ? styles.shortText : styles.text}>
        <DecodedText
          testID="received-text"
          signs={listening.signs}
          placeholder={t('placeholder')}
        />
        <LiveSymbols />
      </Card>
      <TextActions
        text={text}
        canClear={begun || text !== ''}
        onClear={clearReceived}
        onCopy={copyText}
        onSave={(trimmed) => saveText(trimmed, 'received')}
      />
      {fault ? (
        <InputFaultCard fault={fault} onOpenSettings={listening.openSettings} />
      ) : (
        <>
          <StatusCard status={status}>
            <LiveTrace live={phase === 'on'} />
          </StatusCard>
          <SliderCard
            title={t('sensitivity')}
            range={SETTING_RANGES.sensitivity}
            value={listening.sensitivity}
            format={String}
            onDrag={applySensitivity}
            onCommit={(sensitivity) => changeSettings({ sensitivity })}
          />
        </>
      )}
    </Page>
  );
}

// A height of its own, so that long text scrolls inside the card.
const styles = StyleSheet.create({
  text: { flexGrow: 1, height: 128 },
  shortText: {
    flexGrow: 1,
    height: 76,
    paddingVertical: space.sm,
    gap: space.xs,
  },
});
