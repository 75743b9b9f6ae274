// Makes assets/images/ from the drawings in assets/artwork/.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { colors } from '@/components/ui/palette';
import { chromiumOptions } from '@/test/support/chromium';

const SILHOUETTE_FILTERS = { black: 'brightness(0)', white: 'brightness(0) invert(1)' };

type Picture = {
  file: string;
  source: 'mark' | 'backdrop';
  size: number;
  /** The part of the picture's width that the drawing takes. */
  share?: number;
  background?: string;
  silhouette?: keyof typeof SILHOUETTE_FILTERS;
};

// Android may mask all but a 66 dp circle of a 108 dp icon layer.
const ANDROID_SAFE_SHARE = 60 / 108;

const PICTURES: Picture[] = [
  { file: 'icon.png', source: 'mark', size: 1024, share: 0.78, background: colors.surfaceVariant },
  { file: 'adaptive-icon.png', source: 'mark', size: 1024, share: ANDROID_SAFE_SHARE },
  {
    file: 'monochrome-icon.png',
    source: 'mark',
    size: 1024,
    share: ANDROID_SAFE_SHARE,
    silhouette: 'black',
  },
  { file: 'notification-icon.png', source: 'mark', size: 96, share: 0.92, silhouette: 'white' },
  // Android masks the splash to a circle slightly narrower than the image.
  { file: 'splash.png', source: 'mark', size: 1024, share: 0.88 },
  { file: 'favicon.png', source: 'mark', size: 48, share: 0.92, background: colors.surfaceVariant },
  { file: 'mark.png', source: 'mark', size: 144 },
  { file: 'backdrop.jpg', source: 'backdrop', size: 600 },
];

const asset = (...path: string[]) => join(__dirname, '../../assets', ...path);

async function render(page: Page, picture: Picture) {
  const { file, source, size, share = 1, background = 'transparent', silhouette } = picture;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${share * 100}%; filter: ${silhouette ? SILHOUETTE_FILTERS[silhouette] : 'none'} }
    </style>
    ${readFileSync(asset('artwork', `${source}.svg`), 'utf8')}`);
  const format = file.endsWith('.jpg') ? { quality: 84 } : { omitBackground: true };
  await page.screenshot({ path: asset('images', file), ...format });
}

async function renderPictures() {
  const browser = await chromium.launch(chromiumOptions);
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) await render(page, picture);
  } finally {
    await browser.close();
  }
}

void renderPictures();
