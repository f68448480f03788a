import {
  AudioContext,
  AudioManager,
  type GainNode,
  type OscillatorNode,
} from 'react-native-audio-api';

import { harmonicsOf, RAMP_MS } from '@/core/tone/styles';

import { enterPlaybackMode } from './audioSession';
import { timersFrozen } from './timersFrozen';
import type { Sound } from './toneSource';

const RAMP_S = RAMP_MS / 1000;
/** The audio thread renders in bursts; a ramp that it has passed would click. */
const LOOKAHEAD_S = 0.012;
/** Keeps presses apart that a busy thread delivers together. */
const LEAST_STEP_S = 3 * RAMP_S;
/** The native gain drops events beyond 64, and a dropped release would stick. */
const LONGEST_BACKLOG_S = 0.3;
/** Lets the last ramp play out before the engine stops. */
const REST_AFTER_MS = 400;

interface Engine {
  readonly context: AudioContext;
  readonly oscillator: OscillatorNode;
  readonly gate: GainNode;
}

let engine: Engine | undefined;
let awake: Sound | null = null;
let level = 0;
let lastEdgeS = -Infinity;
let restTimer: ReturnType<typeof setTimeout> | undefined;

function startEngine(): Engine {
  // expo-audio is the one owner of the iOS audio session.
  AudioManager.disableSessionManagement();
  const context = new AudioContext();
  const oscillator = context.createOscillator();
  const gate = context.createGain();
  gate.gain.value = 0;
  oscillator.connect(gate);
  gate.connect(context.destination);
  oscillator.start();
  return { context, oscillator, gate };
}

function tune({ context, oscillator }: Engine, sound: Sound): void {
  const sines = Float32Array.of(0, ...harmonicsOf(sound));
  const cosines = new Float32Array(sines.length);
  oscillator.setPeriodicWave(
    context.createPeriodicWave(cosines, sines, { disableNormalization: true }),
  );
  oscillator.frequency.value = sound.frequencyHz;
}

function rampTo(target: number): void {
  if (!engine) return;
  const { context, gate } = engine;
  const nowS = context.currentTime;
  const atS = Math.max(nowS + LOOKAHEAD_S, lastEdgeS + LEAST_STEP_S);
  if (target > 0 && atS - nowS > LONGEST_BACKLOG_S) return;
  // A ramp starts at the event before it, so one is set here.
  gate.gain.setValueAtTime(level, atS);
  gate.gain.linearRampToValueAtTime(target, atS + RAMP_S);
  level = target;
  lastEdgeS = atS;
}

async function run(): Promise<void> {
  try {
    await enterPlaybackMode();
    if (!awake) return;
    engine ??= startEngine();
    tune(engine, awake);
    await engine.context.resume();
  } catch {
    // A call has the audio. The key works silently, and each press tries again.
  }
}

export function wakeKeyTone(sound: Sound): void {
  clearTimeout(restTimer);
  // On Android this takes the audio focus, which is how a call is noticed.
  if (!awake) AudioManager.observeAudioInterruptions('gainTransient');
  awake = sound;
  void run();
}

export function keyToneOn(): void {
  if (!awake) return;
  rampTo(awake.volume);
  if (engine?.context.state !== 'running') void run();
}

export function keyToneOff(): void {
  if (level > 0) rampTo(0);
}

function suspend(): void {
  engine?.context.suspend().catch(() => undefined);
}

export function restKeyTone(): void {
  if (!awake) return;
  awake = null;
  keyToneOff();
  AudioManager.observeAudioInterruptions(false);
  if (timersFrozen()) suspend();
  else restTimer = setTimeout(suspend, REST_AFTER_MS);
}
