import { readFileSync } from 'node:fs';

import { hearFile } from './support/audioProbe';
import { button, expect, openApp, openTab, test } from './support/fixtures';
import { hearPattern } from './support/learner';
import { writeDatabaseFile } from './support/storage';
import { tapAnew } from './support/taps';

const slider = (page, name) => page.getByRole('slider', { name });

test('Chart lists all 36, plays one and lights its path, also full screen', async ({
  page,
}) => {
  await openApp(page, 'chart');
  await expect(button(page, /^Hear \w, (dot|dash)/)).toHaveCount(36);
  await button(page, 'Hear Q, dash dash dot dash').tap();
  expect(await hearPattern(page)).toBe('--.-');
  const tree = page.getByRole('img', { name: 'Morse tree, path to Q' });
  await expect(tree.locator('svg').last()).toHaveText('TMGQ');
  await button(page, 'Show the tree full screen').tap();
  await expect
    .poll(async () => (await tree.boundingBox()).height)
    .toBeGreaterThan(600);
});

test('only one thing sounds at a time', async ({ page }) => {
  await openApp(page, 'chart');
  // Pressed from inside the page, so that a busy machine cannot be too late.
  await button(page, /^Hear E/).evaluate((tile) => {
    const watch = setInterval(() => {
      if (!audioProbe.sounding.file) return;
      clearInterval(watch);
      tile.click();
    }, 20);
  });
  await button(page, /^Hear 0/).tap();
  await page.waitForFunction('audioProbe.media.length === 2');
  await page.waitForTimeout(2000);
  const tones = await hearFile(page);
  expect(tones.length).toBeLessThan(5);
  expect(Math.round(tones.at(-1).durationMs / 4) * 4).toBe(80);
});

test('settings take effect at once and outlive a restart', async ({ page }) => {
  await openApp(page, 'settings');
  const { x, y, width } = await slider(page, 'Tone frequency').boundingBox();
  await page.mouse.move(x + width / 3, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + width, y + 22, { steps: 20 });
  await expect(page.getByText('1000 Hz')).toBeVisible();
  expect(await page.evaluate('audioProbe.media.length')).toBe(0);
  await page.mouse.up();
  await hearFile(page);
  expect(await page.evaluate('audioProbe.media.length')).toBe(1);

  await slider(page, 'Volume').press('ArrowLeft');
  await hearFile(page);
  await slider(page, 'Sensitivity').press('ArrowRight');
  await page.getByRole('radio', { name: 'Relaxed' }).tap();
  for (const name of ['Farnsworth spacing', 'Vibration'])
    await page.getByRole('switch', { name }).tap();

  for (const restart of [false, true]) {
    await (restart ? openApp(page, 'chart') : openTab(page, 'chart'));
    await button(page, /^Hear E/).tap();
    const [tone] = await hearFile(page);
    expect(Math.round(tone.durationMs / 4) * 4).toBe(120);
    expect(tone.peak).toBeCloseTo(0.7 * 0.75, 2);
    expect((tone.step * tone.sampleRate) / (2 * Math.PI * 1000)).toBeCloseTo(
      1,
      1,
    );
  }
  await openTab(page, 'settings');
  await expect(slider(page, 'Sensitivity')).toHaveAttribute(
    'aria-valuetext',
    '6',
  );
  await expect(
    page.getByRole('switch', { name: 'Farnsworth spacing' }),
  ).toBeChecked();
  await expect(
    page.getByRole('switch', { name: 'Vibration' }),
  ).not.toBeChecked();
});

test('Reset progress asks first, and keeps messages and settings', async ({
  page,
}) => {
  await openApp(page);
  await writeDatabaseFile(page, readFileSync('test/fixtures/version-1.db'));
  await openApp(page, 'settings');
  for (const [answer, sessions] of [
    ['Cancel', 2],
    ['Reset', 0],
  ]) {
    for (const name of ['Reset progress', answer])
      await tapAnew(button(page, name));
    await expect(page.getByTestId('session')).toHaveCount(sessions);
  }
  await openApp(page);
  await expect(page.getByText('Level 1 of 35')).toBeVisible();
  await expect(button(page, 'Hear K, New')).toBeVisible();
  await openTab(page, 'key');
  await expect(button(page, /Keying speed: Fast/)).toBeVisible();
  await button(page, 'Playback').tap();
  await expect(page.getByTestId('message')).toHaveCount(3);
});
