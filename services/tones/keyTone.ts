import { AudioManager } from 'react-native-audio-api';

import { logError } from '@/services/errorLog';

import { enterPlaybackMode } from './audioSession';
import { timersFrozen } from './timersFrozen';
import { createToneGate, type ToneGate } from './toneGate';
import type { Sound } from './toneSource';

/** Lets the last element play out before the engine stops. */
const REST_AFTER_MS = 400;

let gate: ToneGate | undefined;
let awake: Sound | null = null;
let held = false;
let lastEdgeMs = -Infinity;
let restTimer: ReturnType<typeof setTimeout> | undefined;

/** On Android a context that has lost its stream never gets another. */
function discardGate(): void {
  gate?.context.close().catch((error) => logError('keyTone.close', error));
  gate = undefined;
}

async function run(): Promise<void> {
  const old = gate;
  let resuming: ToneGate | undefined;
  try {
    await enterPlaybackMode();
    if (!awake) return;
    resuming = gate ??= createToneGate();
    resuming.tune(awake);
    resuming.set(held, Infinity);
    await resuming.context.resume();
  } catch (error) {
    logError('keyTone.resume', error);
    if (!resuming || resuming !== gate) return;
    discardGate();
    // If a new one fails too, a call has the audio. The next press tries again.
    if (resuming === old) await run();
  }
}

function keepRunning(): void {
  if (gate?.context.state !== 'running') void run();
}

/** A key with no sound leaves the audio, and so the user's music, alone. */
export function wakeKeyTone(sound: Sound): void {
  if (sound.volume === 0) return restKeyTone();
  clearTimeout(restTimer);
  // On Android this takes the audio focus, which is how a call is noticed.
  if (!awake) AudioManager.observeAudioInterruptions('gainTransient');
  awake = sound;
  void run();
}

/** An edge with no time, such as a cancel, keeps its distance from the last. */
export function setKeyTone(down: boolean, atMs?: number): void {
  held = down && awake !== null;
  gate?.set(held, Math.abs((atMs ?? Infinity) - lastEdgeMs));
  lastEdgeMs = atMs ?? -Infinity;
  if (held) keepRunning();
}

export function queueKeyTone(durationMs: number, gapMs: number): () => void {
  if (!awake) return () => undefined;
  const withdraw = gate?.queue(durationMs, gapMs);
  keepRunning();
  return () => withdraw?.();
}

function suspend(): void {
  gate?.context.suspend().catch((error) => logError('keyTone.suspend', error));
}

export function restKeyTone(): void {
  if (!awake) return;
  awake = null;
  setKeyTone(false);
  AudioManager.observeAudioInterruptions(false);
  if (timersFrozen()) suspend();
  else restTimer = setTimeout(suspend, REST_AFTER_MS);
}
