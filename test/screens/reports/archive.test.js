import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { setUpReportScenario } from './setUpReportScenario';

const scenario = setUpReportScenario();

it('is disabled while the event has unsynced records', async () => {
  await scenario.openExport();
  scenario.server.failAll('disconnect', { route: 'POST /sync' });

  await scenario.saveEvidence();

  await screen.findByText('1 record hasn’t synced yet');
  expect(screen.getByRole('button', { name: /^Archive/ })).toBeDisabled();
});

it('shows an error and shares nothing when the download is interrupted', async () => {
  await scenario.openExport();
  scenario.server.failAll('disconnect', { route: 'GET /events/{id}/archive' });

  await pressButton(/^Archive/);
  await pressButton('Download and share');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(scenario.adapters.sharing.shareFile).not.toHaveBeenCalled();
});
