import os from 'node:os';

import { SetupError } from './processes.mjs';

const BASE_PORT = Number(process.env.DEV_BASE_PORT ?? 8080);

/** The ports of `npm run dev`. DEV_BASE_PORT moves all of them. */
export const DEV_PORTS = {
  api: BASE_PORT,
  deviceBundler: BASE_PORT + 1,
  preview: BASE_PORT + 2,
  inbox: BASE_PORT + 3,
};

/** Returns the IPv4 address at which a device on the same network reaches this computer. */
export function getLanAddress() {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) throw new SetupError('This computer has no IPv4 network address.');
  return networkInterface.address;
}
