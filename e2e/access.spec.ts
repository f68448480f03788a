import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { visitScreens } from './support/screens';

/** Does what a phone's largest text setting does: 2×, up to each text's own limit. */
function enlargeText() {
  for (const element of document.querySelectorAll(
    '[dir=auto]:not([data-enlarged])',
  )) {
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
    element.style.fontSize = `${scale * parseFloat(getComputedStyle(element).fontSize)}px`;
    element.dataset.enlarged = '';
  }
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

for (const [name, width, height, largeText] of [
  ['a small phone', 320, 568, false],
  ['a small phone with large text', 320, 568, true],
  ['a phone with large text', 390, 844, true],
  ['a tablet', 820, 1180, false],
  ['a tablet on its side', 1280, 800, false],
]) {
  test(`nothing is cut off or under 44 dp on ${name}`, async ({
    page,
  }, info) => {
    await page.setViewportSize({ width, height });
    await visitScreens(page, async (screen) => {
      if (largeText) await page.evaluate(enlargeText);
      await page.screenshot({ path: info.outputPath(`${screen}.png`) });
      expect.soft(await page.evaluate(findLayoutFaults), screen).toEqual([]);
    });
  });
}
