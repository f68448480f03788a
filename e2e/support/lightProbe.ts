import type { Page } from '@playwright/test';

/** A flash, timed by the frames that showed it. */
interface Flash {
  startMs: number;
  durationMs: number;
  /** The share of the window that was lit. */
  area: number;
}

/** Looks at every frame, and notes when each recorded tone reached the page. */
const PROBE = `(() => {
  const light = (window.light = { flashes: [], lit: null, lampShown: false });
  const find = (id) => document.querySelector('[data-testid=' + id + ']');
  const look = () => {
    const lit = find('screen-flash') ?? find('lamp');
    const nowMs = performance.now();
    light.lampShown = find('lamp-housing') !== null;
    if (lit) {
      const { width, height } = lit.getBoundingClientRect();
      light.lit ??= { startMs: nowMs };
      light.lit.area = (width * height) / (innerWidth * innerHeight);
    } else if (light.lit) {
      light.flashes.push({ ...light.lit, durationMs: nowMs - light.lit.startMs });
      light.lit = null;
    }
    requestAnimationFrame(look);
  };
  look();
  audioProbe.tones.push = (tone) =>
    Array.prototype.push.call(audioProbe.tones, { ...tone, reportedMs: performance.now() });
})()`;

/** Switches the screen's light on, past its warning, and starts watching it. */
export async function watchScreenLight(page: Page) {
  await page
    .getByRole('switch', { name: 'Screen', exact: true })
    .dispatchEvent('click');
  await page.getByRole('button', { name: 'Turn it on' }).dispatchEvent('click');
  await page.evaluate(PROBE);
}

/** The flashes that ended since the last call. */
export function takeFlashes(page: Page): Promise<Flash[]> {
  return page.evaluate('light.flashes.splice(0)');
}

/** Waits for a signal to end, and returns its flashes. */
export async function seeSignal(
  page: Page,
  timeout = 15_000,
): Promise<Flash[]> {
  await page.waitForFunction(
    'light.flashes.length > 0 && !light.lampShown',
    null,
    { timeout },
  );
  return takeFlashes(page);
}

export const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[values.length >> 1];

/** The recorder knows that a tone is over this long after its nominal end. */
const REPORTED_AFTER_MS = 8;

/**
 * How long after each edge of the sound the light's came. The recorder has its
 * own clock, which is set against the page's by the reports round each tone.
 */
export function lightLagsMs(
  flashes: Flash[],
  tones: { startMs: number; durationMs: number; reportedMs?: number }[],
): number[] {
  const offsetsMs = tones.map(
    (tone) =>
      tone.reportedMs! - REPORTED_AFTER_MS - tone.startMs - tone.durationMs,
  );
  return tones.flatMap((tone, index) => {
    const offsetMs = median(offsetsMs.slice(Math.max(0, index - 3), index + 4));
    const lagMs = flashes[index].startMs - tone.startMs - offsetMs;
    return [lagMs, lagMs + flashes[index].durationMs - tone.durationMs];
  });
}
