import { startWalk, WALKS } from './support/doubleTapWalks';
import { test } from './support/fixtures';

const SIZES = [
  { width: 320, height: 568 },
  { width: 360, height: 780 },
  { width: 390, height: 844 },
];

for (const [name, walk] of Object.entries(WALKS)) {
  for (const size of SIZES) {
    for (const apartMs of [80, 250]) {
      test(`double taps ${apartMs} ms apart at ${size.width}×${size.height} act once in ${name}`, async ({
        page,
      }) => {
        await page.setViewportSize(size);
        await walk(await startWalk(page, apartMs));
      });
    }
  }
}
