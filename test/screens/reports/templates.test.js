import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, selectTab } from '../../support/controls';
import { setUpAppScenario } from '../../support/renderApp';

const scenario = setUpAppScenario();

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

  expect(screen.queryByText('Default (2)')).not.toBeOnTheScreen();
});

it('stays on the list when a save finishes after its form was closed', async () => {
  await startTemplate();
  const hold = scenario.server.holdNextResponse('POST /templates');
  // pressButton would wait for the held response.
  fireEvent.press(screen.getByRole('button', { name: 'Save template' }));
  await pressButton('Close');
  await pressButton('Discard changes');
  await waitFor(() => expect(screen.queryByLabelText('Template name')).not.toBeOnTheScreen());

  hold.release();
  await screen.findByText('Template saved');

  expect(screen.getByRole('button', { name: 'New template' })).toBeOnTheScreen();
});

it('lists the result of a save that finishes after its form was closed', async () => {
  await startTemplate();
  await selectLogo();
  await screen.findByRole('button', { name: 'Remove logo' });
  await saveTemplate();
  await pressButton(/Logo, 9 fields/);
  await enterText('Template name', 'Plain report');
  await pressButton('Remove logo');
  // The logo is deleted by a second request, which follows the held response.
  const hold = scenario.server.holdNextResponse('PUT /templates/{id}');
  fireEvent.press(screen.getByRole('button', { name: 'Save template' }));
  await hold.processed;
  await pressButton('Close');
  await pressButton('Discard changes');
  await screen.findByRole('button', { name: 'More actions for Plain report' });

  hold.release();

  await waitFor(() => expect(screen.getAllByText('No logo, 9 fields')).toHaveLength(2));
});

it('runs a command that is given while another is in progress', async () => {
  const hold = scenario.server.holdNextResponse('POST /templates/{id}/duplicate');
  await pressButton('More actions for Default');
  fireEvent.press(screen.getByRole('button', { name: 'Duplicate' }));
  await hold.processed;
  await pressButton('More actions for Default');
  fireEvent.press(screen.getByRole('button', { name: 'Duplicate' }));

  hold.release();

  await waitFor(() => expect(screen.getAllByText('Default (2)')).toHaveLength(2));
});
