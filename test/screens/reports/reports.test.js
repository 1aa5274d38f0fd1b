import { screen } from '@testing-library/react-native';

import { EMPTY_FILTERS } from '../../../utils/reports';
import { PDF_BYTES } from '../../support/fakeServer/accountRoutes';
import {
  enterText,
  navigateTo,
  pressButton,
  pressControl,
  selectTab,
  setUpAppScenario,
} from '../../support/renderApp';

const scenario = setUpAppScenario();

const createServerEvidence = (data) =>
  scenario.server.createRow(scenario.orgId, 'evidence', { eventId: scenario.eventId, ...data });

const createServerReport = (changes) => {
  const { administrator: user, orgId, eventId } = scenario;
  const body = { eventId, format: 'pdf', filters: EMPTY_FILTERS };
  const report = scenario.server.routes['POST /reports']({ user, orgId, body });
  return Object.assign(report, { status: 'done', byteSize: 2_440_000 }, changes);
};

const openExport = async (user = scenario.administrator) => {
  await scenario.renderApp({ user });
  await navigateTo('Export', { eventId: scenario.eventId });
};

const openReportsTab = async (user) => {
  await scenario.renderApp({ user });
  await selectTab('Reports');
};

const selectSeverity = async (name) => {
  await pressButton(/^Severity/);
  await pressControl('checkbox', name);
  await pressButton('Done');
};

const getCreateButton = () => screen.getByRole('button', { name: 'Create PDF' });

beforeEach(() => createServerEvidence({ severity: 'high' }));

describe('Export', () => {
  it('refuses an event with unsynced records, and counts them', async () => {
    await openExport();
    scenario.server.failAll('disconnect', { route: 'POST /sync' });

    await scenario.saveEvidence();
    await scenario.saveEvidence({ hasPhoto: true });

    expect(await screen.findByText('2 records haven’t synced yet')).toBeOnTheScreen();
    expect(getCreateButton()).toBeDisabled();
  });

  it('allows the export once "Sync now" has sent the records', async () => {
    await openExport();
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

    await openExport();

    expect(await screen.findByText(/^1 photo is still on another phone/)).toBeOnTheScreen();
    expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  it('refuses filters that match no record', async () => {
    await openExport();

    await selectSeverity(/^Low/);

    expect(await screen.findByText('No records match')).toBeOnTheScreen();
    expect(getCreateButton()).toBeDisabled();
  });

  it('needs a connection', async () => {
    await openExport();

    scenario.disconnect();

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(getCreateButton()).toBeDisabled();
  });

  it('is not permitted without report.export', async () => {
    await openExport(scenario.agent);

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  });

  it('sends the selected options', async () => {
    await openExport();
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
    const report = createServerReport({ status: 'running', progress: 0.4, byteSize: null });
    await openExport();
    await pressButton(/Creating/);
    await screen.findByText('Creating the report');
    await screen.findByRole('progressbar', { name: 'Report progress', value: { now: 40 } });

    report.status = 'done';

    expect(await screen.findByText('Ready to share')).toBeOnTheScreen();
  });
});

describe('Reports', () => {
  it('lists status, author and size for a member who cannot export', async () => {
    createServerReport();

    await openReportsTab(scenario.agent);

    expect(await screen.findByText(/^Morgan Hale · /)).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(screen.getByText('1 record · 2.4 MB')).toBeOnTheScreen();
  });

  it('shows the cached list after an offline launch', async () => {
    createServerReport();
    await openReportsTab(scenario.agent);
    await screen.findByText('Ready');
    scenario.disconnect();

    await openReportsTab();

    expect(await screen.findByText('Offline. This list may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('explains a failure and retries it', async () => {
    createServerReport({ status: 'failed', errorCode: 'internal_error', byteSize: null });
    await openReportsTab(scenario.administrator);
    await pressButton(/Something went wrong on the server/);

    await pressButton('Try again');

    expect(await screen.findByText('Ready to share')).toBeOnTheScreen();
  });

  it('saves the file under its name', async () => {
    createServerReport();
    await openReportsTab(scenario.agent);
    await pressButton(/Ready/);

    await pressButton('Save');
    await screen.findByText('Report saved');

    const [path, options] = scenario.adapters.sharing.saveFile.mock.lastCall;
    expect(options).toMatchObject({ fileName: 'Retaining wall survey.pdf' });
    expect(await scenario.adapters.files.readBytes(path)).toEqual(PDF_BYTES);
  });

  it('shares nothing when the download is interrupted', async () => {
    createServerReport();
    await openReportsTab(scenario.agent);
    await pressButton(/Ready/);
    scenario.server.failAll('disconnect', { route: 'GET /reports/{id}/file' });

    await pressButton('Share');

    expect(await screen.findByText(/^Needs a connection/)).toBeOnTheScreen();
    expect(scenario.adapters.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('Templates', () => {
  const selectLogo = async (image) => {
    const uri = scenario.adapters.files.createCachedFile(Buffer.from('transparent png'));
    scenario.adapters.gallery.selectImages.mockResolvedValue([
      { uri, mimeType: 'image/png', byteSize: 15, ...image },
    ]);
    await pressButton('Choose from gallery');
  };

  const startTemplate = async () => {
    await pressButton('New template');
    await enterText('Template name', 'Client report');
  };

  const saveTemplate = async () => {
    await pressButton('Save template');
    await screen.findByText('Template saved');
    return scenario.listRequests('POST /templates').map(({ body }) => body);
  };

  beforeEach(async () => {
    const adapters = { gallery: { selectImages: jest.fn() } };
    await scenario.renderApp({ user: scenario.administrator, adapters });
    await selectTab('Menu');
    await pressButton('Report templates');
  });

  it('saves the chosen fields in the chosen order', async () => {
    await startTemplate();
    await selectTab('Fields');
    await pressControl('checkbox', 'Category');
    await pressButton('Move Title up');

    const [{ fields }] = await saveTemplate();

    expect(fields.slice(0, 3)).toEqual(['title', 'recordNumber', 'severity']);
  });

  it('refuses an invalid colour code', async () => {
    await startTemplate();
    await enterText('Colour code', 'blue');

    await pressButton('Save template');

    expect(await screen.findByText('Enter a colour code such as #1D4ED8.')).toBeOnTheScreen();
    expect(scenario.listRequests('POST /templates')).toEqual([]);
  });

  it('refuses a logo over the size limit', async () => {
    await startTemplate();

    await selectLogo({ byteSize: 6_000_000 });

    expect(await screen.findByText(/^This logo is over 5 MB/)).toBeOnTheScreen();
  });

  it('creates one template when the logo upload fails and is saved again', async () => {
    await startTemplate();
    await selectLogo();
    await screen.findByRole('button', { name: 'Remove logo' });
    scenario.server.failNext('disconnect', { route: 'PUT /templates/{id}/logo' });
    await pressButton('Save template');
    await screen.findAllByText(/^The logo wasn’t sent/);

    const createdTemplates = await saveTemplate();

    expect(createdTemplates).toHaveLength(1);
    expect(await screen.findByText('Logo, 9 fields')).toBeOnTheScreen();
  });

  it('deletes a duplicate after confirmation', async () => {
    await pressButton('More actions for Default');
    await pressButton('Duplicate');
    await pressButton('More actions for Default (2)');

    await pressButton('Delete');
    await pressButton('Delete template');
    await screen.findByText('Template deleted');

    expect(screen.queryByText('Default (2)')).toBeNull();
  });
});

describe('Archive', () => {
  it('is disabled while the event has unsynced records', async () => {
    await openExport();
    scenario.server.failAll('disconnect', { route: 'POST /sync' });

    await scenario.saveEvidence();

    await screen.findByText('1 record hasn’t synced yet');
    expect(screen.getByRole('button', { name: /^Archive/ })).toBeDisabled();
  });

  it('shows an error and shares nothing when the download is interrupted', async () => {
    await openExport();
    scenario.server.failAll('disconnect', { route: 'GET /events/{id}/archive' });

    await pressButton(/^Archive/);
    await pressButton('Download and share');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(scenario.adapters.sharing.shareFile).not.toHaveBeenCalled();
  });
});
