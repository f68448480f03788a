import { Platform } from 'react-native';

import { emit } from './studioModule';

const ios = Platform.OS === 'ios';
const CHUNK_TAKES_MS = 50;
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

interface StoredFile {
  /** Each channel's samples, at the rate that is asked for. None: it is not sound. */
  channelsAt?(sampleRate: number): Float32Array[];
  sampleRate?: number;
  /** What its header says, if not its true length. */
  durationS?: number;
  damagedAtS?: number;
}

/** The phone's files by URI, and the decoders that are at work on them. */
export const storage = {
  files: new Map<string, StoredFile>(),
  decoders: new Map<string, { acknowledged: number; cancelled: boolean }>(),
};

/** iOS reads `channels` `as? Int`, so not at all, and folds any more into two. */
function converted(source: Float32Array[], asked: number | undefined) {
  const count = (!ios && asked) || Math.min(2, source.length);
  if (count === source.length) return source;
  if (!ios && count > 1) return source.slice(0, count);
  const mean = source[0].map(
    (_, at) =>
      source.reduce((sum, channel) => sum + channel[at], 0) / source.length,
  );
  return new Array<Float32Array>(count).fill(mean);
}

async function decode(options, decoder) {
  const send = (event, payload) =>
    emit(`AudioDataStream${event}`, {
      requestId: options.requestId,
      ...payload,
    });
  const fail = (code) =>
    send('Error', {
      code: `ERR_AUDIO_STREAM_${code}`,
      message: options.fileUri.split('/').pop(),
    });
  await sleep(CHUNK_TAKES_MS);
  const file = storage.files.get(options.fileUri);
  if (!file) return fail('FILE_NOT_FOUND');
  if (!file.channelsAt)
    return fail(ios ? 'UNSUPPORTED_FORMAT' : 'DECODE_FAILED');

  const sampleRate = options.targetSampleRate ?? file.sampleRate;
  const sound = converted(file.channelsAt(sampleRate), options.channels);
  const channels = sound.length;
  const lengthS = sound[0].length / sampleRate;
  const durationMs = 1000 * (file.durationS ?? lengthS);
  for (let second = 0; second < lengthS; second++) {
    if (second === file.damagedAtS) return fail('DECODE_FAILED');
    const parts = sound.map((channel) =>
      channel.subarray(second * sampleRate, (second + 1) * sampleRate),
    );
    const samples = new Float32Array(parts[0].length * channels).map(
      (_, at) => parts[at % channels][(at / channels) | 0],
    );
    send('Chunk', {
      chunkIndex: second,
      sampleRate,
      channels,
      sampleCount: samples.length,
      samples: ios ? Array.from(samples) : samples,
    });
    await sleep(CHUNK_TAKES_MS);
    send('Progress', { processedMs: 1000 * (second + 1), durationMs });
    while (
      !decoder.cancelled &&
      second - decoder.acknowledged >= options.maxBufferedChunks
    )
      await sleep(CHUNK_TAKES_MS);
    if (decoder.cancelled) return fail('CANCELLED');
  }
  return send('Complete', {
    durationMs,
    sampleRate,
    channels,
    cancelled: false,
  });
}

/** audio-studio's file decoder, as its Swift and Kotlin describe it. */
export const streamingMethods = {
  async streamAudioData(options) {
    const decoder = { acknowledged: -1, cancelled: false };
    storage.decoders.set(options.requestId, decoder);
    void decode(options, decoder).then(() =>
      storage.decoders.delete(options.requestId),
    );
  },
  async cancelStreamAudioData(requestId) {
    Object.assign(storage.decoders.get(requestId) ?? {}, { cancelled: true });
  },
  acknowledgeStreamAudioChunk(requestId, acknowledged) {
    Object.assign(storage.decoders.get(requestId) ?? {}, { acknowledged });
  },
};
