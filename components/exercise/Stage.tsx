import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** How tall a large character's line is, for its size. */
export const LINE_HEIGHT = 1.15;

export interface Room {
  readonly width: number;
  readonly height: number;
}

/** Drawn unseen until the first layout, so that a screen reader has it at once. */
const UNMEASURED: Room = { width: 200, height: 100 };

interface Props {
  readonly children: (room: Room) => ReactNode;
}

/** The room that a prompt has left between its card's fixed rows. */
export function Stage({ children }: Props): ReactElement {
  const [room, setRoom] = useState<Room | null>(null);
  return (
    <View
      style={styles.stage}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => height > 0 && setRoom({ width, height })}
    >
      <View style={[styles.content, !room && styles.unmeasured]}>
        {children(room ?? UNMEASURED)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android loses every finger if the view under a resting thumb goes away.
  stage: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unmeasured: { opacity: 0 },
});
