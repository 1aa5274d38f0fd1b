import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PDF_BYTES } from '../../support/fakeServer/accountRoutes';
import { pressButton } from '../../support/controls';
import { navigateTo, setUpAppScenario } from '../../support/renderApp';

const scenario = setUpAppScenario();

const PdfViewer = ({ uri }) => <Text>{uri}</Text>;

const openTerms = async (options) => {
  await scenario.renderApp({ adapters: { PdfViewer }, ...options });
  await navigateTo('Terms');
};

beforeEach(() => openTerms({ user: scenario.agent }));

it('shows the text offline', async () => {
  scenario.disconnect();

  await openTerms();

  expect(await screen.findByText('Record only facts.')).toBeOnTheScreen();
});

it('shows the PDF offline once it has been opened', async () => {
  await pressButton('View PDF');
  await screen.findByText(/\.pdf$/);
  scenario.disconnect();
  await openTerms();

  await pressButton('View PDF');

  expect(await screen.findByText(/\.pdf$/)).toBeOnTheScreen();
});

it('does not cache the page of a captive portal as the PDF', async () => {
  scenario.server.failAll('captivePortal');

  await pressButton('View PDF');

  expect(await screen.findByText(/Needs a connection/)).toBeOnTheScreen();
  expect(scenario.adapters.files.listPaths()).toEqual([]);
});

it('saves a copy of the PDF under a readable name', async () => {
  await pressButton('Download');
  await screen.findByText('PDF saved');

  const [path, { fileName }] = scenario.adapters.sharing.saveFile.mock.lastCall;
  expect(Buffer.from(await scenario.adapters.files.readBytes(path))).toEqual(PDF_BYTES);
  expect(fileName).toBe('Terms of use.pdf');
});
