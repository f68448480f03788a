import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Page } from '@/components/common/Page';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SliderCard } from '@/components/common/SliderCard';
import { SwitchCard } from '@/components/common/SwitchCard';
import { ToneStyleCard } from '@/components/common/ToneStyleCard';
import { BackHeader } from '@/components/common/BackHeader';
import { MessageRow } from '@/components/playback/MessageRow';
import type { SavedMessage } from '@/core/records/message';
import { SETTING_RANGES } from '@/core/records/settings';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { loadDraft } from '@/store/draft';
import { hideNotice } from '@/store/notice';
import {
  changeSettings,
  deleteMessage,
  loadOlderMessages,
  useSaved,
} from '@/store/saved';
import { colour, space } from '@/theme';

import { PlaybackComposer } from './PlaybackComposer';

function Controls(): ReactElement {
  const { t } = useTranslation(['playback', 'common']);
  const settings = useSaved((saved) => saved.settings);
  return (
    <View style={styles.spaced}>
      <PlaybackComposer />
      <SliderCard
        title={t('speed')}
        range={SETTING_RANGES.playbackWpm}
        value={settings.playbackWpm}
        format={(wpm) => t('common:wpm', { wpm })}
        onCommit={(playbackWpm) => changeSettings({ playbackWpm })}
      />
      <ToneStyleCard
        chosen={settings.toneStyle}
        onChoose={(toneStyle) => changeSettings({ toneStyle })}
      />
      <SwitchCard
        title={t('common:farnsworth')}
        on={settings.farnsworth}
        onChange={(farnsworth) => changeSettings({ farnsworth })}
      />
      <SectionTitle title={t('saved')} />
    </View>
  );
}

export function PlaybackScreen(): ReactElement {
  const { t } = useTranslation(['playback', 'common']);
  // The rows start out of sight, and their gesture code would hold up the screen.
  const painted = useAfterFirstFrame();
  const messages = useSaved((saved) => (painted ? saved.messages : null));
  const list = useRef<FlatList<SavedMessage>>(null);
  const load = useCallback((text: string) => {
    loadDraft(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  // That notice points here.
  useEffect(() => hideNotice('notices.savedElsewhere'), []);
  return (
    <GestureHandlerRootView>
      <Page pushed>
        <BackHeader title={t('title')} />
        <FlatList
          ref={list}
          data={messages}
          initialNumToRender={1}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
          removeClippedSubviews={false}
          contentContainerStyle={styles.spaced}
          ListHeaderComponent={Controls}
          ListEmptyComponent={
            messages && (
              <Card>
                <Label tint={colour.second} centred>
                  {t('empty')}
                </Label>
              </Card>
            )
          }
          renderItem={({ item }) => (
            <MessageRow message={item} onLoad={load} onDelete={deleteMessage} />
          )}
          onEndReached={loadOlderMessages}
        />
      </Page>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ spaced: { gap: space.sm } });
