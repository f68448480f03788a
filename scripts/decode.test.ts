import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { inRoom } from '@/bench/decoder/recording';

const folder = mkdtempSync(join(tmpdir(), 'decode-'));

function writeWav(
  name: string,
  channels: number,
  rate: number,
  depth: string,
  samples: ArrayLike<number>,
): void {
  const wav = new WaveFile();
  wav.fromScratch(channels, rate, depth, samples);
  writeFileSync(join(folder, name), wav.toBuffer());
}

/** Runs the command from the folder that holds the files, as a user might. */
function decode(...files: string[]) {
  const root = join(__dirname, '..');
  return spawnSync(
    'npm',
    ['--prefix', root, 'run', '-s', 'decode', '--', ...files],
    { cwd: folder, encoding: 'utf8' },
  );
}

beforeAll(() => {
  const { samples, sampleRate } = inRoom('PARIS', 15);
  writeWav(
    'paris.wav',
    1,
    sampleRate,
    '16',
    Int16Array.from(samples, (value) => value * 32_767),
  );
  writeWav('empty.wav', 1, 8000, '16', []);
  writeWav('slow.wav', 1, 2000, '16', [0, 0]);
  writeFileSync(join(folder, 'notes.wav'), 'Not sound at all.');
});

afterAll(() => rmSync(folder, { recursive: true }));

it('prints one line of JSON a file, each from a fresh decoder', () => {
  const { stdout, status } = decode('paris.wav', 'empty.wav');
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { text: 'PARIS', wpm: expect.closeTo(15, 0) },
    { text: '', wpm: null },
  ]);
  expect(status).toBe(0);
});

it('says what is wrong with each bad file, decodes the rest and fails', () => {
  const { stdout, stderr, status } = decode(
    'gone.wav',
    'notes.wav',
    'slow.wav',
    'paris.wav',
  );
  expect(stderr).toMatch(/gone\.wav: .*no such file/);
  expect(stderr).toMatch(/notes\.wav: not a WAV file/);
  expect(stderr).toMatch(/slow\.wav: expected 4000 to 384000 Hz/);
  expect(JSON.parse(stdout).text).toBe('PARIS');
  expect(status).toBe(1);
});

it('shows its usage when asked', () => {
  expect(decode('--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Usage'),
  });
});

it('shows its usage when given no file', () => {
  expect(decode()).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage'),
  });
});
