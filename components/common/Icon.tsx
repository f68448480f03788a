import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** Ionicons, and two of our own that it lacks. */
export type IconName = keyof typeof Ionicons.glyphMap | 'vibrate' | 'dot-dash';

interface Props {
  readonly name: IconName;
  readonly tint: string;
  readonly size?: number;
}

function Drawing({ name, tint, size }: Required<Props>): ReactElement {
  if (name !== 'vibrate' && name !== 'dot-dash') {
    return <Ionicons name={name} color={tint} size={size} />;
  }
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={tint}
      strokeLinecap="round"
    >
      {name === 'vibrate' ? (
        <>
          <Rect x={8} y={4} width={8} height={16} rx={2} strokeWidth={2} />
          <Path
            d="M4.5 8v8M19.5 8v8M1.5 10.5v3M22.5 10.5v3"
            strokeWidth={1.6}
          />
        </>
      ) : (
        <Path d="M4 12h.01M12 12h8" strokeWidth={5} />
      )}
    </Svg>
  );
}

/** Decoration only: the control round it carries the label. */
export function Icon({ name, tint, size = 22 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Drawing name={name} tint={tint} size={size} />
    </View>
  );
}
