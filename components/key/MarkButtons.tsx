import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/common/Tappable';
import type { MorseMark } from '@/core/morse/table';

import { keyStyles } from './keyStyles';
import { MarkFace } from './MarkFace';

interface Props {
  readonly onMark: (mark: MorseMark) => void;
  readonly disabled?: boolean;
}

/** Keying with no holds and no time limits. */
export function MarkButtons({ onMark, disabled }: Props): ReactElement {
  return (
    <View style={keyStyles.pair}>
      {(['.', '-'] as const).map((mark) => (
        <Tappable
          key={mark}
          disabled={disabled}
          onPress={() => onMark(mark)}
          style={keyStyles.plate}
        >
          <MarkFace mark={mark} />
        </Tappable>
      ))}
    </View>
  );
}
