import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocation, DENIED_PERMISSION } from '../../support/fakeCaptureAdapters';
import FakeMapView from '../../support/FakeMapView';
import { pressButton, selectTab } from '../../support/controls';
import { setUpBrowseScenario } from '../../support/setUpBrowseScenario';

const scenario = setUpBrowseScenario();

const LOCATION = { lat: 51.387, lng: 0.543, accuracyM: 4, locationSource: 'gps' };

const getLaunchOptions = (adapters) => ({
  user: scenario.agent,
  adapters: {
    map: { isConfigured: true, MapView: FakeMapView },
    location: createFakeLocation(),
    ...adapters,
  },
});

describe('Map', () => {
  const openMap = async (adapters) => {
    await scenario.renderApp(getLaunchOptions(adapters));
    await selectTab('Map');
  };

  beforeEach(() => {
    scenario.createEvidence({ title: 'Wall crack', severity: 'low', ...LOCATION });
  });

  it('previews the record under a pin', async () => {
    await openMap();

    await pressButton('Pin: Wall crack, Low');

    expect(await screen.findByText('Wall crack')).toBeVisible();
  });

  it('lists coincident records under a cluster with their worst severity', async () => {
    scenario.createEvidence({ title: 'Blocked drain', severity: 'high', ...LOCATION });
    await openMap();

    await pressButton('2 records, worst severity: High');

    expect(await screen.findAllByText(/^(Wall crack|Blocked drain)$/)).toHaveLength(2);
  });

  it('counts a record without a location and gives it no pin', async () => {
    scenario.createEvidence({ title: 'Basement leak' });

    await openMap();

    expect(await screen.findByText('1 record without a location')).toBeVisible();
    expect(screen.getAllByLabelText(/^Pin:/)).toHaveLength(1);
  });

  it('shows only the chosen event', async () => {
    scenario.createRow('event', { projectId: scenario.projectId, title: 'Roof inspection' });
    await openMap();
    await screen.findByLabelText(/^Pin:/);

    await pressButton(/All events/);
    fireEvent.press(await screen.findByRole('radio', { name: /Roof inspection/ }));

    expect(await screen.findByText('Nothing on the map yet')).toBeVisible();
  });

  it('shows the list with a banner offline', async () => {
    await openMap();

    act(() => scenario.disconnect());

    expect(await screen.findByText('Map unavailable offline')).toBeVisible();
    expect(await screen.findByText('Wall crack')).toBeVisible();
  });

  it('shows the list in a build without a Maps key', async () => {
    await openMap({ map: { isConfigured: false } });

    expect(await screen.findByText('Wall crack')).toBeVisible();
  });

  it('offers the system settings when the location permission is denied', async () => {
    const location = { requestPermission: async () => DENIED_PERMISSION };
    const systemSettings = { openSettings: jest.fn() };
    await openMap({ location, systemSettings });

    await pressButton('Go to my location');
    await pressButton('Open settings');

    expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Location picker', () => {
  it('starts at the records of the event', async () => {
    scenario.createEvidence(LOCATION);

    await scenario.openRoute('LocationPicker', getLaunchOptions());

    expect(await screen.findByText('51.38700, 0.54300')).toBeVisible();
  });

  it('refuses a pin while the whole world is in view', async () => {
    await scenario.openRoute('LocationPicker', getLaunchOptions());

    expect(await screen.findByRole('button', { name: 'Use this location' })).toBeDisabled();
  });
});
