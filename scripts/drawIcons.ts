import { chromium } from '@playwright/test';

import { lengthOf, patternSpans } from '@/core/morse/timing';
import { colour } from '@/theme';

import { launchOptions } from './chromium';

/** Every picture is drawn on a square this wide, centred on the origin. */
const CANVAS = 100;
const DOT = 13;
const RING_RADIUS = 46;

/** A dot and a dash, as the app draws Morse, in a ring. */
function emblem(accent: string, earned: string): string {
  const spans = patternSpans('.-', DOT);
  const pills = spans.map(
    ({ startMs, durationMs }, index) =>
      `<rect x="${startMs - lengthOf(spans) / 2}" y="${-DOT / 2}"
        width="${durationMs}" height="${DOT}" rx="${DOT / 2}"
        fill="${index === 0 ? earned : accent}"/>`,
  );
  return `${pills.join('')}
    <circle r="${RING_RADIUS}" fill="none" stroke="${accent}" stroke-width="4"/>`;
}

const PLAIN = emblem(colour.accent, colour.earned);

const GLOWING = `<filter id="glow" filterUnits="userSpaceOnUse" x="-70" y="-70"
    width="140" height="140"><feGaussianBlur stdDeviation="3.5"/></filter>
  <circle r="${RING_RADIUS}" fill="${colour.control}"/>
  <g filter="url(#glow)" opacity="0.85">${PLAIN}</g>${PLAIN}`;

interface Picture {
  readonly pixels: number;
  readonly art: string;
  readonly scale: number;
  readonly opaque?: boolean;
}

const PICTURES: Readonly<Record<string, Picture>> = {
  // The App Store refuses an icon with transparency.
  icon: { pixels: 1024, art: GLOWING, scale: 0.8, opaque: true },
  // A launcher may cut away all but the middle 61%.
  'adaptive-icon': { pixels: 512, art: GLOWING, scale: 0.54 },
  'monochrome-icon': {
    pixels: 512,
    art: emblem(colour.text, colour.text),
    scale: 0.54,
  },
  // Android cuts the splash picture to a circle.
  splash: { pixels: 800, art: GLOWING, scale: 0.76 },
  favicon: { pixels: 48, art: PLAIN, scale: 1, opaque: true },
};

/** Redraws assets/ with Chromium: `npm run icons`. */
async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const [name, picture] of Object.entries(PICTURES)) {
    const { pixels, art, scale, opaque } = picture;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<body style="margin: 0; background: ${opaque ? colour.page : 'none'}">
        <svg style="display: block"
          viewBox="${-CANVAS / 2} ${-CANVAS / 2} ${CANVAS} ${CANVAS}">
          <g transform="scale(${scale})">${art}</g>
        </svg>
      </body>`,
    );
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: !opaque,
    });
  }
  await browser.close();
}

void drawIcons();
