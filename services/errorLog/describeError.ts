const MOST_CHARACTERS = 300;
const MOST_CAUSES = 3;
const MOST_FRAMES = 3;

/** From the first quotation mark to the last, or to the end if it is never closed. */
const QUOTED = /(^|\W)["'`“‘«](?:[^]*["'`”’»](?!\w)|[^]*)/;
/** A file's name may hold spaces, so a path runs on to a colon or its line's end. */
const PATH = /(^|[\s(=])(?:\w+:)*\/.*?(?=: |$)/gm;
const FRAME = /^ +at (?:async |new )?([\w$.<>]+) \(/gm;

/** Libraries quote the input that they refuse, and name the file that they cannot open. */
function withoutUserText(message: string): string {
  const whole = message.length <= MOST_CHARACTERS;
  return (whole ? message : `${message.slice(0, MOST_CHARACTERS)} "`)
    .replace(QUOTED, '$1…')
    .replace(PATH, '$1<file>')
    .replace(/\s+/g, ' ');
}

/** An error's kind, code, message, callers and causes, on one line. */
export function describeError(error: unknown, depth = 0): string {
  if (typeof error !== 'object' || error === null) {
    return withoutUserText(String(error));
  }
  const { name, code, message, stack, cause } = error as Partial<
    Error & { code: string | number }
  >;
  const callers = [...String(stack).matchAll(FRAME)]
    .slice(0, MOST_FRAMES)
    .map((frame) => frame[1]);
  return [
    name,
    code && `[${code}]`,
    message && withoutUserText(String(message)),
    callers.length > 0 && `(in ${callers.join(' < ')})`,
    cause && depth < MOST_CAUSES && `← ${describeError(cause, depth + 1)}`,
  ]
    .filter(Boolean)
    .join(' ');
}
