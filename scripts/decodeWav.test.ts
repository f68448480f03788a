import { WaveFile } from 'wavefile';

import { soundOfWav } from './decodeWav';

const WAVE = [0, 0.5, -0.5, 0.25];
const HEARD = WAVE.map((value) => expect.closeTo(value, 1));

function wavOf(channels: number, change = (_: WaveFile) => {}): Buffer {
  const wav = new WaveFile();
  wav.fromScratch(
    channels,
    96_000,
    '16',
    WAVE.flatMap((value) => Array(channels).fill(value * 32_768)),
  );
  change(wav);
  return Buffer.from(wav.toBuffer());
}

const samplesOf = (bytes: Buffer): number[] => [...soundOfWav(bytes).samples];

it.each(['8', '16', '24', '32', '32f', '64'])(
  'reads a depth of %s in any number of channels',
  (depth) => {
    for (const channels of [1, 2, 6]) {
      const wav = wavOf(channels, (file) => {
        file.toBitDepth(depth);
        // Over two channels, the real format is in an extension of the header.
        const { subformat } = file.fmt as { subformat: number[] };
        if (channels > 2 && ['32f', '64'].includes(depth)) subformat[0] = 3;
      });
      expect(samplesOf(wav)).toEqual(HEARD);
    }
  },
);

it("reads a telephone's A-law and mu-law", () => {
  expect(samplesOf(wavOf(1, (wav) => wav.toALaw()))).toEqual(HEARD);
  expect(samplesOf(wavOf(1, (wav) => wav.toMuLaw()))).toEqual(HEARD);
});

it.each([0, 0xffff_ffff])(
  'reads a streamed file whose header gives the length %d',
  (length) => {
    const bytes = wavOf(2);
    for (const at of [4, 40]) bytes.writeUInt32LE(length, at);
    expect(samplesOf(bytes)).toEqual(HEARD);
  },
);

it('reads a file that was cut short as far as it goes', () => {
  expect(samplesOf(wavOf(2).subarray(0, -1))).toEqual(HEARD.slice(0, -1));
});

it('refuses compressed sound by name', () => {
  const bytes = wavOf(1);
  bytes.writeUInt16LE(2, 20);
  expect(() => soundOfWav(bytes)).toThrow(/compressed/);
});
