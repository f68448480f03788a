import { fingerOnKey } from './support/touchDriver';
import { button, expect, openApp, openTab } from './support/fixtures';
import { hearPattern, startAndSkip } from './support/learner';
import { test } from './support/microphone';
import { tapAnew } from './support/taps';

test('check 12: with the network off every tab works, and no request leaves the origin', async ({
  page,
  context,
  origin,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await startAndSkip(page);
  await (await fingerOnKey(page)).pattern(await hearPattern(page));
  await expect(page.getByText('+10 XP')).toBeVisible();
  await hearPattern(page);
  for (const name of ['Exit lesson', 'Leave'])
    await tapAnew(button(page, name));

  await openTab(page, 'key');
  await (await fingerOnKey(page)).pattern('.-.');
  for (const name of ['Save message', 'Playback', /^RKeyed|^R Keyed/, 'Play'])
    await tapAnew(button(page, name));
  expect(await hearPattern(page)).toBe('.-.');
  await button(page, 'Back').tap();

  await openTab(page, 'receive');
  await page.getByTestId('mic').tap();
  await expect(page.getByTestId('received-text')).toHaveText('PARIS', {
    timeout: 30_000,
  });

  await openTab(page, 'chart');
  await button(page, /^Hear 7/).tap();
  expect(await hearPattern(page)).toBe('--...');

  await openTab(page, 'settings');
  await page.getByRole('radio', { name: 'Buzz' }).tap();
  expect(await hearPattern(page)).toBe('-.-');

  expect(requests.length).toBeGreaterThan(3);
  expect(
    requests.filter(
      (url) => !url.startsWith('data:') && new URL(url).origin !== origin,
    ),
  ).toEqual([]);
});
