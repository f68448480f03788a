import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Label } from '@/components/common/Label';
import { PatternBars } from '@/components/common/SpanBars';
import type { MorseMark } from '@/core/morse/table';
import { colour } from '@/theme';

import { keyStyles } from './keyStyles';

/** A dot or a dash, drawn and named. */
export function MarkFace({ mark }: { readonly mark: MorseMark }): ReactElement {
  const { t } = useTranslation('key');
  return (
    <View style={keyStyles.face}>
      <PatternBars
        char={mark === '.' ? 'E' : 'T'}
        dot={18}
        tint={colour.earned}
      />
      <Label kind="heading" tight>
        {t(mark === '.' ? 'dot' : 'dash')}
      </Label>
    </View>
  );
}
