import * as v from 'valibot';

import { isLocalDate, type LocalDate } from '@/core/course/calendar';
import { TOKENS, type Token } from '@/core/morse/table';

import { within, type Range } from './range';

/** A field that mends itself: whatever was stored, it gives a usable value. */
export type Field<Value> = v.GenericSchema<unknown, Value>;

export function ranged(range: Range): Field<number> {
  const nearest = v.transform((value: number) => within(range, value));
  return v.fallback(v.pipe(v.number(), nearest), range.initial);
}

export const count: Field<number> = ranged({
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
  step: 1,
  initial: 0,
});

export const text: Field<string> = v.fallback(v.string(), '');

export function choice<const Option extends string>(
  options: readonly Option[],
  initial: NoInfer<Option>,
): Field<Option> {
  return v.fallback(v.picklist(options), initial);
}

/** SQLite has no booleans, and returns 0 or 1. */
export function flag(initial: boolean): Field<boolean> {
  const stored = v.union([v.boolean(), v.picklist([0, 1])]);
  return v.fallback(v.pipe(stored, v.toBoolean()), initial);
}

/** Null when it is missing or unreadable. */
export function orNull<Value>(field: Field<Value>): Field<Value | null> {
  return v.fallback(v.nullish(field, null), null);
}

/** From 0 to 1, and never rounded: 43 of 48 is not a pass. */
export const share: Field<number> = v.fallback(
  v.pipe(v.number(), v.toMinValue(0), v.toMaxValue(1)),
  0,
);

/** Has no fallback: a record that is keyed by a broken token is refused. */
export const token: Field<Token> = v.picklist(TOKENS);

/** Has no fallback either. */
export const localDate: Field<LocalDate> = v.custom<LocalDate>(isLocalDate);
