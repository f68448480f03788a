import { signsOf } from '@/core/morse/signs';
import { patternOf, tokenOf } from '@/core/morse/table';
import { endOf, type Span } from '@/core/morse/timing';

/** Reads clean tones as a listener would, without their spaces. */
export function textOfTones(tones: readonly Span[], dotMs = 80): string {
  const marks = tones.map((tone, index) => {
    const parted =
      index > 0 && tone.startMs - endOf(tones[index - 1]) > 2 * dotMs;
    return (parted ? ' ' : '') + (tone.durationMs < 2 * dotMs ? '.' : '-');
  });
  return marks.join('').split(' ').map(tokenOf).join('');
}

export function patternsOf(text: string): string[] {
  return signsOf(text).flatMap((sign) => (sign === ' ' ? [] : patternOf(sign)));
}
