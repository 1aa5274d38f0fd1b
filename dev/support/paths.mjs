import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Holds development media, exports and test output. Git ignores it. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
