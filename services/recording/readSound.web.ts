import {
  ADTS,
  AudioSampleSink,
  BlobSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  UnsupportedInputFormatError,
  WAVE,
  WEBM,
} from 'mediabunny';

import { mixDown, type FileFault } from '@/core/reception/recording';
import { logError } from '@/services/errorLog';

import type { SoundReader } from './soundReader';

/** All that hold their own sound. A playlist would point to other files. */
const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS];

function faultOf(error: unknown): FileFault {
  if (error instanceof UnsupportedInputFormatError) return 'notSound';
  const gone = ['NotFoundError', 'NotReadableError'].includes(
    (error as Error).name,
  );
  return gone ? 'unreadable' : 'unsupported';
}

/** Not `decodeAudioData`, which holds an hour of stereo as 1.3 GB of samples. */
export const readSound: SoundReader = async ({ content }, signal, onChunk) => {
  const input = new Input({
    source: new BlobSource(content),
    formats: FORMATS,
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) return 'notSound';
    const totalS =
      (await track.getDurationFromMetadata()) ||
      (await track.computeDuration());
    for await (const sound of new AudioSampleSink(track).samples()) {
      const { numberOfFrames, numberOfChannels, sampleRate } = sound;
      const samples = new Float32Array(numberOfFrames * numberOfChannels);
      sound.copyTo(samples, { planeIndex: 0, format: 'f32' });
      sound.close();
      await onChunk({
        samples: mixDown(samples, numberOfChannels),
        sampleRate,
        totalS,
      });
      if (signal.aborted) break;
    }
    return null;
  } catch (error) {
    logError('recording.read', error);
    return faultOf(error);
  } finally {
    input.dispose();
  }
};
