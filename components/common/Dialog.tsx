import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { colour, space } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Label } from './Label';

interface Props {
  readonly words: Readonly<
    Record<'title' | 'body' | 'keep' | 'destroy', string>
  >;
  readonly onKeep: () => void;
  readonly onDestroy: () => void;
  /** Going ahead loses nothing, so its button is not red. */
  readonly harmless?: boolean;
}

/** Asks before something is lost. The system's alert does not exist on web. */
export function Dialog({
  words,
  onKeep,
  onDestroy,
  harmless,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={words.title}
      onRequestClose={onKeep}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Card style={styles.card}>
          <Label role="heading" kind="title" centred>
            {words.title}
          </Label>
          <Label tint={colour.second} centred>
            {words.body}
          </Label>
          <Button label={words.keep} onPress={onKeep} />
          <Button
            look={harmless ? 'secondary' : 'danger'}
            label={words.destroy}
            onPress={onDestroy}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colour.scrim },
  middle: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  card: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    padding: space.xl,
    gap: space.lg,
  },
});
