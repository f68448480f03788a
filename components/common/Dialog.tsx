import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colour, space } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Label } from './Label';
import { useCompact } from './useCompact';

interface FrameProps {
  readonly title: string;
  /** Android's Back, and the Escape key. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** A card over the screen. The system's alert does not exist on web. */
export function DialogFrame({
  title,
  onDismiss,
  children,
}: FrameProps): ReactElement {
  const compact = useCompact();
  const { top, bottom } = useSafeAreaInsets();
  const paddingVertical = Math.max(top, bottom, space.sm);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.middle, { paddingVertical }]}
      >
        <Card style={[styles.card, compact && styles.tight]}>
          <Label role="heading" kind={compact ? 'heading' : 'title'} centred>
            {title}
          </Label>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

interface Props {
  readonly words: Readonly<
    Record<'title' | 'body' | 'keep' | 'destroy', string>
  >;
  readonly onKeep: () => void;
  readonly onDestroy: () => void;
  /** Going ahead loses nothing, so its button is not red. */
  readonly harmless?: boolean;
  /** Shown above the buttons. */
  readonly children?: ReactNode;
}

export function DialogQuestion({
  words,
  onKeep,
  onDestroy,
  harmless,
  children,
}: Props): ReactElement {
  return (
    <>
      <Label tint={colour.second} centred>
        {words.body}
      </Label>
      {children}
      <Button label={words.keep} onPress={onKeep} />
      <Button
        look={harmless ? 'secondary' : 'danger'}
        label={words.destroy}
        onPress={onDestroy}
      />
    </>
  );
}

/** Asks before something is lost. */
export function Dialog(props: Props): ReactElement {
  return (
    <DialogFrame title={props.words.title} onDismiss={props.onKeep}>
      <DialogQuestion {...props} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colour.scrim },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    padding: space.xl,
    gap: space.lg,
  },
  tight: { padding: space.lg, gap: space.md },
});
