import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { useCompact } from '@/components/common/useCompact';
import { FIELD_LIMIT } from '@/core/morse/message';
import { MESSAGE_LIMIT } from '@/core/records/message';
import { colour, radius, space, type } from '@/theme';

interface Props {
  readonly text: string;
  readonly length: number;
  /** The last edit was too long for the field. */
  readonly refused: boolean;
  readonly onChange: (text: string) => void;
}

/**
 * The platform cuts a huge paste to this before it spends seconds laying it
 * out. What is left is still over the limit, so it is refused and never kept cut.
 */
const CUT_AT = FIELD_LIMIT + 100;

export function MessageField({
  text,
  length,
  refused,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('playback');
  const compact = useCompact();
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
        maxLength={CUT_AT}
        autoCorrect={false}
        // iOS's other keyboards turn a typed "--" into one long dash.
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        keyboardAppearance="dark"
        placeholder={t('placeholder')}
        placeholderTextColor={colour.quiet}
        value={text}
        onChangeText={onChange}
        style={[styles.field, compact && styles.short, over > 0 && styles.over]}
      />
      {(refused || over > 0) && (
        <Label role="alert" kind="detail" tint={colour.wrong}>
          {t(refused ? 'refused' : 'tooLong', { limit: MESSAGE_LIMIT, over })}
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
  short: { height: 68 },
  over: { borderColor: colour.wrong },
});
