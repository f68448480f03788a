/**
 * Stands in for react-native-audio-api, as its Android source behaves: a context
 * whose stream is gone reads as suspended, and every `resume()` of it rejects.
 */
export const device = { contexts: [], busy: false, hasFocus: false };

const param = () => ({
  events: [],
  setValueAtTime(value, atS) {
    // What a full queue cannot hold is dropped without a word.
    if (this.events.length < 64) this.events.push({ value, atS });
  },
});
const node = (more) => ({ connect() {}, start() {}, ...more });

class AudioContext {
  currentTime = 1;
  sampleRate = 48_000;
  hasStream = !device.busy;
  started = false;
  closed = false;
  step = node({ offset: param() });
  pulses = [];

  constructor() {
    device.contexts.push(this);
  }

  get state() {
    if (this.closed) return 'closed';
    return this.started && this.hasStream ? 'running' : 'suspended';
  }

  async resume() {
    if (this.closed || !this.hasStream)
      throw new Error('Failed to resume audio context.');
    this.started = true;
  }

  suspend = async () => void (this.started = false);
  close = async () => void (this.closed = true);
  createConstantSource = () => this.step;
  createBiquadFilter = () => node({ frequency: param(), Q: param() });
  createWaveShaper = () => node();
  createGain = () => node({ gain: param() });
  createOscillator = () => node({ frequency: param(), setPeriodicWave() {} });
  createPeriodicWave = () => ({});
  createBuffer = (_, length) => ({ length, copyToChannel() {} });
  createBufferSource() {
    const source = node({
      start: (atS) => this.pulses.push(Object.assign(source, { atS })),
      stop: () => this.pulses.splice(this.pulses.indexOf(source), 1),
    });
    return source;
  }
}

const AudioManager = {
  disableSessionManagement: jest.fn(),
  observeAudioInterruptions: (focus) =>
    void (device.hasFocus = focus !== false),
  addSystemEventListener: jest.fn(),
};

export const audioApi = { AudioContext, AudioManager };

export const runningContexts = () =>
  device.contexts.filter(({ state }) => state === 'running');

/** Whether the held key can be heard. */
export const keySounds = () =>
  runningContexts().some(({ step }) => step.offset.events.at(-1)?.value === 1);
