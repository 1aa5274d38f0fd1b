// Compiles the development build and installs it on a device. It loads its JavaScript from the
// bundler that `npm run dev -- --lan` starts, and calls that command's server.
import { DEV_PORTS, getLanAddress } from '../support/addresses.mjs';
import { runExpo } from '../support/expo.mjs';
import { runScript } from '../support/processes.mjs';

const [platform, ...expoArgs] = process.argv.slice(2);

await runScript(() =>
  runExpo([`run:${platform}`, '--device', '--port', String(DEV_PORTS.deviceBundler), ...expoArgs], {
    PINPROOF_API_URL: process.env.PINPROOF_API_URL ?? `http://${getLanAddress()}:${DEV_PORTS.api}`,
  }),
);
