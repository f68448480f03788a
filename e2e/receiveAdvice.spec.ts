import { record } from '@/bench/decoder/recording';

import { button, expect, openApp } from './support/fixtures';
import { testHearing } from './support/microphone';

const test = testHearing(() =>
  record({ text: 'CQ '.repeat(12).trim(), wpm: 8, snrDb: -12.5, toneDb: -40 }),
);

test('following the advice leads from no text to the right text', async ({
  page,
}) => {
  const received = page.getByTestId('received-text');
  const status = page.getByTestId('received-status');
  await openApp(page, 'receive');
  await page.getByTestId('mic').tap();
  await expect(status).toContainText('Faint signal', { timeout: 20_000 });
  await expect(received).toHaveText('');

  await button(page, /^Set to/).tap();
  await expect(
    page.getByRole('slider', { name: 'Sensitivity' }),
  ).toHaveAttribute('aria-valuetext', /^([6-9]|10)$/);
  await expect(received).toContainText('CQ CQ CQ', { timeout: 40_000 });
  await expect(status).toContainText('Receiving');
});
