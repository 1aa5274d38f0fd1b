import { fireEvent, screen } from '@testing-library/react-native';

import { PDF_BYTES } from '../../support/fakeServer/accountRoutes';
import { pressButton, selectTab } from '../../support/controls';
import { setUpReportScenario } from './setUpReportScenario';

const scenario = setUpReportScenario();

const openReportsTab = async (user) => {
  await scenario.renderApp({ user });
  await selectTab('Reports');
};

it('lists status, author and size for a member who cannot export', async () => {
  scenario.createServerReport();

  await openReportsTab(scenario.agent);

  expect(await screen.findByText(/^Morgan Hale · /)).toBeOnTheScreen();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect(screen.getByText('1 record · 2.4 MB')).toBeOnTheScreen();
});

it('shows the cached list after an offline launch', async () => {
  scenario.createServerReport();
  await openReportsTab(scenario.agent);
  await screen.findByText('Ready');
  scenario.disconnect();

  await openReportsTab();

  expect(await screen.findByText('Offline. This list may be out of date.')).toBeOnTheScreen();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

it('shows that the list is loading again after "Try again"', async () => {
  scenario.server.failAll('internal_error', { route: 'GET /reports' });
  await openReportsTab(scenario.agent);
  await screen.findByText('This didn’t load');
  scenario.server.clearFaults();
  scenario.server.failAll('timeout', { route: 'GET /reports' });

  // pressButton would wait for the unanswered request.
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('explains a failure and retries it', async () => {
  scenario.createServerReport({ status: 'failed', errorCode: 'internal_error', byteSize: null });
  await openReportsTab(scenario.administrator);
  await pressButton(/Something went wrong on the server/);

  await pressButton('Try again');

  expect(await screen.findByText('Ready to share')).toBeOnTheScreen();
});

it('says that a finished report has gaps, and which', async () => {
  scenario.createServerReport({ warnings: ['outstanding_photos'] });
  await openReportsTab(scenario.agent);

  await pressButton(/Ready, with gaps/);

  expect(await screen.findByRole('heading', { name: 'Ready, with gaps' })).toBeOnTheScreen();
  expect(screen.getByText(/^Some photos were still on an agent’s phone/)).toBeOnTheScreen();
});

it('saves the file under its name', async () => {
  scenario.createServerReport();
  await openReportsTab(scenario.agent);
  await pressButton(/Ready/);

  await pressButton('Save');
  await screen.findByText('Report saved');

  const [path, options] = scenario.adapters.sharing.saveFile.mock.lastCall;
  expect(options).toMatchObject({ fileName: 'Retaining wall survey.pdf' });
  expect(await scenario.adapters.files.readBytes(path)).toEqual(PDF_BYTES);
});

it('shares nothing when the download is interrupted', async () => {
  scenario.createServerReport();
  await openReportsTab(scenario.agent);
  await pressButton(/Ready/);
  scenario.server.failAll('disconnect', { route: 'GET /reports/{id}/file' });

  await pressButton('Share');

  expect(await screen.findByText(/^Needs a connection/)).toBeOnTheScreen();
  expect(scenario.adapters.sharing.shareFile).not.toHaveBeenCalled();
});
