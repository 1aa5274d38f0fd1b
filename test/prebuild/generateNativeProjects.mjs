import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from '../../dev/support/expo.mjs';
import { ROOT_DIRECTORY } from '../../dev/support/paths.mjs';

const CONFIGURATION_PATHS = ['app.config.js', 'assets', 'locales', 'package.json'];
const AUTOLINKING_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/autolinking');
const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
};

/**
 * Runs `expo prebuild` on a temporary copy of the app's configuration, and resolves with that
 * directory. The copy leaves a developer's own android/ and ios/ untouched.
 */
export async function generateNativeProjects(env) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'pinproof-prebuild-'));
  for (const name of CONFIGURATION_PATHS) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  for (const [name, content] of Object.entries(FIREBASE_FILES)) {
    await writeFile(path.join(directory, name), content);
  }
  await runExpo(['prebuild', '--no-install', directory], { CI: '1', ...env });
  return directory;
}

/** Lists the React Native libraries that Gradle or CocoaPods would link for `platform`. */
export function listLinkedLibraries(platform, env) {
  const json = execFileSync(
    process.execPath,
    [AUTOLINKING_PATH, 'react-native-config', '--platform', platform, '--json'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env } },
  );
  return Object.keys(JSON.parse(json).dependencies);
}
