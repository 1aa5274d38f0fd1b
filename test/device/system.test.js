import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';

import { deviceInfo } from '../../services/device/deviceInfo';
import { haptics } from '../../services/device/haptics';
import { network } from '../../services/device/network';
import { systemSettings } from '../../services/device/systemSettings';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ deviceName: 'Site phone' }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Sao_Paulo' }],
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

describe('network', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as isOnline %p', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    network.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });

  it('disables the third-party reachability probe', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('deviceInfo', () => {
  it.each([
    ['getDeviceName', 'Site phone'],
    ['getTimeZone', 'America/Sao_Paulo'],
    ['getLanguageTag', 'pt-BR'],
  ])('%s returns %s', (method, expectedValue) => {
    expect(deviceInfo[method]()).toBe(expectedValue);
  });
});

describe('systemSettings', () => {
  it('opens the settings of the app', async () => {
    await systemSettings.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('haptics', () => {
  it.each([
    ['playImpact', Haptics.impactAsync, 'medium'],
    ['playSuccess', Haptics.notificationAsync, 'success'],
  ])('%s resolves on a device without a motor', async (method, libraryMethod, expectedStyle) => {
    libraryMethod.mockRejectedValue(new Error('unavailable'));

    await expect(haptics[method]()).resolves.toBeUndefined();

    expect(libraryMethod).toHaveBeenCalledWith(expectedStyle);
  });
});
