import * as fc from 'fast-check';

import { signsOf, textOf } from './signs';
import { patternOf, tokenOf, TOKENS } from './table';
import { endOf, lengthOf, paceAt } from './timing';
import { textSpans } from '@/test/textSpans';
import { EMPTY_TRANSCRIPT, transcribe } from './transcript';

const gaps = (spans) =>
  spans.slice(1).map((span, i) => Math.round(span.startMs - endOf(spans[i])));

describe('the table', () => {
  it('matches the international code, read off its tree row by row', () => {
    const rows = [
      'ET',
      'IANM',
      'SURWDKGO',
      'HVF?L?PJBXCYZQ??',
      '54<SN>3???2<AS>?+????16=/??<KA>(?7???8?90',
    ];
    rows.forEach((row, depth) =>
      signsOf(row).forEach((char, index) => {
        const bits = index.toString(2).padStart(depth + 1, '0');
        expect(tokenOf(bits.replaceAll('0', '.').replaceAll('1', '-'))).toBe(
          char === '?' ? null : char,
        );
      }),
    );
    expect(TOKENS.map((char) => tokenOf(patternOf(char)))).toEqual(TOKENS);
  });
});

describe('timing', () => {
  it('sends SOS at 20 WPM as 9 tones in 1620 ms', () => {
    const spans = textSpans('SOS', paceAt(20));
    expect([spans.length, lengthOf(spans)]).toEqual([9, 1620]);
  });

  it('spaces letters by 3 dots and words by 7', () => {
    expect(gaps(textSpans('EE E', paceAt(20)))).toEqual([180, 420]);
  });

  it.each([
    [15, [793, 1849]],
    [20, [891, 2078]],
  ])(
    'stretches Farnsworth gaps at %i WPM, and not the tones',
    (wpm, expected) => {
      const spans = textSpans('EE E', paceAt(wpm, 8));
      expect(gaps(spans)).toEqual(expected);
      expect(spans[0].durationMs).toBe(1200 / wpm);
    },
  );

  it.each([5, 7, 8])('never shortens a gap for Farnsworth at %i WPM', (wpm) => {
    expect(paceAt(wpm, 8)).toEqual(paceAt(wpm));
  });
});

describe('symbols to text', () => {
  const read = (symbols) =>
    textOf([...symbols].reduce(transcribe, EMPTY_TRANSCRIPT).signs);

  it('reads letters, words and unknown patterns', () => {
    expect(read('.- -.../........ ')).toBe('AB ?');
  });

  it('never leads with a space or doubles one', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...'.- /')), (symbols) => {
        expect(read(symbols)).not.toMatch(/^ | {2}/);
      }),
    );
  });
});
