import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { BROWSER_ARGS, browserPath } from './browser';
import { APP_DIR } from './paths';

interface Icon {
  sizePx: number;
  /** The mark's share of the width. */
  share: number;
  ink: string;
  /** Transparent unless given. */
  ground?: string;
  isRounded?: boolean;
}

const [LIME, OLIVE, BLACK, WHITE] = ['#CDF546', '#5A7209', '#000000', '#FFFFFF'];
/** Android may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SHARE = 0.42;

const ICONS: Record<string, Icon> = {
  'assets/icons/app.png': { sizePx: 1024, share: 0.62, ink: LIME, ground: BLACK },
  'assets/icons/adaptive.png': { sizePx: 1024, share: ADAPTIVE_SHARE, ink: LIME },
  'assets/icons/monochrome.png': { sizePx: 1024, share: ADAPTIVE_SHARE, ink: WHITE },
  'assets/icons/splash-light.png': { sizePx: 1024, share: ADAPTIVE_SHARE, ink: OLIVE },
  'assets/icons/notification.png': { sizePx: 96, share: 0.84, ink: WHITE },
  'assets/icons/favicon.png': { sizePx: 96, share: 0.72, ink: LIME, ground: BLACK, isRounded: true },
  'public/icon-192.png': { sizePx: 192, share: 0.62, ink: LIME, ground: BLACK },
  'public/icon-512.png': { sizePx: 512, share: 0.56, ink: LIME, ground: BLACK },
};

/** An interval workout's bars, which lean forward and spell M. Each is its top and its height in a mark 100 wide. */
const BARS = [
  [0, 78],
  [10, 34],
  [26, 34],
  [10, 34],
  [0, 78],
];

function svgOf({ share, ink, ground = 'none', isRounded }: Icon): string {
  const bars = BARS.map(
    ([top, height], index) =>
      `<rect x="${index * 18.4}" y="${top}" width="14.4" height="${height}" rx="4.5"/>`,
  );
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <rect x="-50" y="-50" width="100" height="100" rx="${isRounded ? 22 : 0}" fill="${ground}"/>
    <g fill="${ink}" transform="scale(${share}) skewX(-9) translate(-44 -39)">${bars.join('')}</g>
  </svg>`;
}

const browser = await chromium.launch({ executablePath: browserPath(), args: BROWSER_ARGS });
const page = await browser.newPage();
for (const [file, icon] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
  await page.setContent(svgOf(icon));
  await page.screenshot({ path: join(APP_DIR, file), omitBackground: true });
}
await browser.close();
