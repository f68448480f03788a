import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { colour, space } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Label } from './Label';

interface Props {
  readonly title: string;
  readonly body: string;
  readonly keepLabel: string;
  readonly destroyLabel: string;
  readonly onKeep: () => void;
  readonly onDestroy: () => void;
}

/** Asks before something is lost. The system's alert does not exist on web. */
export function Dialog(props: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onKeep}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Card style={styles.card}>
          <Label role="heading" kind="title" centred>
            {props.title}
          </Label>
          <Label tint={colour.second} centred>
            {props.body}
          </Label>
          <Button label={props.keepLabel} onPress={props.onKeep} />
          <Button
            look="danger"
            label={props.destroyLabel}
            onPress={props.onDestroy}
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
