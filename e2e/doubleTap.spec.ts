import { startWalk, WALKS } from './support/doubleTapWalks';
import { fingerOnKey } from './support/touchDriver';
import { expect, openApp, test } from './support/fixtures';
import { doubleTap, tapAnew } from './support/taps';

test('a double tap acts once in Settings, on a message and in Chart', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await WALKS['Settings, messages and Chart'](await startWalk(page, 150));
});

test('the fastest keying loses no press', async ({ page }) => {
  await openApp(page, 'key');
  await (await fingerOnKey(page)).pattern('.....', 20);
  await expect(page.getByTestId('keyed-text')).toHaveText('5');
});

test('a pad key and a switch take both taps', async ({ page }) => {
  await openApp(page, 'settings');
  const farnsworth = page.getByRole('switch', { name: 'Farnsworth spacing' });
  await doubleTap(farnsworth, 80);
  await expect(farnsworth).not.toBeChecked();
  await page.getByTestId('tab-learn').dispatchEvent('click');
  await tapAnew(page.getByTestId('start-words'));
  await doubleTap(page.getByTestId('answer-K'), 80);
  await expect(page.getByTestId('typed')).toContainText('KK');
});
