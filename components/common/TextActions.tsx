import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Row } from './Row';
import { useCompact } from './useCompact';

interface Props {
  /** Copy and Save get it without the space that a pause leaves at its end. */
  readonly text: string;
  readonly canClear: boolean;
  readonly onClear: () => void;
  readonly onCopy: (text: string) => void;
  readonly onSave: (text: string) => void;
}

/** Clear, Copy and Save message, under decoded text. */
export function TextActions(props: Props): ReactElement {
  const { t } = useTranslation();
  const compact = useCompact();
  const text = props.text.trim();
  const actions = [
    ['clear', 'close', props.onClear, !props.canClear],
    ['copy', 'copy-outline', () => props.onCopy(text), text === ''],
    ['saveMessage', 'bookmark-outline', () => props.onSave(text), text === ''],
  ] as const;
  return (
    <Row>
      {actions.map(([label, icon, onPress, disabled]) => (
        <Button
          key={label}
          small
          look="quiet"
          label={t(label)}
          icon={compact ? undefined : icon}
          onPress={onPress}
          disabled={disabled}
          style={{ flexGrow: 1, flexShrink: 1 }}
        />
      ))}
    </Row>
  );
}
