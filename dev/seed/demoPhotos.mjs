import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { SetupError } from '../support/processes.mjs';
import { createRandom, HEIGHT, WIDTH } from './drawing.mjs';
import { SCENES } from './scenes.mjs';

const CLOSE_UP_REGION = { left: 340, top: 240, width: 600, height: 450 };

/** Returns a wide shot and a close-up of `scene`, drawn with grain and a vignette. */
async function drawPhotos(scene, random) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${SCENES[scene](random)}
    <radialGradient id="vignette" r=".8"><stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#vignette)"/>
  </svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const grain = { create: { width: 256, height: 256, channels: 3, noise } };
  const wideShot = await sharp(Buffer.from(svg))
    .composite([{ input: grain, tile: true, blend: 'soft-light' }])
    .jpeg()
    .toBuffer();
  const closeUp = await sharp(wideShot).extract(CLOSE_UP_REGION).resize(WIDTH).jpeg().toBuffer();
  return [wideShot, closeUp];
}

/** Returns up to two JPEGs of `directory` whose names contain `scene`, or else any one of them. */
async function readPhotos(directory, scene, random) {
  const fileNames = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name));
  if (fileNames.length === 0) {
    throw new SetupError(`DEMO_PHOTO_DIRECTORY ${directory} contains no JPEG files`);
  }
  const matches = fileNames.filter((name) => name.includes(scene)).slice(0, 2);
  const selection =
    matches.length > 0 ? matches : [fileNames[Math.floor(random() * fileNames.length)]];
  return Promise.all(
    selection.map((name) =>
      sharp(path.join(directory, name))
        .autoOrient()
        .resize(2560, 2560, { fit: 'inside', withoutEnlargement: true })
        .jpeg()
        .toBuffer(),
    ),
  );
}

/** Returns the JPEGs of one demo record: drawn, or read from DEMO_PHOTO_DIRECTORY when it is set. */
export function loadDemoPhotos({ scene, title }) {
  const directory = process.env.DEMO_PHOTO_DIRECTORY;
  const random = createRandom(title);
  return directory ? readPhotos(directory, scene, random) : drawPhotos(scene, random);
}
