import { backupOf } from '@/test/backups';

import { pickBackup } from './backup';
import { fingerOnKey } from './touchDriver';
import { button, expect, openApp } from './fixtures';
import { doubleTap, tapRepeatedly } from './taps';

/** Notes each control that a touch or a click gets through to. */
function watchControls() {
  globalThis.reached = new Set();
  for (const type of ['pointerdown', 'touchstart', 'click']) {
    document.addEventListener(
      type,
      ({ target }) => {
        const control = target.closest(
          'a,button,textarea,[role=switch],[role=radio],[role=slider],[role=checkbox]',
        );
        if (control && !control.download) reached.add(control);
      },
      true,
    );
  }
}

/** A learner at level 3 who mixes up K and M, with verdicts that wait for Next. */
function profile() {
  const backup = backupOf(40);
  const recent = Array(10).fill(['M', 900]);
  return {
    ...backup,
    settings: { ...backup.settings, screenReader: true },
    stats: backup.stats.map((stat) => ({ ...stat, recent })),
  };
}

export async function startWalk(page, apartMs) {
  await page.addInitScript(watchControls);
  const heading = (name) =>
    page.getByRole('heading', { name, exact: true }).first();
  /** Double-taps, and expects `then` to show: a heading's name, or a locator. */
  async function twice(control, then?) {
    const target = control.tap ? control : button(page, control).first();
    await expect(target).toBeEnabled();
    await page.evaluate('reached.clear()');
    await doubleTap(target, apartMs);
    if (then) await expect(then.tap ? then : heading(then)).toBeVisible();
    expect(await page.evaluate('reached.size'), `${control}`).toBe(1);
  }
  const tab = (name) => page.getByTestId(`tab-${name}`);
  const learn = button(page, 'Start lesson');
  await openApp(page);
  return { page, twice, tab, learn };
}

async function importProfile({ page, twice, tab }) {
  await twice(tab('settings'), 'Settings');
  const pickers = [];
  page.on('filechooser', (picker) => pickers.push(picker));
  await pickBackup(page, profile(), twice);
  await twice('Replace', button(page, 'Undo'));
  expect(pickers).toHaveLength(1);
}

async function answerWithDot(page) {
  await (await fingerOnKey(page)).key(30);
}

/** Keys where Continue will be, before and after the last verdict gives way to it. */
async function keyOnIntoResult(page) {
  await answerWithDot(page);
  await button(page, 'Done').dispatchEvent('click');
  const { width, height } = page.viewportSize();
  const point = { x: 0.6 * width, y: height - 40 };
  await tapRepeatedly(page, Array(7).fill(point), 200, async (tap) => {
    if (tap !== 1) return;
    await button(page, 'Next').dispatchEvent('click');
    await expect(button(page, 'Continue')).toBeEnabled();
  });
}

async function answerPrompts(page, count) {
  for (let prompt = 0; prompt < count; prompt++) {
    await answerWithDot(page);
    for (const name of ['Done', 'Next'])
      await button(page, name).dispatchEvent('click');
  }
}

/** Between them, every control that changes screen, opens a dialog or removes a row. */
export const WALKS = {
  async 'Settings, messages and Chart'(walk) {
    const { page, twice, tab } = walk;
    await importProfile(walk);
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await twice('Export…');
    await expect(page.getByRole('dialog')).toBeHidden();
    await twice('Reset progress', 'Reset your progress?');
    await twice('Cancel', 'Settings');
    await expect(page.getByTestId('session')).toHaveCount(10);
    await twice('Reset progress', 'Reset your progress?');
    await twice(
      'Reset',
      page.getByTestId('notice').getByText('Progress was reset.'),
    );
    expect(downloads).toHaveLength(1);

    await twice(tab('key'), 'Key');
    await twice('Playback', 'Playback');
    const messages = page.getByTestId('message');
    await expect(messages.first()).toBeAttached();
    await twice(/^Delete/, button(page, 'Undo'));
    await expect(messages).toHaveText([/CQ 1/, /CQ 0/]);
    await twice(/^Delete/);
    await expect(messages).toHaveText([/CQ 0/]);
    await twice('Undo');
    await expect(messages).toHaveText([/CQ 1/, /CQ 0/]);
    await twice(/^CQ CQ 1/);
    await expect(page.getByRole('textbox')).toHaveValue('CQ CQ 1');
    const light = page.getByRole('switch', { name: /Screen/ });
    for (const answer of ['Leave it off', 'Turn it on']) {
      await twice(light, 'The light will flash');
      await twice(answer, 'Playback');
    }
    await expect(light).toBeChecked();
    await twice('Back', 'Key');

    await twice(tab('receive'), 'Receive');
    await twice(tab('chart'), 'Chart');
    await twice('Show the tree full screen', 'Tree');
    await twice('Back', 'Chart');
  },

  async 'the Key tab'({ page, twice, tab }) {
    const text = page.getByTestId('keyed-text');
    await twice(tab('key'), 'Key');
    const slowR = [200, 200, 600, 200, 200, 700];
    await (await fingerOnKey(page)).key(...Array(4).fill(slowR).flat());
    await twice('Match my hand');
    await expect(text).toHaveText('RRRR');
    await twice('Clear', button(page, 'Undo'));
    await twice('Undo');
    await expect(text).toHaveText('RRRR');
  },

  async 'a lesson'({ page, twice, learn }) {
    const letter = page.getByTestId('letter');
    await twice(learn, letter.getByText('K'));
    await twice('Next', letter.getByText('M'));
    await twice('Exit lesson', 'Leave this lesson?');
    await twice('Keep going', letter.getByText('M'));
    await twice('Skip', button(page, 'Done'));
    await page
      .getByRole('switch', { name: 'Screen reader mode' })
      .dispatchEvent('click');
    await answerWithDot(page);
    await twice('Done', button(page, 'Next'));
    await twice('Next', button(page, 'Done'));
    await answerPrompts(page, 18);
    await keyOnIntoResult(page);
    await twice('Retry', 'Lesson');
    await expect(button(page, 'Done')).toBeDisabled();
    await answerPrompts(page, 20);
    await twice('Continue', learn);
  },

  async 'the course’s other screens'(walk) {
    const { page, twice, tab, learn } = walk;
    const leave = async (to) => {
      await twice(/^Exit/, button(page, 'Leave'));
      await twice('Leave', to);
    };
    await importProfile(walk);
    await twice(tab('learn'), learn);
    for (const name of ['Listen', 'Words']) {
      await twice(page.getByTestId(`start-${name.toLowerCase()}`), name);
      await leave(learn);
    }
    await twice(
      page.getByTestId('suggestion').getByRole('button'),
      button(page, /^Exit/),
    );
    await leave(learn);
    for (const [place, start] of [
      ['Path', /^Listen, level 3/],
      ['Practice', 'Start practice'],
      ['Progress', /^Drill/],
    ]) {
      await twice(place, place);
      await twice(start, button(page, /^Exit/));
      await leave(place);
      await twice('Back', learn);
    }
    await twice(page.getByTestId('start-send'), 'Send');
    await answerPrompts(page, 20);
    await twice(page.getByTestId('next-step'), button(page, /^Exit/));
  },
};
