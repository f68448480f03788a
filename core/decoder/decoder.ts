import { textOf } from '@/core/morse/signs';
import { wpmAt } from '@/core/morse/timing';

import type { Band, Source, Tuning } from './band';
import { FLOOR_FRAMES } from './floor';
import { follow, hearStranger, type Following, type Scene } from './follower';
import { amplitudeOf } from './math';
import { createMeter } from './meter';
import { cleared, closed, EMPTY_NOTEBOOK, lastMarkOf } from './notebook';
import { FRAME_MS, SILENCE_DB, type Reading } from './reading';
import { SENSITIVITY, thresholdDbAt } from './sensitivity';
import { createLevelInput, createSampleInput } from './sources';
import { HISTORY_FRAMES } from './spectrogram';

export type { Reading } from './reading';

interface DecoderOptions {
  /** In hertz, from 8000 to 48000. */
  readonly sampleRate: number;
  readonly sensitivity?: number;
}

export interface Decoder {
  /** Takes mono samples from -1 to 1, in chunks of any size. */
  push(samples: Float32Array): void;
  /** Takes stored levels, one for every 20 ms, in place of samples. */
  pushLevels(levelsDb: ArrayLike<number>): void;
  /** Applies to the sound that follows. */
  setSensitivity(sensitivity: number): void;
  /** Closes the last letter. More sound may follow, as a new word. */
  stop(): void;
  /** Forgets the text and the symbols, but keeps the pitch and the speed. */
  clear(): void;
  read(): Reading;
}

/** The last seconds are read again this often: every 200 ms. */
const FRAMES_PER_TURN = 10;
const IDLE_MS = 10_000;
const TOO_FAST_WPM = 27;
/** For this long after its last mark, a sender holds the meter. */
const ACTIVE_MS = 3000;
/** The meter's pitch while there is no tone at all. */
const RESTING_HZ = 600;
const TURNS_PER_FAINT_CHECK = 7;
/** A signal is faint when a lower line finds this many times as many marks. */
const FAINT_FACTOR = 1.25;

/** Which pitch, by rank, is tried how. Each turn takes the next one. */
const AUDITIONS: readonly (readonly [number, Tuning['mode']])[] = [
  [0, 'narrow'],
  [1, 'narrow'],
  [0, 'wide'],
  [2, 'narrow'],
  [0, 'narrow'],
  [1, 'narrow'],
  [0, 'clicks'],
  [3, 'narrow'],
];

export function createDecoder({
  sampleRate,
  sensitivity = SENSITIVITY.default,
}: DecoderOptions): Decoder {
  const samplesIn = createSampleInput(sampleRate);
  const levelsIn = createLevelInput();
  const meter = createMeter();
  const lines = new Float32Array(HISTORY_FRAMES);
  let source: Source = samplesIn;
  let line = amplitudeOf(thresholdDbAt(sensitivity));
  let following: Following = { hearing: null, notebook: EMPTY_NOTEBOOK };
  let metered: Band | null = null;
  let copied: Reading['lines'] = [];
  let copiedText = '';
  let frames = 0;
  let auditions = 0;
  let faintUntilMs = 0;
  let reading: Reading | null = null;

  const nowMs = (): number => frames * FRAME_MS;
  const silentMs = (): number =>
    nowMs() - (lastMarkOf(following.notebook)?.endMs ?? 0);
  const active = (): boolean =>
    following.hearing !== null && silentMs() < ACTIVE_MS;

  function sceneNow(ended: boolean): Scene {
    const from = Math.max(0, frames - HISTORY_FRAMES);
    const oldest = from % HISTORY_FRAMES;
    const inOrder = new Float32Array(HISTORY_FRAMES);
    inOrder.set(lines.subarray(oldest));
    inOrder.set(lines.subarray(0, oldest), HISTORY_FRAMES - oldest);
    return { source, from, to: frames, line: inOrder, ended };
  }

  function nextRivals(pitches: readonly number[], count: number): Tuning[] {
    return Array.from(
      { length: count },
      () => AUDITIONS[auditions++ % AUDITIONS.length],
    )
      .filter(([rank]) => rank < pitches.length)
      .map(([rank, mode]) => ({ hz: pitches[rank], mode }));
  }

  /** Reads the likeliest pitch as the highest sensitivity would. */
  function checkFaint(scene: Scene, tuning: Tuning): void {
    const { hearing, notebook } = following;
    const lowest = amplitudeOf(thresholdDbAt(SENSITIVITY.max));
    const marks = hearing?.marks ?? [];
    if (
      marks.length > 0 &&
      marks.every(({ snrDb }) => amplitudeOf(snrDb) > line)
    )
      return;
    const lowered = {
      ...scene,
      line: new Float32Array(HISTORY_FRAMES).fill(lowest),
    };
    const found = hearStranger(
      lowered,
      tuning,
      notebook,
      notebook.fromMs,
    ).marks;
    const missed =
      line > lowest && found.length > FAINT_FACTOR * notebook.recent.length;
    faintUntilMs = missed ? found[found.length - 1].endMs + ACTIVE_MS : 0;
  }

  function takeTurn(): void {
    const scene = sceneNow(false);
    const pitches = source.pitches();
    following = follow(scene, following, nextRivals(pitches, 1));
    const { hearing } = following;
    const likeliest: Tuning = {
      hz: pitches[0] ?? hearing?.band.tuning.hz ?? RESTING_HZ,
      mode: 'narrow',
    };
    if (hearing && active()) {
      metered = hearing.band;
      meter.redraw(metered, scene.line);
    } else {
      metered = source.band(
        likeliest,
        { from: Math.max(0, frames - FLOOR_FRAMES), to: frames },
        1,
      );
    }
    if (
      pitches.length > 0 &&
      frames % (FRAMES_PER_TURN * TURNS_PER_FAINT_CHECK) === 0
    ) {
      checkFaint(scene, likeliest);
    }
  }

  function onFrame(): void {
    lines[frames % HISTORY_FRAMES] = line;
    metered ??= source.band(
      { hz: RESTING_HZ, mode: 'narrow' },
      { from: frames, to: frames + 1 },
      1,
    );
    meter.add(
      source.levelAt(metered, frames),
      line * metered.floor[metered.floor.length - 1],
    );
    reading = null;
    if (++frames % FRAMES_PER_TURN === 0) takeTurn();
  }

  function snapshot(): Reading {
    const { hearing, notebook } = following;
    const { shown, fist, known, recent } = notebook;
    const trace = meter.trace(
      [...known, ...recent],
      hearing && active() ? hearing.quietUntilMs : Infinity,
    );
    const wpm = fist && wpmAt(fist.dotMs);
    const idle = silentMs() >= IDLE_MS;
    const { signs } = shown.transcript;
    if (textOf(signs) !== copiedText) {
      copiedText = textOf(signs);
      copied = signs.length
        ? [signs.map((sign) => ({ sign, unsure: sign === null }))]
        : [];
    }
    const faint = nowMs() < faintUntilMs;
    return {
      lines: copied,
      advice: faint ? 'raise' : null,
      advisedSensitivity: faint ? SENSITIVITY.max : null,
      signs: shown.transcript.signs,
      text: textOf(shown.transcript.signs),
      symbols: shown.symbols,
      wpm,
      pitchHz: hearing?.band.tuning.hz || null,
      tooFast: !idle && wpm !== null && wpm >= TOO_FAST_WPM,
      idle,
      faint,
      levelDb: trace.at(-1)?.levelDb ?? SILENCE_DB,
      thresholdDb: trace.at(-1)?.thresholdDb ?? SILENCE_DB,
      trace,
    };
  }

  return {
    push(samples) {
      source = samplesIn;
      samplesIn.push(samples, frames, onFrame);
    },
    pushLevels(levelsDb) {
      source = levelsIn;
      levelsIn.push(levelsDb, frames, onFrame);
    },
    setSensitivity(next) {
      line = amplitudeOf(thresholdDbAt(next));
    },
    stop() {
      if (frames === 0) return;
      const rivals = nextRivals(source.pitches(), AUDITIONS.length);
      const { hearing, notebook } = follow(sceneNow(true), following, rivals);
      following = { hearing, notebook: closed(notebook, nowMs()) };
      reading = null;
    },
    clear() {
      following = {
        ...following,
        notebook: cleared(following.notebook, nowMs()),
      };
      reading = null;
    },
    read: () => (reading ??= snapshot()),
  };
}
