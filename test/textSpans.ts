import { signsOf } from '@/core/morse/signs';
import { messageSpans, type Pace, type Span } from '@/core/morse/timing';

/** The tones of text that is all in the table. */
export function textSpans(text: string, pace: Pace): Span[] {
  return messageSpans(signsOf(text), pace);
}
