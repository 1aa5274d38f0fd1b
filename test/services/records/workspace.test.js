import { openWorkspace } from '../../../services/workspace';
import { createMemoryAdapters } from '../../support/createMemoryAdapters';

let adapters;

const open = () => openWorkspace({ userId: 'user', adapters, api: {}, reportError: jest.fn() });

beforeEach(() => {
  adapters = createMemoryAdapters();
});

it('keeps cached values across launches', async () => {
  const workspace = await open();
  await workspace.cache.setValue('terms', { version: '2' });
  await workspace.close();

  expect(await (await open()).cache.getValue('terms')).toEqual({ version: '2' });
});

it('keeps the value of the later cache refresh when an earlier one ends last', async () => {
  const { cache } = await open();
  let resolveEarlierLoad;
  const earlierLoad = new Promise((resolve) => (resolveEarlierLoad = resolve));
  const earlierRefresh = cache.refreshValue('team', () => earlierLoad);
  await cache.refreshValue('team', async () => 'later');

  resolveEarlierLoad('earlier');

  expect(await earlierRefresh).toBe('later');
  expect(await cache.getValue('team')).toBe('later');
});

it('notifies subscribers of a committed write and not of a failed one', async () => {
  const workspace = await open();
  const listener = jest.fn();
  workspace.subscribe(listener);

  await Promise.allSettled([
    workspace.projects.createProject('org', { name: '' }),
    workspace.projects.createProject('org', { name: 'Pier' }),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('deletes its database and files when destroyed', async () => {
  const workspace = await open();
  await adapters.files.writeBytes(`${workspace.directoryPath}/terms.pdf`, new Uint8Array(1));

  await workspace.destroy();

  expect(adapters.sqlite.hasDatabase('pinproof-user.db')).toBe(false);
  expect(adapters.files.listPaths()).toEqual([]);
});

it('opens for reading when the disk is full', async () => {
  const workspace = await open();
  await workspace.projects.createProject('org', { name: 'Pier' });
  await workspace.close();
  adapters.sqlite.setDiskFull(true);

  expect(await (await open()).projects.listProjects('org')).toHaveLength(1);
});

it('can be destroyed after an attempt to open it has failed', async () => {
  adapters.sqlite.setDiskFull(true);
  await expect(open()).rejects.toThrow('disk is full');
  adapters.sqlite.setDiskFull(false);

  await (await open()).destroy();

  expect(adapters.sqlite.hasDatabase('pinproof-user.db')).toBe(false);
});

it('refuses a database written by a newer version of the app', async () => {
  const handle = await adapters.sqlite.openDatabase('pinproof-user.db');
  await handle.execAsync('PRAGMA user_version = 99');
  await handle.closeAsync();

  await expect(open()).rejects.toThrow('database version 99');
});
