import * as v from 'valibot';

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
