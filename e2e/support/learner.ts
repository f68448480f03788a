import { expect, type Page } from '@playwright/test';

import { hearFile } from './audioProbe';
import { fingerOnKey } from './touchDriver';

const tap = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).tap();

/** Learns the prompt from its sound alone, at the Standard tier. */
export async function hearPattern(page: Page): Promise<string> {
  const tones = await hearFile(page);
  return tones.map((tone) => (tone.durationMs < 160 ? '.' : '-')).join('');
}

/** Starts a lesson from Learn, and goes past the introduction to prompt 1. */
export async function startAndSkip(page: Page): Promise<void> {
  await tap(page, 'Start lesson');
  await hearFile(page);
  await tap(page, 'Skip');
}

/** Answers 20 prompts by ear, the first `wrong` of them with a single dot. */
export async function answerLesson(page: Page, wrong = 0): Promise<string[]> {
  const finger = await fingerOnKey(page);
  const heard: string[] = [];
  for (let index = 0; index < 20; index++) {
    const pattern = await hearPattern(page);
    heard.push(pattern);
    await finger.pattern(index < wrong ? '.' : pattern);
    await tap(page, 'Done');
    if (index < wrong) expect(await hearPattern(page)).toBe(pattern);
  }
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  return heard;
}
