import { test as base, expect, type Page } from '@playwright/test';

import { serve } from '@/scripts/serve';

import { installAudioProbe } from './audioProbe';

/** Every test runs on the exported build, and fails on any page error. */
export const test = base.extend<object, { origin: string }>({
  origin: [
    async ({ browserName: _ }, provide) => {
      const server = await serve(process.env.DIST ?? 'dist');
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    await installAudioProbe(page);
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Screens that are out of sight are aria-hidden, so roles find only this one. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export async function openApp(page: Page, tab?: string) {
  await page.goto('/');
  await expect(page.getByText('Recent sessions')).toBeVisible();
  if (tab) await openTab(page, tab);
}

export async function openTab(page: Page, tab: string) {
  await page.getByTestId(`tab-${tab}`).tap();
}

/** What the browser tells a page when another app comes to the front. */
export async function setBackground(page: Page, hidden: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
}
