import { isToken, type Token } from './table';

/** What can be sent: a token, or the space between two words. */
export type Sendable = Token | ' ';

/** One place in copied text. Null is a pattern that is not in the table. */
export type Sign = Sendable | null;

/** How an unknown pattern is printed. */
export const UNKNOWN_MARK = '?';

export function textOf(signs: readonly Sign[]): string {
  return signs.map((sign) => sign ?? UNKNOWN_MARK).join('');
}

/** Reads text that the app itself wrote. `typedText.ts` reads people's. */
export function signsOf(text: string): Sendable[] {
  const parts: string[] = text.match(/<[A-Z]+>|./g) ?? [];
  return parts.filter(
    (part): part is Sendable => part === ' ' || isToken(part),
  );
}
