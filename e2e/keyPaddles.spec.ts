import { gapsBetween, takeTones } from './support/audioProbe';
import { squeezeText } from './support/touchDriver';
import { button, expect, test } from './support/fixtures';
import { keyedText, openPaddles, whileStalling } from './support/keyTab';

test('two fingers squeeze out CQ', async ({ page }) => {
  await openPaddles(page, 20, 'B');
  await squeezeText(page, 'CQ', 20, 'B');
  await expect(keyedText(page)).toHaveText('CQ');
});

test('a held paddle keeps its rhythm through stalls', async ({ page }) => {
  await openPaddles(page, 30);
  await page.keyboard.down('[');
  await whileStalling(page, 100, 30, () =>
    page.waitForFunction('audioProbe.tones.length > 15'),
  );
  await page.keyboard.up('[');
  const gapsMs = gapsBetween((await takeTones(page)).slice(1));
  expect(Math.max(...gapsMs.map((ms) => Math.abs(ms - 40)))).toBeLessThan(2);
});

test('the brackets and the Ctrl keys are the paddles, and swap with them', async ({
  page,
}) => {
  await openPaddles(page);
  const cdp = await page.context().newCDPSession(page);
  const tapKeys = async (...codes) => {
    for (const code of codes) {
      const downS = Date.now() / 1000;
      await cdp.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        code,
        timestamp: downS,
      });
      await cdp.send('Input.dispatchKeyEvent', {
        type: 'keyUp',
        code,
        timestamp: downS + 0.001,
      });
      await page.waitForTimeout(700);
    }
  };
  await tapKeys('BracketLeft', 'BracketRight', 'ControlLeft', 'ControlRight');
  await button(page, 'Swap sides').tap();
  await tapKeys('BracketLeft');
  await expect(keyedText(page)).toHaveText('E T E T T');
});
