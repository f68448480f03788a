import { CACHE_LIMIT_BYTES, createToneCache } from './toneCache';

const VOICE = { toneStyle: 'sine', frequencyHz: 600 };
const clip = (totalMs) => ({
  spans: [{ startMs: 0, durationMs: 80 }],
  totalMs,
});

function setUp() {
  const files = new Map();
  let count = 0;
  const cache = createToneCache({
    write: (bytes) => (files.set(`${++count}`, bytes.length), `${count}`),
    has: (uri) => files.has(uri),
    remove: (uri) => files.delete(uri),
  });
  return { files, cache };
}

it('renders a clip once for each voice', () => {
  const { cache } = setUp();
  const voices = [
    VOICE,
    { ...VOICE, volume: 0.1 },
    { ...VOICE, frequencyHz: 700 },
    { ...VOICE, toneStyle: 'buzz' },
  ];
  expect(voices.map((voice) => cache(clip(100), voice))).toEqual([
    '1',
    '1',
    '2',
    '3',
  ]);
});

it('stays under its limit, and keeps the file playing and the next', () => {
  const { files, cache } = setUp();
  let playing = cache(clip(65_000), VOICE);
  for (let i = 1; i < 10; i++) {
    const next = cache(clip(65_000 + i), VOICE);
    expect([files.has(playing), files.has(next)]).toEqual([true, true]);
    expect([...files.values()].reduce((a, b) => a + b)).toBeLessThanOrEqual(
      CACHE_LIMIT_BYTES,
    );
    playing = next;
  }
});

it('renders again when the system has emptied it', () => {
  const { files, cache } = setUp();
  cache(clip(100), VOICE);
  files.clear();
  expect(files.has(cache(clip(100), VOICE))).toBe(true);
});
