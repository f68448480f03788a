import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { visitScreens } from './support/screens';

/** Does what a phone's largest text setting does: 2×, up to each text's own limit. */
function enlargeText() {
  for (const element of document.querySelectorAll('[dir=auto]')) {
    const key = Object.keys(element).find((name) =>
      name.startsWith('__reactFiber'),
    );
    let scale = 2;
    for (
      let fiber = element[key].return;
      typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const props = fiber.memoizedProps ?? {};
      scale = Math.min(
        scale,
        props.allowFontScaling === false
          ? 1
          : (props.maxFontSizeMultiplier ?? 2),
      );
    }
    if (scale === 1) continue;
    element.dataset.ownSize = element.style.fontSize;
    element.style.fontSize = `${scale * parseFloat(getComputedStyle(element).fontSize)}px`;
  }
}

function restoreText() {
  for (const element of document.querySelectorAll('[data-own-size]')) {
    element.style.fontSize = element.dataset.ownSize;
    delete element.dataset.ownSize;
  }
}

/** A new size is measured and drawn over several frames. */
async function settleLayout() {
  let quietFrames = 0;
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  for (let frame = 0; quietFrames++ < 4 && frame < 20; frame++)
    await new Promise((resolve) =>
      requestAnimationFrame(() => setTimeout(resolve)),
    );
  observer.disconnect();
}

/** Controls that are too small, and anything that spills out of what holds it. */
function findLayoutFaults() {
  const faults = [];
  const controls =
    '[role=button],[role=switch],[role=radio],[role=checkbox],[role=slider],[role=tab],textarea';
  for (const element of document.querySelectorAll(`${controls},[dir=auto]`)) {
    const box = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    // The rhythm strip lets its oldest letters slide out of view.
    const slides = name.length === 1 && element.closest('[data-testid=key]');
    if (
      !name ||
      slides ||
      box.width === 0 ||
      element.closest('[aria-hidden=true]')
    )
      continue;
    // A keyboard has ten keys to a row, which leaves each 30 dp on a small phone.
    const narrowest = element.closest('[data-testid=keyboard]') ? 29.9 : 43.9;
    if (
      element.matches(controls) &&
      (box.width < narrowest || box.height < 43.9)
    )
      faults.push(`small: ${name}`);
    if (element.scrollWidth > element.clientWidth + 1)
      faults.push(`cut: ${name}`);
    let scrolls = false;
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const frame = parent.getBoundingClientRect();
      if (frame.width === 0 || frame.height === 0) continue;
      scrolls ||= /auto|scroll/.test(getComputedStyle(parent).overflowY);
      const across = Math.max(frame.left - box.left, box.right - frame.right);
      const down = Math.max(frame.top - box.top, box.bottom - frame.bottom);
      if (across > 1.5 || (down > 1.5 && !scrolls)) {
        faults.push(`spills: ${name}`);
        break;
      }
    }
  }
  return faults;
}

test('axe finds no serious fault on any screen', async ({ page }) => {
  test.slow();
  await visitScreens(page, async (screen) => {
    const { violations, passes } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
    expect(passes.length).toBeGreaterThan(5);
    expect.soft(serious, screen).toEqual([]);
  });
});

for (const [text, sizes] of [
  ['normal', ['320x568', '820x1180', '1280x800']],
  ['large', ['320x568', '390x844']],
]) {
  test(`nothing is cut off or too small in ${text} text, at ${sizes.join(', ')}`, async ({
    page,
  }, info) => {
    test.slow();
    await visitScreens(page, async (screen) => {
      for (const size of sizes) {
        const [width, height] = size.split('x').map(Number);
        await page.setViewportSize({ width, height });
        await page.evaluate(settleLayout);
        if (text === 'large') {
          await page.evaluate(enlargeText);
          await page.evaluate(settleLayout);
        }
        const faults = await page.evaluate(findLayoutFaults);
        if (faults.length > 0 || process.env.SCREENSHOTS)
          await page.screenshot({
            path: info.outputPath(`${size} ${screen}.png`),
          });
        expect.soft(faults, `${screen} at ${size}`).toEqual([]);
        await page.evaluate(restoreText);
      }
    });
  });
}
