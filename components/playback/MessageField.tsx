import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { MESSAGE_LIMIT } from '@/core/records/message';
import { colour, radius, space, type } from '@/theme';

interface Props {
  readonly text: string;
  readonly length: number;
  readonly onChange: (text: string) => void;
}

/** Has no `maxLength`, which would cut pasted text without a word. */
export function MessageField({ text, length, onChange }: Props): ReactElement {
  const { t } = useTranslation('playback');
  const over = length - MESSAGE_LIMIT;
  return (
    <>
      <Row>
        <Label kind="rowTitle" style={stretch}>
          {t('message')}
        </Label>
        <Label kind="detail" tint={over > 0 ? colour.wrong : colour.quiet}>
          {`${length}/${MESSAGE_LIMIT}`}
        </Label>
      </Row>
      <TextInput
        aria-label={t('message')}
        multiline
        autoCorrect={false}
        autoCapitalize="characters"
        keyboardAppearance="dark"
        placeholder={t('placeholder')}
        placeholderTextColor={colour.quiet}
        value={text}
        onChangeText={onChange}
        style={[styles.field, over > 0 && styles.over]}
      />
      {over > 0 && (
        <Label role="alert" kind="detail" tint={colour.wrong}>
          {t('tooLong', { limit: MESSAGE_LIMIT, over })}
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    ...type.body,
    height: 88,
    padding: space.md,
    textAlignVertical: 'top',
    color: colour.text,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colour.accentOutline,
    backgroundColor: colour.control,
  },
  over: { borderColor: colour.wrong },
});
