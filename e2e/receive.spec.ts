import {
  button,
  expect,
  openApp,
  openTab,
  setBackground,
} from './support/fixtures';
import { hearPattern } from './support/learner';
import { failCaptures, openCaptures, test, unplug } from './support/microphone';

const received = (page) => page.getByTestId('received-text');
const captures = (page) => expect.poll(() => openCaptures(page));

async function hearParis(page, text = 'PARIS') {
  await page.getByTestId('mic').tap();
  await expect(received(page)).toHaveText(text, { timeout: 20_000 });
}

test('check 11: PARIS in a room is read at 13 to 17 WPM, with no network', async ({
  page,
  context,
  origin,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await openTab(page, 'receive');
  await expect(button(page, 'Copy')).toBeDisabled();
  expect(await openCaptures(page)).toEqual([]);

  await hearParis(page);
  await expect(page.getByTestId('received-wpm')).toHaveText(/^1[3-7] WPM$/);
  await expect(page.getByTestId('received-pitch')).toHaveText(
    /^(59|60|61)0 Hz$/,
  );
  // PARIS has 14 dots and dashes.
  await expect(
    page.getByTestId('received-symbols').locator('[aria-hidden] > *'),
  ).toHaveCount(14);
  await expect(page.getByTestId('trace').locator('rect').first()).toBeVisible();
  expect(await openCaptures(page)).toMatchObject([
    {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  ]);

  await expect(page.getByText('Listening…')).toBeHidden();
  await expect(page.getByText('Listening…')).toBeVisible({ timeout: 20_000 });
  await expect(received(page)).toHaveText('PARIS');
  await button(page, 'Copy').tap();
  await expect(page.getByTestId('notice')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'PARIS',
  );
  expect(requests.filter((url) => new URL(url).origin !== origin)).toEqual([]);
});

test('check 10: a denied microphone is explained, until it is allowed', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, 'receive');
  await page.getByTestId('mic').tap();
  await expect(
    page.getByText(/needs the microphone to hear Morse/),
  ).toBeVisible();
  await button(page, 'Open settings').tap();
  await expect(page.getByText(/icon beside the address/)).toBeVisible();

  await setBackground(page, true);
  await context.grantPermissions(['microphone']);
  await setBackground(page, false);
  await expect(button(page, 'Open settings')).toBeHidden();
  await hearParis(page);
});

test('text grows across a restart, is saved and cleared, and tones still play', async ({
  page,
}) => {
  await openApp(page, 'receive');
  await hearParis(page);
  await button(page, 'Stop listening').tap();
  await captures(page).toEqual([]);
  await hearParis(page, 'PARIS PARIS');
  await button(page, 'Save message').tap();
  await button(page, 'Clear').tap();
  await expect(received(page)).toHaveText('');

  await openTab(page, 'chart');
  await button(page, /^Hear K/).tap();
  expect(await hearPattern(page)).toBe('-.-');
  await openTab(page, 'key');
  await button(page, 'Playback').tap();
  await expect(button(page, /PARIS PARIS/).first()).toBeVisible();
});

test('sensitivity moves the line while listening, and is kept', async ({
  page,
}) => {
  const slider = page.getByRole('slider', { name: 'Sensitivity' });
  const lineY = async () =>
    (await page.getByTestId('threshold').boundingBox()).y;
  await openApp(page, 'receive');
  await hearParis(page);
  await page.waitForTimeout(5000);
  const before = await lineY();
  for (let step = 0; step < 4; step++) await slider.press('ArrowLeft');
  await expect.poll(lineY).toBeLessThan(before - 5);
  // Writes keep their order, so this one shows that the setting is stored.
  await button(page, 'Save message').tap();
  await expect(page.getByTestId('notice')).toContainText('Saved');
  await openApp(page, 'receive');
  await expect(slider).toHaveAttribute('aria-valuetext', '1');
});

for (const [cause, leave, message] of [
  ['the background', (page) => setBackground(page, true), 'Microphone off'],
  ['another tab', (page) => openTab(page, 'learn'), 'Microphone off'],
  ['unplugging', unplug, 'The microphone was lost'],
] as const) {
  test(`${cause} ends the capture and keeps the text`, async ({ page }) => {
    await openApp(page, 'receive');
    await hearParis(page);
    await leave(page);
    await captures(page).toEqual([]);
    await setBackground(page, false);
    await openTab(page, 'receive');
    await expect(page.getByRole('main').getByText(message)).toBeVisible();
    await expect(button(page, 'Start listening')).toBeVisible();
    await expect(received(page)).toHaveText('PARIS');
  });
}

test('a missing or busy microphone is named, and the next tap tries again', async ({
  page,
}) => {
  await openApp(page, 'receive');
  for (const [error, name] of [
    ['NotFoundError', 'No microphone found'],
    ['NotReadableError', 'The microphone is busy'],
  ]) {
    await failCaptures(page, error);
    await button(page, 'Start listening').tap();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(button(page, 'Open settings')).toBeHidden();
  }
  await failCaptures(page, null);
  await hearParis(page);
});

test('quick taps leave one capture or none', async ({ page }) => {
  await openApp(page, 'receive');
  for (const [taps, gapMs, left] of [
    [9, 0, 1],
    [7, 15, 0],
    [8, 40, 0],
    [5, 90, 1],
  ]) {
    await page.getByTestId('mic').evaluate(
      async (mic: HTMLElement, [count, ms]) => {
        for (let tap = 0; tap < count; tap++) {
          mic.click();
          await new Promise((resolve) => setTimeout(resolve, ms));
        }
      },
      [taps, gapMs],
    );
    await page.waitForTimeout(1000);
    await captures(page).toHaveLength(left);
    await expect(
      button(page, left ? 'Stop listening' : 'Start listening'),
    ).toBeVisible();
  }
});
