import { WaveFile } from 'wavefile';

import { mixDown } from '@/core/reception/recording';

import type { Sound } from './decodeSound';

/** The parts of a parsed file that wavefile's own types leave as `object`. */
type Wav = WaveFile & {
  fmt: {
    audioFormat: number;
    subformat: number[];
    numChannels: number;
    sampleRate: number;
    blockAlign: number;
  };
  data: { chunkSize: number; samples: Uint8Array };
};

const EXTENSIBLE = 0xfffe;
const EMPTY_DATA_HEADER = 'data\0\0\0\0';

function parse(bytes: Buffer): Wav {
  try {
    return new WaveFile(bytes) as Wav;
  } catch (cause) {
    throw new Error('not a WAV file, or a damaged one', { cause });
  }
}

/** For each format tag, what makes plain samples of its data. */
const EXPANDERS: Partial<Record<number, (wav: Wav) => void>> = {
  1: () => {},
  3: () => {},
  6: (wav) => wav.fromALaw(),
  7: (wav) => wav.fromMuLaw(),
};

/** wavefile unpacks byte by byte, which takes nearly as long as the decoding. */
function numbersOf(wav: Wav): ArrayLike<number> {
  return wav.bitDepth === '16' && wav.container === 'RIFF'
    ? new Int16Array(new Uint8Array(wav.data.samples).buffer)
    : wav.getSamples(true);
}

/** The sound of a WAV file, mixed down to one channel. */
export function soundOfWav(bytes: Buffer): Sound {
  let wav = parse(bytes);
  if (wav.fmt.audioFormat === EXTENSIBLE) {
    // wavefile takes every extensible file for integers.
    bytes.writeUInt16LE(
      wav.fmt.subformat[0] & 0xffff,
      bytes.indexOf('fmt ') + 8,
    );
    wav = parse(bytes);
  }
  const { audioFormat, numChannels, sampleRate, blockAlign } = wav.fmt;
  const expand = EXPANDERS[audioFormat];
  if (!expand)
    throw new Error(
      `its sound is compressed (format ${audioFormat}); save it as PCM`,
    );
  // A program that streams a file cannot go back to fill in its length.
  const data =
    wav.data.chunkSize === 0
      ? bytes.subarray(
          bytes.indexOf(EMPTY_DATA_HEADER) + EMPTY_DATA_HEADER.length,
        )
      : wav.data.samples;
  wav.data.samples = data.subarray(0, data.length - (data.length % blockAlign));
  expand(wav);

  const { bitDepth } = wav;
  const fullScale =
    audioFormat === 3 ? 1 : 2 ** (8 * Math.ceil(Number(bitDepth) / 8) - 1);
  const zero = bitDepth === '8' ? fullScale : 0;
  const samples = new Float32Array(numbersOf(wav));
  for (let i = 0; i < samples.length; i++)
    samples[i] = (samples[i] - zero) / fullScale;
  return { samples: mixDown(samples, numChannels), sampleRate };
}
