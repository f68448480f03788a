import { fingerOnKey } from './support/touchDriver';
import { expect, openApp, test } from './support/fixtures';

test('an unknown pattern is spoken as such, and a question mark is not', async ({
  page,
}) => {
  await openApp(page, 'key');
  const finger = await fingerOnKey(page);
  const text = page.getByTestId('keyed-text');
  await finger.pattern('..--..');
  await expect(text).toHaveText('?');
  await finger.pattern('........');
  await expect(text).toHaveText(/^\? ?\? ?$/);
  await expect(text.getByRole('img', { name: 'unknown pattern' })).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
});
