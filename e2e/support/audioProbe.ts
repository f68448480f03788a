import type { Page } from '@playwright/test';

/** A tone as it reached the speaker. Its length is taken at half height. */
interface HeardTone {
  source: 'file' | 'key';
  startMs: number;
  durationMs: number;
  peak: number;
  /** The largest step between two samples, as a share of the peak. */
  step: number;
  /** The root mean square of the samples. */
  rms: number;
  sampleRate: number;
}

const WORKLET = `
registerProcessor('audioProbe', class extends AudioWorkletProcessor {
  previous = 0;
  tone = null;
  frame = 0;
  process([[samples = new Float32Array(128)]]) {
    for (const sample of samples) {
      const loud = Math.abs(sample) > 0.002;
      if (loud && !this.tone) {
        this.tone = { first: this.frame, peak: 0, step: 0, energy: 0 };
        this.port.postMessage(null);
      }
      const { tone } = this;
      if (tone) {
        if (loud) tone.last = this.frame;
        tone.peak = Math.max(tone.peak, Math.abs(sample));
        tone.step = Math.max(tone.step, Math.abs(sample - this.previous));
        tone.energy += sample * sample;
        if (this.frame - tone.last > 0.003 * sampleRate) {
          const frames = tone.last - tone.first + 1;
          this.port.postMessage({
            startMs: (1000 * tone.first) / sampleRate,
            durationMs: (1000 * frames) / sampleRate - 5,
            peak: tone.peak,
            step: tone.step / tone.peak,
            rms: Math.sqrt(tone.energy / frames),
            sampleRate,
          });
          this.tone = null;
        }
      }
      this.previous = sample;
      this.frame++;
    }
    return true;
  }
});`;

/** Routes media elements and the audio graph through a recorder. */
const TAP = `(() => {
  const audioProbe = (window.audioProbe = { tones: [], sounding: {}, media: [], engines: [] });
  const url = URL.createObjectURL(new Blob([${JSON.stringify(WORKLET)}], { type: 'text/javascript' }));
  const connect = AudioNode.prototype.connect;
  const recorder = async (context, source) => {
    await context.audioWorklet.addModule(url);
    const node = new AudioWorkletNode(context, 'audioProbe');
    node.port.onmessage = ({ data }) => {
      audioProbe.sounding[source] = !data;
      if (data) audioProbe.tones.push({ source, ...data });
    };
    connect.call(node, context.destination);
    return node;
  };
  AudioNode.prototype.connect = function (target, ...rest) {
    if (this instanceof GainNode && target instanceof AudioDestinationNode) {
      audioProbe.engines.push(this.context);
      recorder(this.context, 'key').then((node) => {
        connect.call(this, node);
        audioProbe.recordsKey = true;
      });
    }
    return connect.call(this, target, ...rest);
  };
  const room = new AudioContext({ latencyHint: 'playback' });
  const files = recorder(room, 'file');
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    room.resume();
    const source = room.createMediaElementSource(this);
    files.then((node) => connect.call(source, node));
    audioProbe.media.push(this);
    return play.call(this);
  };
})()`;

export async function installAudioProbe(page: Page) {
  await page.addInitScript(TAP);
}

/** The tones that ended since the last call. */
export function takeTones(page: Page): Promise<HeardTone[]> {
  return page.evaluate('audioProbe.tones.splice(0)');
}

export function isSounding(page: Page): Promise<boolean> {
  return page.evaluate('Object.values(audioProbe.sounding).some(Boolean)');
}

export async function waitUntilSounding(page: Page) {
  await page.waitForFunction(
    'Object.values(audioProbe.sounding).some(Boolean)',
  );
}

/** Waits for a file to play to its end, and returns what it sounded. */
export async function hearFile(
  page: Page,
  timeout = 15_000,
): Promise<HeardTone[]> {
  await page.waitForFunction(
    `audioProbe.tones.some((tone) => tone.source === 'file') &&
      !audioProbe.sounding.file && audioProbe.media.every((media) => media.paused)`,
    null,
    { timeout },
  );
  return (await takeTones(page)).filter((tone) => tone.source === 'file');
}

/** The system pausing our sound, as it does for a call. */
export async function interruptSound(page: Page) {
  await page.evaluate('audioProbe.media.at(-1).pause()');
}

export function gapsBetween(tones: HeardTone[]) {
  return tones
    .slice(1)
    .map((tone, i) => tone.startMs - tones[i].startMs - tones[i].durationMs);
}

/** How a tone's largest sample step compares with a steady sine's. */
export function clickRatio(tone: HeardTone, hz = 600) {
  return tone.step / (2 * Math.sin((Math.PI * hz) / tone.sampleRate));
}
