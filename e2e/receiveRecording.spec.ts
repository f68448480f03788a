import { mp3File, openRecording } from '@/bench/app/soundFiles';
import { inRoom } from '@/bench/decoder/recording';

import { button, expect, openApp, test } from './support/fixtures';
import { oggFile, wavFile } from './support/recordings';
import { tapAnew } from './support/taps';

const PANGRAM = 'THE QUICK BROWN FOX JUMPS OVER THE LAZY DOG';
const received = (page) => page.getByTestId('received-text');
const status = (page) => page.getByTestId('received-status');
const take = (text, changes = {}) =>
  inRoom(text, 20, { toneDb: -12, ...changes });

const open = (page, name, content) =>
  openRecording(page, test.info().outputPath(name), content);
const longMp3 = (minutes) => mp3File(take(PANGRAM), 60 * minutes);

// No test here is given the microphone.
test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ page }) => openApp(page, 'receive'));

test('any format, channel count, depth and rate reads the same, offline', async ({
  page,
  context,
}) => {
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const paris = take('PARIS');
  const streamed = wavFile(paris).fill(0, 4, 8).fill(0, 40, 44);
  const files = {
    '8-bit.wav': wavFile(paris, { rate: 8000, depth: '8' }),
    'stereo.wav': wavFile(paris, { channels: 2, rate: 44_100, depth: '24' }),
    'float.wav': wavFile(paris, { rate: 96_000, depth: '32f' }),
    'surround.wav': wavFile(paris, { channels: 6 }),
    'streamed.wav': streamed,
    'paris.ogg': await oggFile(paris),
    'misnamed.wav': (await mp3File(paris)).mp3,
  };
  let text = '';
  for (const [name, file] of Object.entries(files)) {
    await open(page, name, file);
    await expect(received(page), name).toHaveText((text += 'PARIS '));
    await expect(status(page)).toContainText('End of the recording');
    await expect(page.getByTestId('received-wpm')).toHaveText(
      /^(19|20|21) WPM$/,
    );
  }
});

test('a ten-minute MP3 is read while the screen answers', async ({ page }) => {
  const { mp3, times } = await longMp3(10.5);
  // Only a page that gets to draw during the work sees the bar move.
  await page.evaluate(() => {
    window.drawn = new Set();
    (function look() {
      const bar = document.querySelector(
        '[aria-label="Reading the recording"]',
      );
      if (bar) window.drawn.add(bar.getAttribute('aria-valuenow'));
      requestAnimationFrame(look);
    })();
  });
  await open(page, 'long.mp3', mp3);
  await expect(status(page)).toContainText('End of the recording', {
    timeout: 120_000,
  });
  await expect(received(page)).toHaveText(`${PANGRAM} `.repeat(times));
  expect(await page.evaluate(() => window.drawn.size)).toBeGreaterThan(2);
});

test('the text follows its end until it is scrolled back, and Cancel keeps it', async ({
  page,
}) => {
  const scroller = page.getByTestId('received-scroller');
  const place = () =>
    scroller.evaluate(({ scrollTop, scrollHeight, clientHeight }) => ({
      above: scrollTop,
      below: scrollHeight - clientHeight - scrollTop,
    }));
  const followsPast = (above) =>
    expect
      .poll(
        async () => {
          const now = await place();
          return now.above > above && now.below < 2;
        },
        { intervals: [50] },
      )
      .toBe(true);
  const { mp3 } = await longMp3(60);
  await open(page, 'long.mp3', mp3);
  await followsPast(100);

  await scroller.evaluate((element) => (element.scrollTop = 20));
  await expect(button(page, 'Latest')).toBeVisible();
  const left = await place();
  await expect
    .poll(async () => (await place()).below)
    .toBeGreaterThan(left.below + 50);
  expect((await place()).above).toBe(20);
  await button(page, 'Latest').tap();
  await followsPast((await place()).above + 50);

  await button(page, 'Cancel').tap();
  await expect(status(page)).toContainText('Cancelled');
  await expect(received(page)).toContainText(PANGRAM);
  await expect(button(page, 'Start listening')).toBeVisible();
});

test('a refusal names its cause, and no text is lost, by Clear either', async ({
  page,
}) => {
  const first = take('CQ CQ', { tailSeconds: 9 });
  const samples = Float32Array.from([
    ...first.samples,
    ...take('PARIS').samples,
  ]);
  await open(page, 'two.wav', wavFile({ ...first, samples }));
  await expect(status(page)).toContainText('End of the recording');

  const { mp3 } = await longMp3(61);
  for (const [name, file, message] of [
    [
      'notes.mp3',
      Buffer.from('Not sound at all. '.repeat(999)),
      'Not a sound file',
    ],
    ['night.mp3', mp3, 'over an hour'],
    ['empty.wav', Buffer.alloc(0), 'Not a sound file'],
    [
      'quiet.wav',
      wavFile({ ...first, samples: new Float32Array(32_000) }),
      'No Morse found',
    ],
  ] as const) {
    await open(page, name, file);
    await expect(status(page), name).toContainText(message);
    await expect(received(page)).toHaveText('CQ CQ PARIS');
  }

  const sos = wavFile(take('SOS SOS'));
  await button(page, 'Clear').tap();
  await open(page, 'sos.wav', sos);
  await expect(received(page)).toHaveText('SOS SOS');
  await button(page, 'Undo').tap();
  await tapAnew(button(page, 'Copy'));
  await expect(page.getByTestId('notice')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'CQ CQ\nPARIS\nSOS SOS',
  );
});
