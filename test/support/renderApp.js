import {
  act,
  cleanupAsync,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import Toast from 'react-native-toast-message';

import AppProviders from '../../components/AppProviders';
import RootNavigator from '../../navigation/RootNavigator';
import TabNavigator from '../../navigation/TabNavigator';
import { setUpSessionScenario } from './setUpSessionScenario';

// The glyph font loads asynchronously, which would re-render every icon outside act().
jest.mock('../../components/Icon', () => () => null);

configure({ asyncUtilTimeout: 15_000 });

/** Pushes a route of the main stack, for a test that does not concern the path to it. */
export const navigateTo = (name, params) =>
  act(async () => screen.UNSAFE_getByType(TabNavigator).props.navigation.navigate(name, params));

/**
 * Extends `setUpSessionScenario` with `renderApp`, which launches the real navigator, session and
 * workspace against the fake server. A second call relaunches on the same storage.
 */
export const setUpAppScenario = () => {
  const scenario = setUpSessionScenario();

  /**
   * Resolves once the session is restored and the first sync is idle.
   *
   * @param {object} [options]
   * @param {object} [options.user] Signed in before the launch.
   * @param {object} [options.adapters] Added to the in-memory adapters.
   * @param {string} [options.initialUrl] The link that launched the app.
   */
  scenario.renderApp = async ({ user, adapters, initialUrl = null } = {}) => {
    await cleanupAsync();
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    Object.assign(scenario.adapters, adapters);
    await scenario.startProcess();
    if (user) await scenario.storeCredentials(user);

    render(
      <AppProviders adapters={scenario.adapters} sessionStore={scenario.sessionStore}>
        <RootNavigator />
      </AppProviders>,
    );
    await waitFor(() => expect(scenario.getState().status).not.toBe('starting'));
    await act(async () => scenario.getState().workspace?.sync.waitUntilIdle());
  };

  beforeEach(() => {
    // Real sockets and timers update the tree at any moment, so React must schedule as it does on
    // a device. Assert on the screen with findBy and waitFor.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    scenario.adapters.map = { isConfigured: false };
    scenario.adapters.haptics = { playImpact: jest.fn(), playSuccess: jest.fn() };
    scenario.adapters.sharing = { shareFile: jest.fn(), saveFile: jest.fn(async () => true) };
  });

  afterEach(async () => {
    act(() => Toast.hide());
    await cleanupAsync();
  });

  return scenario;
};
