import { wpmAt } from '@/core/morse/timing';

import { adviceOn } from './advice';
import { createChannel, type Channel } from './channel';
import { chooseLetters, type Chosen } from './choice';
import { createSpectrogram, HOP_MS, type Spectrogram } from './dsp/spectrogram';
import { createMeter, type Meter } from './meter';
import { SILENCE_DB, type Reading } from './reading';
import { demandsAt, SENSITIVITY, stepOf } from './sensitivity';
import { dotMsOf, GAP, WORD_GAP } from './timing/fist';
import { createSelection } from './track/selection';
import { BLANK_COPY, reusing, withLetters } from './transcript';

export type { Reading } from './reading';

interface DecoderOptions {
  /** In hertz, from 4000 to 384000. Any other throws a RangeError. */
  readonly sampleRate: number;
  readonly sensitivity?: number;
}

export interface Decoder {
  /** Takes mono samples from -1 to 1, in chunks of any size. */
  push(samples: Float32Array): void;
  /** A higher setting also prints the Morse that the lower one held back. */
  setSensitivity(sensitivity: number): void;
  /** Closes the last letter. More sound may follow, as a new word. */
  stop(): void;
  /** Forgets the text and the symbols, but keeps the pitch and the speed. */
  clear(): void;
  read(): Reading;
}

/** Letters that ended longer ago than this are settled, and never change. */
const REVISABLE_MS = 6500;
const IDLE_MS = 10_000;
const TOO_FAST_WPM = 27;
/** This much silence takes the last sound through every stage. */
const FLUSH_SECONDS = 0.3;

/** All that lasts from one start to the next. Its times count from that start. */
interface Run {
  readonly spectra: Spectrogram;
  readonly meter: Meter;
  readonly select: () => Channel[];
  channels: readonly Channel[];
  /** The printed letters that are not settled yet. None began before `fromMs`. */
  revisable: readonly Chosen[];
  fromMs: number;
  /** Those that the meter draws, settled or not. */
  traced: readonly Chosen[];
  /** When the last letter that is no longer revisable ended, or 0. */
  heardMs: number;
  stopped: boolean;
}

function samePrint(a: readonly Chosen[], b: readonly Chosen[]): boolean {
  const same = ({ letter, gapAfter }: Chosen, i: number): boolean =>
    letter === b[i].letter && gapAfter === b[i].gapAfter;
  return a.length === b.length && a.every(same);
}

export function createDecoder({
  sampleRate,
  sensitivity = SENSITIVITY.default,
}: DecoderOptions): Decoder {
  let step = stepOf(sensitivity);
  let lastSettled: Chosen | undefined;
  let settled = BLANK_COPY;
  let shown = BLANK_COPY;
  let run = startRun();
  let reading: Reading | null = null;

  const nowMs = (): number => run.spectra.hops * HOP_MS;
  const latest = (): Chosen | undefined => run.revisable.at(-1) ?? lastSettled;
  const heardMs = (): number =>
    run.revisable.at(-1)?.letter.endMs ?? run.heardMs;
  const dotMs = (chosen = latest()): number | undefined =>
    chosen && dotMsOf(chosen.letter.fist);

  function startRun(): Run {
    const spectra = createSpectrogram(sampleRate);
    return {
      spectra,
      meter: createMeter(spectra),
      select: createSelection(spectra, (tracker, fromHop) =>
        createChannel(spectra, tracker, fromHop, dotMs()),
      ),
      channels: [],
      revisable: [],
      traced: [],
      heardMs: 0,
      fromMs: -Infinity,
      stopped: false,
    };
  }

  function settle(beforeMs: number): void {
    // The last letter waits for the end of its word, whose space it brings.
    const old = run.revisable.filter(
      ({ letter, gapAfter }, index, all) =>
        letter.endMs < beforeMs &&
        (gapAfter >= WORD_GAP || (gapAfter > GAP && index < all.length - 1)),
    );
    if (old.length === 0) return;
    settled = withLetters(settled, old, demandsAt(step).line);
    lastSettled = old.at(-1);
    run.fromMs = run.heardMs = settled.endMs;
    run.revisable = run.revisable.slice(old.length);
  }

  function revise(): void {
    const chosen = chooseLetters(run.channels, step, run.fromMs);
    if (!samePrint(chosen, run.revisable)) {
      const { line } = demandsAt(step);
      shown = reusing(shown, withLetters(settled, chosen, line));
    }
    run.revisable = run.traced = chosen;
    reading = null;
  }

  function onBlock(): void {
    const channels = run.select();
    channels.forEach((channel) => channel.advance(false));
    run.channels.forEach(
      (channel) => channels.includes(channel) || channel.advance(true),
    );
    // A closed channel stays until its letters are settled.
    run.channels = [
      ...new Set([...channels, ...run.revisable.map(({ channel }) => channel)]),
    ];
    revise();
    settle(nowMs() - REVISABLE_MS);
    run.meter.update(
      run.revisable.at(-1)?.channel ?? channels.at(0),
      demandsAt(step).line,
    );
  }

  function snapshot(): Reading {
    const { spectra, channels, meter, traced } = run;
    const trace = meter.trace(
      traced.flatMap(({ letter }) => letter.marks),
      traced.at(-1)?.channel.soundingFromMs ?? Infinity,
    );
    const wpm = wpmAt(dotMs() ?? Infinity);
    const idle = nowMs() - heardMs() >= IDLE_MS;
    return {
      lines: shown.lines,
      text: shown.text,
      symbols: shown.symbols,
      wpm: wpm || null,
      pitchHz: latest()?.pitchHz ?? null,
      tooFast: !idle && heardMs() > 0 && wpm >= TOO_FAST_WPM,
      idle,
      ...adviceOn(spectra, channels, step),
      levelDb: trace.at(-1)?.levelDb ?? SILENCE_DB,
      thresholdDb: trace.at(-1)?.thresholdDb ?? SILENCE_DB,
      trace,
    };
  }

  return {
    push(samples) {
      if (run.stopped) {
        settled = { ...settled, endMs: settled.endMs - nowMs() };
        run = startRun();
      }
      run.spectra.push(samples, onBlock);
    },
    setSensitivity(next) {
      if (stepOf(next) < step) settle(Infinity);
      step = stepOf(next);
      revise();
      if (run.stopped) settle(Infinity);
    },
    stop() {
      if (run.stopped) return;
      run.stopped = true;
      run.spectra.push(
        new Float32Array(Math.ceil(FLUSH_SECONDS * sampleRate)),
        () => run.channels.forEach((channel) => channel.advance(false)),
      );
      run.channels.forEach((channel) => channel.advance(true));
      revise();
      settle(Infinity);
    },
    clear() {
      lastSettled = latest();
      run.heardMs = heardMs();
      settled = shown = BLANK_COPY;
      run.revisable = [];
      run.fromMs = nowMs();
      reading = null;
    },
    read: () => (reading ??= snapshot()),
  };
}
