import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Keyboard } from '@/components/course/Keyboard';
import { charactersAt } from '@/core/course/curriculum';
import {
  DIGITS,
  LETTERS,
  PROSIGNS,
  PUNCTUATION,
  type Token,
} from '@/core/morse/table';

const SETS = [
  ['letters', LETTERS],
  ['digits', DIGITS],
  ['punctuation', PUNCTUATION],
  ['prosigns', PROSIGNS],
] as const;

const CHIP = { small: true, style: { flexGrow: 1 } } as const;

interface Props {
  readonly level: number;
  /** Null follows the level as it rises. */
  readonly picked: readonly Token[] | null;
  readonly onChange: (picked: readonly Token[] | null) => void;
}

export function CharacterPicker({
  level,
  picked,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('practice');
  const lit = picked ?? charactersAt(level);
  const hasAll = (set: readonly Token[]): boolean =>
    set.every((token) => lit.includes(token));
  const toggle = (set: readonly Token[]): void => {
    const others = lit.filter((token) => !set.includes(token));
    onChange(hasAll(set) ? others : [...others, ...set]);
  };
  return (
    <>
      <SectionTitle title={t('picked', { count: lit.length })} />
      <Row wraps>
        {SETS.map(([name, set]) => (
          <Button
            key={name}
            {...CHIP}
            look={hasAll(set) ? 'secondary' : 'quiet'}
            icon={hasAll(set) ? 'checkmark' : 'add'}
            label={t(`sets.${name}`)}
            spoken={t(hasAll(set) ? 'remove' : 'add', {
              set: t(`sets.${name}`),
            })}
            onPress={() => toggle(set)}
          />
        ))}
        <Button
          {...CHIP}
          look="quiet"
          label={t('myLevel')}
          onPress={() => onChange(null)}
        />
        <Button
          {...CHIP}
          look="quiet"
          label={t('none')}
          onPress={() => onChange([])}
        />
      </Row>
      <Keyboard
        picking
        label={t('characters')}
        lit={lit}
        onPress={(token) => toggle([token])}
      />
    </>
  );
}
