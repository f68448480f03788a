import * as fc from 'fast-check';

import { decode } from '@/scripts/decodeSound';
import { renderPcm } from '@/core/tone/synthesis';

import { codeOf, glyphOfEachMark } from './glyphs';
import { readMessage, textOfGlyphs, textToSave } from './message';
import { tokenOf, TOKENS } from './table';
import { codeSpans, endOf, paceAt } from './timing';
import { writeMorse } from './writtenMorse';

const glyphsIn = (typed) => readMessage(typed).glyphs;
const sent = (typed) =>
  codeOf(glyphsIn(typed))
    .map((pattern) => (pattern === '/' ? ' ' : (tokenOf(pattern) ?? '#')))
    .join('');
const struck = (typed) =>
  glyphsIn(typed)
    .filter(({ kind }) => kind === 'unsupported')
    .map(({ text }) => text);

const word = fc
  .array(fc.constantFrom(...TOKENS), { minLength: 1, maxLength: 6 })
  .map((tokens) => tokens.join(''));
/** Text of nothing but full stops, hyphens and slashes is itself written Morse. */
const texts = (maxLength) =>
  fc
    .array(word, { minLength: 1, maxLength })
    .map((words) => words.join(' '))
    .filter((text) => /[^-./ ]/.test(text));

describe('typed and pasted text', () => {
  it.each([
    ['sos', 'SOS', []],
    ['N 47 12.345', 'N 47 12.345', []],
    ['g4abc/p', 'G4ABC/P', []],
    ['/', '/', []],
    ['  a \r\n\t b\u00a0c\u3000', 'A B C', []],
    ['“it’s” – so — ‘long’…', `"IT'S" - SO - 'LONG'...`, []],
    ['47°12′30″', `4712'30"`, ['°']],
    ['Señor Sen\u0303or ÉÅü Việt', 'SENOR SENOR EAU VIET', []],
    ['Łódź Tromsø ışık', 'LODZ TROMSO ISIK', []],
    ['ﬁne ＳＯＳ！', 'FINE SOS!', []],
    ['aß# m² 5º й', 'A M 5', ['ß', '#', '²', 'º', 'й']],
    ['a 👍🏽 b', 'A B', ['👍🏽']],
    ['👨‍👩‍👧 1️⃣', '', ['👨‍👩‍👧', '1️⃣']],
    ['\ufeffs\u200bo\u00ads\u200d\u001a', 'SOS', []],
    ['\x1b[32mok\x1b[0m', 'OK', []],
    ['   ', '', []],
    ['73<sk> <SOS>', '73<SK> <SOS>', []],
    ['<AR><bt><Kn>', '+=(', []],
    ['<b> <xy> <SK', 'B XY SK', ['<', '>', '<', '>', '<']],
  ])('plays %j as %j', (typed, played, skipped) => {
    expect([sent(typed), struck(typed)]).toEqual([played, skipped]);
    expect(readMessage(typed).written).toBe(false);
  });

  it('makes clean code of anything, with a glyph for each mark', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        (typed) => {
          const glyphs = glyphsIn(typed);
          expect(writeMorse(glyphs)).toMatch(/^([.-]+(( | \/ )[.-]+)*)?$/);
          expect(glyphOfEachMark(glyphs)).toHaveLength(
            codeSpans(codeOf(glyphs), paceAt(20)).length,
          );
        },
      ),
    );
  });
});

describe('written Morse', () => {
  it.each([
    ['... --- ...', 'SOS'],
    ['··· ––– •••', 'SOS'],
    ['… −−− …', 'SOS'],
    ['... ___ ...', 'SOS'],
    ['... ——— ...', 'SOS'],
    ['… —- …', 'SOS'],
    ['— —- .-. … .', 'MORSE'],
    ['— .', 'TE'],
    ['...---...', '<SOS>'],
    ['.- / -...', 'A B'],
    ['.-/-...', 'A B'],
    ['.- | -...', 'A B'],
    ['.-  -...', 'A B'],
    ['.-\r\n-...', 'A B'],
    ['.-\n-...', 'A B'],
    ['.-\t-...', 'A B'],
    ['\n / .- // \n -... /\n', 'A B'],
    ['\ufeff.-\u00a0-.\u200b..', 'AB'],
    ['.- ........ -...', 'A#B'],
  ])('reads %j as %j', (typed, text) => {
    expect([readMessage(typed).written, sent(typed)]).toEqual([true, text]);
  });

  it('keeps a group that is no character in its place, apart from a question mark', () => {
    expect(glyphsIn('........ ..--..')).toEqual([
      { kind: 'unknown', text: '?', pattern: '........' },
      { kind: 'token', text: '?', pattern: '..--..' },
    ]);
  });

  it('names the character that keeps it from being read', () => {
    expect(
      ['... --- ...!', 'Wait...... what?', '... ---'].map(
        (typed) => readMessage(typed).stray,
      ),
    ).toEqual(['!', null, null]);
  });

  it('is written with plain dots, hyphens and slashes', () => {
    expect(writeMorse(glyphsIn(' Hi # é/ '))).toBe('.... .. / . -..-.');
  });

  it('gives back any text, in any spelling', () => {
    const spellings = fc.record({
      '.': fc.constantFrom(...'.·•'),
      '-': fc.constantFrom(...'-–−_—'),
      ' / ': fc.constantFrom(' / ', '/', ' | ', '\n', '\r\n', '  ', '       '),
    });
    fc.assert(
      fc.property(
        texts(10),
        spellings,
        fc.boolean(),
        (text, spelling, ellipses) => {
          const spelt = writeMorse(glyphsIn(text)).replace(
            /[.-]| \/ /g,
            (part) => spelling[part],
          );
          const pasted = ellipses ? spelt.replaceAll('...', '…') : spelt;
          expect(textOfGlyphs(glyphsIn(pasted))).toBe(text);
        },
      ),
    );
  });

  it('gives back any text that autocorrect left a hyphen in', () => {
    fc.assert(
      fc.property(texts(10), (text) => {
        const pasted = writeMorse(glyphsIn(text))
          .replaceAll('--', '—')
          .replaceAll('...', '…');
        fc.pre(pasted.includes('-'));
        expect(textOfGlyphs(glyphsIn(pasted))).toBe(text);
      }),
    );
  });
});

describe('the limit', () => {
  it('counts written Morse as its text, so that the longest message pastes back and saves', () => {
    const text = ','.repeat(500);
    const written = writeMorse(glyphsIn(text));
    expect(readMessage(written).length).toBe(500);
    expect(textToSave(written, readMessage(written))).toBe(text);
    expect(readMessage(`${written} .`)).toMatchObject({
      length: 501,
      glyphs: [],
    });
  });

  it('saves written Morse as it was typed, where it fits or its text would lose a group', () => {
    for (const typed of ['... --- ...', '........ '.repeat(56)])
      expect(textToSave(typed, readMessage(typed))).toBe(typed);
  });

  it.each([
    ['a megabyte', 'e'.repeat(2 ** 20)],
    ['a megabyte of Morse', '. '.repeat(2 ** 19)],
    ['one endless group', '.'.repeat(501)],
    ['a pile of accents', `e${'\u0301'.repeat(20_000)}`],
    ['a smaller pile', `e${'\u0301'.repeat(600)}`],
  ])('refuses %s', (_, typed) => {
    const { length, glyphs } = readMessage(typed);
    expect(length).toBeGreaterThan(500);
    expect(glyphs).toEqual([]);
  });
});

describe('sound', () => {
  function throughDecoder(text, wpm) {
    const sampleRate = 16_000;
    const spans = codeSpans(codeOf(glyphsIn(text)), paceAt(wpm), 150);
    const voice = { toneStyle: 'sine', frequencyHz: 600 };
    const pcm = renderPcm(spans, endOf(spans.at(-1)) + 80, voice, sampleRate);
    const samples = new Float32Array(pcm).map((value) => value / 32_768);
    return decode({ samples, sampleRate }).text;
  }

  it('carries every token', () => {
    const text = TOKENS.join('');
    expect(throughDecoder(text, 25)).toBe(text);
  });

  // Alone, "T" is "E" at a third of the speed, so a first word sets the speed.
  it('carries any text', () => {
    fc.assert(
      fc.property(texts(2), fc.integer({ min: 10, max: 25 }), (text, wpm) => {
        expect(throughDecoder(`DE ${text}`, wpm)).toBe(`DE ${text}`);
      }),
      { numRuns: 15 },
    );
  });
});
