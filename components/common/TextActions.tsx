import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Row } from './Row';
import { useCompact } from './useCompact';

interface Props {
  /**
   * Copy and Save get it without the space that a pause leaves at its end. A
   * function is read at the tap, and must give text whenever `canClear` is set.
   */
  readonly text: string | (() => string);
  readonly canClear: boolean;
  readonly onClear: () => void;
  readonly onCopy: (text: string) => void;
  readonly onSave: (text: string) => void;
}

/** Clear, Copy and Save message, under decoded text. */
export function TextActions(props: Props): ReactElement {
  const { t } = useTranslation();
  const compact = useCompact();
  const { text } = props;
  const read = (): string => (typeof text === 'string' ? text : text()).trim();
  const empty = typeof text === 'string' ? read() === '' : !props.canClear;
  const actions = [
    ['clear', 'close', props.onClear, !props.canClear],
    ['copy', 'copy-outline', () => props.onCopy(read()), empty],
    ['saveMessage', 'bookmark-outline', () => props.onSave(read()), empty],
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
