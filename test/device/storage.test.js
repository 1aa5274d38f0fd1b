import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';

import { crypto } from '../../services/device/crypto';
import { secureStorage } from '../../services/device/secureStorage';
import { sqlite } from '../../services/device/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
  };
});

describe('sqlite', () => {
  it('opens a database by name', async () => {
    SQLite.openDatabaseAsync.mockImplementation(async (name) => ({ databasePath: name }));

    expect(await sqlite.openDatabase('user.db')).toEqual({ databasePath: 'user.db' });
  });

  it('deletes a database by name', async () => {
    await sqlite.deleteDatabase('user.db');

    expect(SQLite.deleteDatabaseAsync).toHaveBeenCalledWith('user.db');
  });
});

describe('secureStorage', () => {
  it.each([
    ['getItem', SecureStore.getItemAsync, ['session']],
    ['setItem', SecureStore.setItemAsync, ['session', 'secret']],
    ['deleteItem', SecureStore.deleteItemAsync, ['session']],
  ])('%s uses items that never leave the device', async (method, libraryMethod, parameters) => {
    await secureStorage[method](...parameters);

    expect(libraryMethod).toHaveBeenCalledWith(...parameters, {
      keychainAccessible: 'thisDeviceOnly',
    });
  });
});

describe('crypto', () => {
  it('encodes a SHA-256 digest as hexadecimal with leading zeros', async () => {
    expect(await crypto.computeSha256(new Uint8Array([0x61, 0x62, 0x63]))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('creates a version 4 UUID', () => {
    expect(crypto.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
  });
});
