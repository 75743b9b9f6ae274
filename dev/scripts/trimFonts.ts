// Makes assets/fonts/ and the manual's fonts from Barlow, without the parts that are never drawn.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import subsetFont from 'subset-font';

const BARLOW = dirname(require.resolve('@expo-google-fonts/barlow/package.json'));
const ASSETS = join(__dirname, '../../assets');
/** No hinting, which phones' dense screens do not need, and no small capitals or fractions. */
const PLAIN = { noHinting: true, keepFeatures: ['kern', 'tnum'] };

const charactersUpTo = (last: number) =>
  Array.from({ length: last + 1 }, (_, code) => String.fromCharCode(code)).join('');

// The app shows names that people type, so it keeps every letter. The manual's text is our own.
const APP_CHARACTERS = charactersUpTo(0x22ff);
const MANUAL_CHARACTERS = `${charactersUpTo(0x7e)}\u00a0·×–−‘’“”•…`;

const trim = (weight: string, characters: string, targetFormat: 'sfnt' | 'woff2') =>
  subsetFont(readFileSync(join(BARLOW, weight, `Barlow_${weight}.ttf`)), characters, {
    targetFormat,
    ...PLAIN,
  });

/** A WebView cannot see the app's fonts, so the manual carries its own. */
const forManual = async (weight: string) =>
  `data:font/woff2;base64,${(await trim(weight, MANUAL_CHARACTERS, 'woff2')).toString('base64')}`;

async function trimFonts() {
  for (const weight of ['500Medium', '600SemiBold', '700Bold']) {
    writeFileSync(
      join(ASSETS, `fonts/Barlow_${weight}.ttf`),
      await trim(weight, APP_CHARACTERS, 'sfnt'),
    );
  }
  copyFileSync(join(BARLOW, 'LICENSE_FONT'), join(ASSETS, 'fonts/OFL.txt'));
  const manual = { regular: await forManual('500Medium'), bold: await forManual('700Bold') };
  writeFileSync(join(__dirname, '../../manual/fonts.json'), `${JSON.stringify(manual, null, 2)}\n`);
}

void trimFonts();
