import http from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { runExpo } from './expo.mjs';
import { CACHE_DIRECTORY } from './paths.mjs';
import { listenOnLoopback } from './processes.mjs';

const EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

/**
 * Bundles the dev entry for the browser and serves it on loopback. PREVIEW_URL names a preview
 * that is already running, such as that of `npm run dev`, and skips the bundling.
 */
export async function startPreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };

  await runExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    EXPORT_DIRECTORY,
    'dev',
  ]);
  const serveFile = serveStatic(EXPORT_DIRECTORY);
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  return {
    url: `http://localhost:${await listenOnLoopback(server)}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
