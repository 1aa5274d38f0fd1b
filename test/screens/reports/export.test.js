import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../support/controls';
import { setUpReportScenario } from './setUpReportScenario';

const scenario = setUpReportScenario();

const selectSeverity = async (name) => {
  await pressButton(/^Severity/);
  await pressControl('checkbox', name);
  await pressButton('Done');
};

const getCreateButton = () => screen.getByRole('button', { name: 'Create PDF' });

it('refuses an event with unsynced records, and counts them', async () => {
  await scenario.openExport();
  scenario.server.failAll('disconnect', { route: 'POST /sync' });

  await scenario.saveEvidence();
  await scenario.saveEvidence({ hasPhoto: true });

  expect(await screen.findByText('2 records haven’t synced yet')).toBeOnTheScreen();
  expect(getCreateButton()).toBeDisabled();
});

it('allows the export once "Sync now" has sent the records', async () => {
  await scenario.openExport();
  scenario.server.failAll('disconnect', { route: 'POST /sync' });
  await scenario.saveEvidence();
  await screen.findByText('1 record hasn’t synced yet');
  scenario.server.clearFaults();

  await pressButton('Sync now');

  expect(await screen.findByText('2 records and 0 photos are ready')).toBeOnTheScreen();
  expect(getCreateButton()).toBeEnabled();
});

it('reports outstanding photos and the last sync of each assignee', async () => {
  scenario.server.routes['POST /reports/preview'] = () => ({
    recordCount: 9,
    photoCount: 21,
    outstandingPhotoCount: 1,
    assignees: [{ userId: scenario.agent.id, displayName: 'Dana Reyes', lastSyncAt: null }],
  });

  await scenario.openExport();

  expect(await screen.findByText(/^1 photo is still on another phone/)).toBeOnTheScreen();
  expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  expect(screen.getByText('Never')).toBeOnTheScreen();
});

it('refuses filters that match no record', async () => {
  await scenario.openExport();

  await selectSeverity(/^Low/);

  expect(await screen.findByText('No records match')).toBeOnTheScreen();
  expect(getCreateButton()).toBeDisabled();
});

it('needs a connection', async () => {
  await scenario.openExport();

  scenario.disconnect();

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(getCreateButton()).toBeDisabled();
});

it('is not permitted without report.export', async () => {
  await scenario.openExport(scenario.agent);

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
});

it('sends the selected options', async () => {
  await scenario.openExport();
  await pressControl('radio', 'Word');
  await selectSeverity(/^High/);
  await pressButton(/^Photo quality/);
  await pressControl('radio', /^For print/);
  await pressButton(/^Summary/);
  await enterText('Opening paragraph', ' The wall is sound. ');
  await pressButton('Done');

  await pressButton('Create Word file');
  await screen.findByText('Ready to share');

  expect(scenario.listRequests('POST /reports')[0].body).toMatchObject({
    format: 'docx',
    filters: { severities: ['high'] },
    photoQuality: 'print',
    summary: 'The wall is sound.',
  });
});

it('shows the progress of a report that was started earlier, until it is done', async () => {
  const report = scenario.createServerReport({ status: 'running', progress: 0.4, byteSize: null });
  await scenario.openExport();
  await pressButton(/Creating/);
  await screen.findByText('Creating the report');
  await screen.findByRole('progressbar', { name: 'Report progress', value: { now: 40 } });

  report.status = 'done';

  expect(await screen.findByText('Ready to share')).toBeOnTheScreen();
});

it('does not open the report once the user has left', async () => {
  await scenario.openExport();
  const hold = scenario.server.holdNextResponse('POST /reports');
  // pressButton would wait for the held response.
  fireEvent.press(await screen.findByRole('button', { name: 'Create PDF', disabled: false }));
  await hold.processed;
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Projects' });

  hold.release();
  const { cache } = scenario.getState().workspace;
  const preferencesKey = `exportPreferences:${scenario.orgId}`;
  await waitFor(async () => expect(await cache.getValue(preferencesKey)).not.toBeNull());

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});
