import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { idealHand, timesOf } from '@/test/hands';

import { visitDataScreens } from './backup';
import { fingerOnKey } from './touchDriver';
import { button, expect, openApp, openTab } from './fixtures';
import { editDatabase, writeDatabaseFile } from './storage';

async function visitCourse(page: Page, tap, stop) {
  const press = (id) => page.getByTestId(id).dispatchEvent('click');
  const leave = async () => {
    await tap('Exit exercise');
    await tap('Leave');
  };
  await press('start-listen');
  await stop('Listen');
  // In this mode verdicts wait.
  await page.getByRole('switch', { name: 'Screen reader mode' }).tap();
  await stop('a notice in an exercise');
  await expect(page.getByTestId('notice')).toHaveCount(0);
  await press('answer-Q');
  await stop('Listen verdict');
  await leave();
  await press('start-words');
  await stop('Words');
  for (const char of 'MORSE') await press(`answer-${char}`);
  await tap('Done');
  await stop('Words verdict');
  await leave();
  for (const id of ['start-send', 'start-send-words']) {
    await press(id);
    await tap('Show me');
    await tap('Dot');
    await stop(id);
    await leave();
  }
  for (const place of ['Path', 'Progress']) {
    await tap(place);
    await stop(place);
    await tap('Back');
  }
  await tap('Practice');
  await tap('Add Prosigns');
  await stop('Practice');
  await tap('Start practice');
  await stop('Listen with prosigns');
  await press('answer-<SOS>');
  await stop('a prosign’s verdict');
  await leave();
  await tap('Back');
}

/** Walks through every screen and dialog, well filled, and looks at each. */
export async function visitScreens(
  page: Page,
  look: (name: string) => Promise<void>,
) {
  const tap = (name) => button(page, name).dispatchEvent('click');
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

  await visitCourse(page, tap, stop);

  await openTab(page, 'key');
  await stop('Key with buttons');
  await page.getByRole('switch', { name: 'Dot and Dash buttons' }).tap();
  const finger = await fingerOnKey(page);
  await finger.key(...timesOf('SOS SOS', idealHand(190)));
  await expect(button(page, 'Match my hand')).toBeVisible();
  await stop('Key with a hint');
  await tap('Paddles');
  await stop('Key with paddles');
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
  await tap('Cancel');
  await visitDataScreens(page, stop);
}
