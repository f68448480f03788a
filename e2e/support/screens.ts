import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { fingerOnKey } from './finger';
import { button, expect, openApp, openTab } from './fixtures';
import { editDatabase, writeDatabaseFile } from './storage';

/** Walks through every screen and dialog, well filled, and looks at each. */
export async function visitScreens(
  page: Page,
  look: (name: string) => Promise<void>,
) {
  const tap = (name) => button(page, name).tap();
  const stop = async (name) => {
    await page.waitForTimeout(700);
    await look(name);
  };
  await openApp(page);
  await stop('first launch');
  await writeDatabaseFile(page, readFileSync('test/fixtures/version-1.db'));
  await editDatabase(
    page,
    'UPDATE Progress SET level = 34, totalXp = 123450, streak = 365; UPDATE Settings SET keyButtons = 0',
  );
  await openApp(page);
  await stop('Learn');

  await tap('Start lesson');
  await stop('introduction');
  await tap('Skip');
  await stop('prompt');
  await page.getByRole('switch', { name: 'Dot and Dash buttons' }).tap();
  for (let prompt = 0; prompt < 20; prompt++) {
    for (const name of prompt === 0 ? Array(5).fill('Dash') : ['Dot'])
      await tap(name);
    await tap('Done');
    if (prompt === 0) {
      await stop('verdict');
      await tap('Exit lesson');
      await stop('exit dialog');
      await tap('Keep going');
    }
    await tap('Next');
  }
  await expect(button(page, 'Continue')).toBeEnabled();
  await stop('result');
  await tap('Continue');

  await openTab(page, 'key');
  await stop('Key with buttons');
  await page.getByRole('switch', { name: 'Dot and Dash buttons' }).tap();
  const finger = await fingerOnKey(page);
  await finger.key(...Array(4).fill([130, 60, 390, 60, 130, 300]).flat());
  await expect(button(page, 'Dismiss')).toBeVisible();
  await stop('Key with a hint');
  await tap('Playback');
  await page.getByRole('textbox').fill('Señor, CQ CQ from the scout camp');
  await stop('Playback');
  await tap('Back');
  await openTab(page, 'receive');
  await stop('Receive');
  await openTab(page, 'chart');
  await tap(/^Hear Q, dash/);
  await stop('Chart');
  await tap('Show the tree full screen');
  await stop('tree');
  await tap('Back');
  await openTab(page, 'settings');
  await stop('Settings');
  await tap('Reset progress');
  await stop('reset dialog');
}
