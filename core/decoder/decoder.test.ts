import { chanceFrom } from '@/bench/decoder/chance';
import { coldStartMs, letterDelayMs } from '@/bench/decoder/latency';
import { inRoom, record, type Take } from '@/bench/decoder/recording';
import { decode, stream, type Sound } from '@/scripts/decodeSound';
import { endOf, paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';
import { TONE_STYLES, type Voice } from '@/core/tone/styles';
import { renderPcm } from '@/core/tone/synthesis';

import { createDecoder, type Reading } from './decoder';

const SINE: Voice = { toneStyle: 'sine', frequencyHz: 600 };

/** Exactly what Playback would send, with no noise and no lead. */
function played(
  text: string,
  wpm: number,
  { voice = SINE, farnsworth = false, sampleRate = 16_000 } = {},
): Sound {
  const spans = textSpans(text, paceAt(wpm, farnsworth ? 8 : wpm));
  const pcm = renderPcm(
    spans,
    endOf(spans[spans.length - 1]) + 100,
    voice,
    sampleRate,
  );
  return {
    samples: new Float32Array(pcm).map((value) => value / 32_768),
    sampleRate,
  };
}

function inTurn(...takes: Take[]): Reading {
  const decoder = createDecoder({ sampleRate: 16_000 });
  for (const take of takes) stream(decoder, record(take));
  decoder.stop();
  return decoder.read();
}

/** PARIS twice at 15 WPM, with a word of that rhythm between. */
function withWord(wordMs: number[]): Sound {
  const paris = textSpans('PARIS', paceAt(15)).flatMap((span, i, spans) => [
    span.durationMs,
    spans[i + 1] ? spans[i + 1].startMs - endOf(span) : 560,
  ]);
  return record({
    text: '',
    wpm: 15,
    rhythmMs: [...paris, ...wordMs, 560, ...paris],
  });
}

describe('reading a sender', () => {
  it('reads PARIS at 15 WPM across a room', () => {
    const { text, wpm, pitchHz, symbols } = decode(inRoom('PARIS', 15));
    expect(text).toBe('PARIS');
    expect(Math.abs(wpm! - 15)).toBeLessThan(1);
    expect(Math.abs(pitchHz! - 600)).toBeLessThan(5);
    expect(symbols.join('')).toBe('.--. .- .-. .. ... /');
  });

  it.each(
    TONE_STYLES.flatMap((style) => [
      [style, false] as const,
      [style, true] as const,
    ]),
  )('reads our own %s tone, Farnsworth %s', (toneStyle, farnsworth) => {
    const voice = { toneStyle, frequencyHz: 700 };
    expect(decode(played('CQ DE K7X', 20, { voice, farnsworth })).text).toBe(
      'CQ DE K7X',
    );
  });

  it.each([10, 12, 15, 25])(
    'reads Farnsworth at %d WPM as words, not letters',
    (wpm) => {
      expect(decode(played('PARIS IS', wpm, { farnsworth: true })).text).toBe(
        'PARIS IS',
      );
    },
  );

  it.each([4000, 11_025, 44_100, 48_000, 96_000])(
    'takes %d Hz',
    (sampleRate) => {
      const { text, pitchHz } = decode(played('PARIS', 20, { sampleRate }));
      expect(text).toBe('PARIS');
      expect(pitchHz).toBeCloseTo(600, -1);
    },
  );

  it.each([200, 1015, 4500])('finds a tone of %d Hz', (hz) => {
    const { text, pitchHz } = decode(record({ text: 'PARIS', wpm: 20, hz }));
    expect(text).toBe('PARIS');
    expect(pitchHz).toBeCloseTo(hz, -1);
  });

  it.each(['MOM', 'TEST', 'CQ', 'K', 'HIS', '007'])(
    'has %s whole from a cold start',
    (text) => {
      for (const wpm of [5, 15, 25]) {
        expect(decode(inRoom(text, wpm, { leadSeconds: 0.1 })).text).toBe(text);
      }
    },
  );

  it('follows a buzzer whose pitch differs from mark to mark', () => {
    expect(
      decode(record({ text: 'QX7 ZJ0', wpm: 15, hz: 3000, wander: 0.01 })).text,
    ).toBe('QX7 ZJ0');
  });

  it('follows a new sender on another pitch, speed and spacing', () => {
    const { text, pitchHz } = inTurn(
      { text: 'CQ DE K7X', wpm: 20, hz: 600, tailSeconds: 0.5 },
      {
        text: 'W1AW HERE',
        wpm: 12,
        hz: 900,
        overallWpm: 8,
        leadSeconds: 0.2,
      },
    );
    expect(text).toBe('CQ DE K7X W1AW HERE ');
    expect(pitchHz).toBeCloseTo(900, -1);
  });

  it('learns the spacing afresh after a pause', () => {
    const { text } = inTurn(
      { text: 'PARIS PARIS', wpm: 15, tailSeconds: 4 },
      { text: 'SLOW NOW', wpm: 15, overallWpm: 8 },
    );
    expect(text).toBe('PARIS PARIS SLOW NOW ');
  });

  it('reads a pattern that is not in the table as "?"', () => {
    const dots = Array.from({ length: 8 }, (_, i) => ({
      startMs: 500 + 160 * i,
      durationMs: 80,
    }));
    const pcm = renderPcm(dots, 2500, SINE, 16_000);
    const samples = new Float32Array(pcm).map((value) => value / 32_768);
    expect(decode({ samples, sampleRate: 16_000 }).text).toBe('?');
  });
});

describe('speed', () => {
  it.each([5, 8, 12, 18, 25])(
    'is within 10%% at %d WPM, with no warning',
    (sent) => {
      const sound = inRoom('PARIS 73', sent);
      const decoder = createDecoder(sound);
      let warned = false;
      stream(decoder, sound, () => (warned ||= decoder.read().tooFast));
      expect(Math.abs(decoder.read().wpm! / sent - 1)).toBeLessThan(0.1);
      expect(warned).toBe(false);
    },
  );

  it.each([30, 40])('warns at %d WPM and goes on decoding', (wpm) => {
    expect(decode(played('PARIS 73', wpm))).toMatchObject({
      text: 'PARIS 73',
      tooFast: true,
    });
  });

  it('takes TTT at 15 WPM for that, not for S at 5', () => {
    expect(decode(record({ text: 'TTT', wpm: 15 })).text).toBe('TTT');
  });

  it('takes the same sound for S after a sender at 5 WPM', () => {
    const { text } = inTurn(
      { text: 'PARIS', wpm: 5, tailSeconds: 8 },
      { text: 'TTT', wpm: 15 },
    );
    expect(text).toBe('PARIS S ');
  });

  it.each([5, 25])(
    'shows a letter within 300 ms of its closing gap at %d WPM',
    (wpm) => {
      expect(letterDelayMs(wpm)).toBeLessThanOrEqual(300);
    },
  );

  it('shows the first letter within 3 s at 15 WPM', () => {
    expect(coldStartMs()).toBeLessThanOrEqual(3000);
  });
});

describe('the text', () => {
  it('gets its last letter from silence alone', () => {
    const sound = inRoom('PARIS', 15, { tailSeconds: 0.4 });
    const decoder = createDecoder(sound);
    stream(decoder, sound);
    expect(decoder.read().text.trim()).toBe('PARIS');
  });

  it('gets its last letter from Stop, and a new word after it', () => {
    const sound = record({
      text: 'PARIS',
      wpm: 15,
      leadSeconds: 0.1,
      tailSeconds: 0.02,
    });
    const decoder = createDecoder(sound);
    stream(decoder, sound);
    expect(decoder.read().text).toBe('PARI');
    decoder.stop();
    expect(decoder.read().text).toBe('PARIS ');
    stream(decoder, sound);
    decoder.stop();
    expect(decoder.read().text).toBe('PARIS PARIS ');
  });

  it('is cleared without losing the pitch or the speed', () => {
    const sound = inRoom('PARIS', 8);
    const decoder = createDecoder(sound);
    stream(decoder, sound);
    const { wpm, pitchHz } = decoder.read();
    decoder.clear();
    expect(decoder.read()).toMatchObject({
      text: '',
      symbols: [],
      wpm,
      pitchHz,
    });
    // Two marks would not be enough from a new sender.
    stream(decoder, inRoom('A', 8));
    expect(decoder.read().text).toBe('A ');
  });

  it('is never revised more than 8 s back, even in noise', () => {
    const sound = record(
      {
        text: 'THE QUICK BROWN FOX JUMPS',
        wpm: 15,
        snrDb: -10,
        hand: { jitter: 0.1 },
      },
      chanceFrom(3),
    );
    const decoder = createDecoder(sound);
    const texts: string[] = [];
    const lengths: number[] = [];
    stream(decoder, sound, () => {
      texts.push(decoder.read().text);
      lengths.push(decoder.read().text.length);
    });
    const final = texts[texts.length - 1];
    expect(final.length).toBeGreaterThan(15);
    texts.slice(80).forEach((text, i) => {
      const old = Math.min(...lengths.slice(i, i + 80)) - 1;
      expect(text.slice(0, Math.max(0, old))).toBe(
        final.slice(0, Math.max(0, old)),
      );
    });
  });

  it('starts a new line after a long pause, and leaves the old one as it is', () => {
    const decoder = createDecoder({ sampleRate: 16_000 });
    stream(decoder, record({ text: 'CQ DE', wpm: 20, tailSeconds: 7 }));
    const { lines } = decoder.read();
    stream(decoder, record({ text: '', wpm: 20, tailSeconds: 0 }));
    expect(decoder.read().lines).toBe(lines);
    stream(decoder, record({ text: 'K7X', wpm: 20 }));
    const [first, second] = decoder.read().lines;
    expect(first).toBe(lines[0]);
    expect(second.map(({ sign }) => sign).join('')).toBe('K7X ');
  });

  it('marks as unsure only the letter whose mark is neither dot nor dash', () => {
    const { lines } = decode(withWord([80, 80, 140, 80, 240]));
    expect(lines[0].map(({ unsure }) => Number(unsure)).join('')).toBe(
      '00000010000000',
    );
  });

  it('leaves a "?" for a word that cannot be read', () => {
    const scrawl = [
      35, 40, 420, 30, 130, 50, 150, 25, 600, 60, 45, 30, 330, 45, 170, 30, 500,
    ];
    expect(decode(withWord(scrawl)).text).toMatch(/^PARIS \?+ PARIS$/);
  });

  it('goes idle after 10 s without Morse, and wakes with it', () => {
    const decoder = createDecoder({ sampleRate: 16_000 });
    const idleAfter = (take: Partial<Take>): boolean => {
      stream(decoder, record({ text: '', wpm: 15, leadSeconds: 0, ...take }));
      return decoder.read().idle;
    };
    expect(idleAfter({ tailSeconds: 9.9 })).toBe(false);
    expect(idleAfter({ tailSeconds: 0.2 })).toBe(true);
    expect(idleAfter({ text: 'CQ', tailSeconds: 9.8 })).toBe(false);
    expect(idleAfter({ tailSeconds: 0.4 })).toBe(true);
  });
});
