import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppState, Text } from 'react-native';
import { createStore } from 'zustand';

import AppContext from '../../hooks/AppContext';
import '../../locales';
import evidenceRoutes from '../../navigation/evidenceRoutes';
import { createApi } from '../../services/api';
import { pressButton } from './controls';
import { createFakeLocation, createFakePermission, createFakeSpeech } from './fakeCaptureAdapters';
import { setUpSyncScenario } from './setUpSyncScenario';

// Screens wait for SQLite and HTTP, which can exceed the default of one second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const Stack = createStackNavigator();
const OriginScreen = () => <Text>Origin screen</Text>;
const PickerScreen = () => <Text>Location picker</Text>;

const createCaptureAdapters = (files) => {
  const createImageFile = () => files.createCachedFile(new Uint8Array([0xff, 0xd8]));
  const takePictureAsync = jest.fn(async () => ({ uri: createImageFile() }));

  const CameraView = ({ ref, onCameraReady, ...props }) => {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return <Text {...props}>Camera preview</Text>;
  };

  return {
    createImageFile,
    camera: { ...createFakePermission(), CameraView, takePictureAsync },
    gallery: { ...createFakePermission(), selectImages: jest.fn(async () => []) },
    images: {
      convertToJpeg: jest.fn(async () => ({ uri: createImageFile(), width: 40, height: 30 })),
    },
    location: createFakeLocation(),
    speech: createFakeSpeech(),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    systemSettings: { openSettings: jest.fn() },
    deviceInfo: { getLanguageTag: () => 'en-GB' },
    map: { isConfigured: true },
  };
};

/** Extends the sync scenario with capture adapters and the evidence screens on its device. */
export const setUpCaptureScenario = () => {
  const scenario = setUpSyncScenario();
  let appStateListeners;

  beforeEach(() => {
    // Query reloads and screen transitions run on real timers, outside act().
    global.IS_REACT_ACT_ENVIRONMENT = false;
    const { adapters } = scenario.device;
    scenario.adapters = { ...adapters, ...createCaptureAdapters(adapters.files) };
    appStateListeners = new Set();
    AppState.addEventListener.mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });

  scenario.renderScreen = (name, params, { isOnline = true, device = scenario.device } = {}) => {
    const sessionStore = createStore(() => ({
      workspace: device.workspace,
      api: createApi({
        baseUrl: scenario.server.url,
        tokenStore: { getTokens: () => device.tokens },
      }),
      user: { id: device.userId },
      orgId: scenario.orgId,
      organizations: [],
      isOnline,
    }));
    scenario.navigation = createNavigationContainerRef();
    render(
      <AppContext value={{ adapters: scenario.adapters, sessionStore }}>
        <NavigationContainer
          ref={scenario.navigation}
          initialState={{ routes: [{ name: 'Origin' }, { name, params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Origin" component={OriginScreen} />
            <Stack.Screen name="LocationPicker" component={PickerScreen} />
            {evidenceRoutes.map((route) => (
              <Stack.Screen key={route.name} name={route.name} component={route.component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppContext>,
    );
  };

  scenario.renderEditor = (params, options) =>
    scenario.renderScreen('EvidenceEditor', { eventId: scenario.eventId, ...params }, options);

  const emitAppState = (appState) =>
    act(async () => appStateListeners.forEach((listener) => listener(appState)));
  scenario.enterBackground = () => emitAppState('background');
  scenario.returnToForeground = () => emitAppState('active');

  /** Delivers `fix` once `watchCount` location watches are running. */
  scenario.emitFix = async (fix, { watchCount = 1 } = {}) => {
    const { location } = scenario.adapters;
    await waitFor(() => expect(location.countWatches()).toBe(watchCount));
    await act(async () => location.emitFix(fix));
  };

  scenario.listRecords = async () =>
    (await scenario.device.workspace.evidence.listEvidence(scenario.eventId)).items;

  scenario.listDrafts = () => scenario.device.workspace.drafts.listDrafts();

  /** Presses Save, waits for the editor to close, and resolves with the newest record. */
  scenario.saveRecord = async () => {
    await pressButton('Save');
    await screen.findByText('Origin screen');
    const [{ id }] = await scenario.listRecords();
    return scenario.device.getEvidence(id);
  };

  /** Returns and clears the errors that the device reported. */
  scenario.takeReportedErrors = () => scenario.adapters.crashReporter.errors.splice(0);

  return scenario;
};
