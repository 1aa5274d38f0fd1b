// Rewrites the app icon, adaptive icon and splash image in assets/ from assets/logo.svg.
import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

const ASSET_DIRECTORY = new URL('../../assets/', import.meta.url);
const IMAGE_SIZE_PX = 1024;
const VIOLET = '#7C3AED';
const WHITE = '#FFFFFF';

const logoSvg = await readFile(new URL('logo.svg', ASSET_DIRECTORY), 'utf8');
const invertedLogoSvg = logoSvg.replace(/#\w{6}/g, (color) => (color === VIOLET ? WHITE : VIOLET));

const writeIcon = async ({ fileName, svg, logoSizePx, background }) => {
  const marginPx = (IMAGE_SIZE_PX - logoSizePx) / 2;
  const png = await sharp(Buffer.from(svg), { density: 1600 })
    .resize(logoSizePx)
    .flatten(background ? { background } : false)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: background ?? 'transparent',
    })
    .png()
    .toBuffer();
  await writeFile(new URL(fileName, ASSET_DIRECTORY), png);
};

// The App Store rejects an icon with an alpha channel.
await writeIcon({
  fileName: 'icon.png',
  svg: invertedLogoSvg,
  logoSizePx: 760,
  background: VIOLET,
});
// Android masks the foreground to a circle of 66/108 of its size.
await writeIcon({ fileName: 'adaptive-icon.png', svg: invertedLogoSvg, logoSizePx: 520 });
await writeIcon({ fileName: 'splash-icon.png', svg: logoSvg, logoSizePx: 768 });
