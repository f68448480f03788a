import {
  AudioContext,
  AudioManager,
  type AudioBuffer,
} from 'react-native-audio-api';

import { harmonicsOf, RAMP_MS } from '@/core/tone/styles';

import type { Sound } from './toneSource';

/** A Butterworth low-pass at this frequency takes RAMP_MS to follow a step. */
const EDGE_HZ = (3000 * Math.SQRT2) / (8 * RAMP_MS);
const BUTTERWORTH_Q_DB = 20 * Math.log10(Math.SQRT1_2);
/** Keeps presses apart that a busy thread delivers together. */
const LEAST_STEP_MS = 3 * RAMP_MS;
/** A native parameter drops events beyond 64, and a dropped release would stick. */
const MOST_QUEUED_EDGES = 20;

/** A running oscillator, and the gate that lets it be heard. */
export interface ToneGate {
  readonly context: AudioContext;
  tune(sound: Sound): void;
  /** Opens or shuts the gate. `sinceMs` is the hand's time since the last edge. */
  set(open: boolean, sinceMs: number): void;
  /** See `ToneSource.keyElement`. */
  queue(durationMs: number, gapMs: number): () => void;
}

/**
 * A ramp set on the audio clock clicks if the audio thread has passed its start,
 * so it has to be set ahead. Here the gate is a bare step, and a filter in the
 * graph shapes its edge, wherever the audio thread first meets it.
 */
export function createToneGate(): ToneGate {
  // expo-audio is the one owner of the iOS audio session.
  AudioManager.disableSessionManagement();
  const context = new AudioContext();
  const step = context.createConstantSource();
  step.offset.value = 0;
  const edge = context.createBiquadFilter();
  edge.frequency.value = EDGE_HZ;
  edge.Q.value = BUTTERWORTH_Q_DB;
  // Cuts off the filter's overshoot, so that an edge has an end.
  const clamp = context.createWaveShaper();
  clamp.curve = Float32Array.of(0, 0, 1);
  const gain = context.createGain();
  gain.gain.value = 0;
  const oscillator = context.createOscillator();
  step.connect(edge);
  edge.connect(clamp);
  clamp.connect(gain.gain);
  oscillator.connect(gain);
  gain.connect(context.destination);
  step.start();
  oscillator.start();

  const pulses = new Map<number, AudioBuffer>();
  let isOpen = false;
  let edgesS: number[] = [];
  let freeAtS = 0;

  function pulse(durationMs: number): AudioBuffer {
    const known = pulses.get(durationMs);
    if (known) return known;
    const length = Math.round((context.sampleRate * durationMs) / 1000);
    const buffer = context.createBuffer(1, length, context.sampleRate);
    buffer.copyToChannel(new Float32Array(length).fill(1), 0);
    pulses.set(durationMs, buffer);
    return buffer;
  }

  return {
    context,

    tune(sound) {
      const sines = Float32Array.of(0, ...harmonicsOf(sound));
      oscillator.setPeriodicWave(
        context.createPeriodicWave(
          new Float32Array(sines.length),
          sines.map((level) => level * sound.volume),
          { disableNormalization: true },
        ),
      );
      oscillator.frequency.value = sound.frequencyHz;
    },

    set(open, sinceMs) {
      if (open === isOpen) return;
      const nowS = context.currentTime;
      const stepS = Math.min(sinceMs, LEAST_STEP_MS) / 1000;
      const atS = Math.max(nowS, (edgesS.at(-1) ?? -Infinity) + stepS);
      const queued = edgesS.filter((edgeS) => edgeS >= nowS);
      if (open && queued.length >= MOST_QUEUED_EDGES) return;
      step.offset.setValueAtTime(Number(open), atS);
      isOpen = open;
      edgesS = [...queued, atS];
    },

    queue(durationMs, gapMs) {
      // The length is in the samples, so it holds even if the start is late.
      const source = context.createBufferSource();
      source.buffer = pulse(durationMs);
      source.connect(edge);
      const startS = Math.max(context.currentTime, freeAtS);
      source.start(startS);
      freeAtS = startS + (durationMs + gapMs) / 1000;
      return () => {
        if (startS <= context.currentTime) return;
        source.stop();
        freeAtS = Math.min(freeAtS, startS);
      };
    },
  };
}
