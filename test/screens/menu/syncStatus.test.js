import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueuePhotoImport, listPhotoImports } from '../../../stores/photoImportStore';
import { createFakeLocation, createFakeSpeech } from '../../support/fakeCaptureAdapters';
import { enterText, pressButton } from '../../support/controls';
import { navigateTo, setUpAppScenario } from '../../support/renderApp';

const scenario = setUpAppScenario();

const findEmptyState = () => screen.findByRole('heading', { name: 'Everything is sent' });

const listServerEvidence = () => scenario.server.listRows(scenario.orgId, 'evidence');

const waitUntilSynced = () => scenario.getState().workspace.sync.waitUntilIdle();

/** Refuses every mutation of the next request that has any. */
const refuseNextSyncAsInvalid = () => {
  const { routes } = scenario.server;
  const handleSync = routes['POST /sync'];
  routes['POST /sync'] = (request) => {
    const { mutations } = request.body;
    if (mutations.length > 0) routes['POST /sync'] = handleSync;
    return {
      ...handleSync({ ...request, body: { ...request.body, mutations: [] } }),
      results: mutations.map(({ mutationId }) => ({
        mutationId,
        status: 422,
        code: 'validation_failed',
        row: null,
      })),
    };
  };
};

beforeEach(async () => {
  await scenario.renderApp({
    user: scenario.agent,
    adapters: { location: createFakeLocation(), speech: createFakeSpeech() },
  });
  await navigateTo('SyncStatus');
});

describe('with a record saved offline', () => {
  beforeEach(async () => {
    scenario.disconnect();
    await scenario.saveEvidence({ hasPhoto: true });
    await waitUntilSynced();
  });

  it('lists it with its photo count', async () => {
    expect(await screen.findByText('Loose handrail')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 photo sent')).toBeOnTheScreen();
  });

  it('sends it on "Sync now" although the device reports no connection', async () => {
    await screen.findByText('Loose handrail');
    scenario.server.clearFaults();

    await pressButton('Sync now');

    expect(await findEmptyState()).toBeOnTheScreen();
  });

  it('says why "Sync now" failed', async () => {
    await pressButton('Sync now');

    expect(await screen.findByText(/Needs a connection/)).toBeOnTheScreen();
  });
});

describe('with a record that a closed event refused', () => {
  let otherEventId;

  beforeEach(async () => {
    const { server, orgId, projectId, eventId } = scenario;
    otherEventId = server.createRow(orgId, 'event', { projectId, title: 'Drainage check' }).id;
    server.updateRow(orgId, 'event', eventId, { status: 'closed' });
    await scenario.saveEvidence({ description: 'Two bolts are missing.', hasPhoto: true });
    await waitUntilSynced();
  });

  it('gives the reason', async () => {
    expect(await screen.findByText(/This event is closed/)).toBeOnTheScreen();
  });

  it('moves it to an open event', async () => {
    await pressButton('Move');
    fireEvent.press(await screen.findByRole('radio', { name: /Drainage check/ }));

    await findEmptyState();
    expect(listServerEvidence()).toMatchObject([{ eventId: otherEventId }]);
  });

  it('shares its text', async () => {
    const { sharing, files } = scenario.adapters;

    await pressButton('Share');
    await pressButton('Text and location');

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
    const bytes = await files.readBytes(sharing.shareFile.mock.lastCall[0]);
    expect(Buffer.from(bytes).toString()).toMatch(/^Loose handrail\n.*\nTwo bolts are missing\.$/);
  });

  it('shares its photo', async () => {
    const { sharing, files } = scenario.adapters;

    await pressButton('Share');
    await pressButton('Photo 1');

    expect(sharing.shareFile).toHaveBeenCalledWith(files.listPaths()[0], {
      mimeType: 'image/jpeg',
      title: 'Loose handrail',
    });
  });

  it('discards it after confirmation', async () => {
    await pressButton('Discard');
    await pressButton('Discard for good');

    await findEmptyState();
    expect(scenario.adapters.files.listPaths()).toEqual([]);
  });
});

it('resumes a draft in the editor', async () => {
  const { drafts } = scenario.getState().workspace;
  const { id } = await drafts.openDraft({ eventId: scenario.eventId });
  await drafts.updateDraft(id, { title: 'Cracked kerb' });

  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Cracked kerb')).toBeOnTheScreen();
});

it('removes the failed photo imports of a discarded draft', async () => {
  const { drafts } = scenario.getState().workspace;
  const { id } = await drafts.openDraft({ eventId: scenario.eventId });
  await drafts.updateDraft(id, { title: 'Cracked kerb' });
  enqueuePhotoImport({ draftId: id, source: { id: 'shot' } }, () =>
    Promise.reject(new Error('disk is full')),
  );

  await pressButton('Discard');
  await pressButton('Discard for good');

  await waitFor(() => expect(listPhotoImports(id)).toEqual([]));
});

it('opens a record that the server found invalid for correction', async () => {
  refuseNextSyncAsInvalid();
  await scenario.saveEvidence();

  await pressButton('Correct');

  expect(await screen.findByDisplayValue('Loose handrail')).toBeOnTheScreen();
});

it.each([
  {
    entity: 'project',
    label: 'Project name',
    fieldName: 'name',
    createRow: ({ projects }) => projects.createProject(scenario.orgId, { name: 'Invalid' }),
  },
  {
    entity: 'event',
    label: 'Event title',
    fieldName: 'title',
    createRow: ({ events }) =>
      events.createEvent(scenario.projectId, { title: 'Invalid', startDate: '2026-01-09' }),
  },
])('sends a corrected $entity', async ({ entity, label, fieldName, createRow }) => {
  scenario.server.addMember(scenario.orgId, scenario.agent, 'Manager');
  await scenario.getState().workspace.sync.syncNow();
  refuseNextSyncAsInvalid();
  const id = await createRow(scenario.getState().workspace);

  await pressButton('Correct');
  await enterText(label, 'Corrected');
  await pressButton('Save');

  await findEmptyState();
  expect(scenario.server.listRows(scenario.orgId, entity)).toContainEqual(
    expect.objectContaining({ id, [fieldName]: 'Corrected' }),
  );
});

it.each(['Retry', 'Retry all'])('sends a refused photo again on "%s"', async (buttonName) => {
  scenario.server.failNext('permission_denied', { route: 'PUT /photos/{id}' });
  await scenario.saveEvidence({ hasPhoto: true });
  await screen.findByText('Not sent');

  await pressButton(buttonName);

  expect(await findEmptyState()).toBeOnTheScreen();
});
