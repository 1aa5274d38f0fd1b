import { cleanupAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { applyDeviceLocales } from '../../../locales';
import { getTermsCacheKey } from '../../../services/session/terms';
import { pressButton } from '../../support/controls';
import { navigateTo, setUpAppScenario } from '../../support/renderApp';

const scenario = setUpAppScenario();

const PdfViewer = ({ uri }) => <Text>{uri}</Text>;

const launchInLanguage = async (languageCode, user) => {
  await cleanupAsync();
  applyDeviceLocales([{ languageCode, regionCode: null }]);
  await scenario.renderApp({ user, adapters: { PdfViewer } });
};

const viewPdf = async (buttonLabel) => {
  await navigateTo('Terms');
  await pressButton(buttonLabel);
  await screen.findByText(/\.pdf$/);
};

const listPdfQueries = () => scenario.listRequests('GET /terms/{id}/pdf').map(({ query }) => query);

describe('the gate', () => {
  beforeEach(() => scenario.server.acceptances.clear());

  it('shows the default terms in the language of the app', async () => {
    await launchInLanguage('pt', scenario.agent);

    expect(await screen.findByText('Registre apenas fatos.')).toBeOnTheScreen();
  });

  it('follows a change of language offline', async () => {
    await launchInLanguage('pt', scenario.agent);
    scenario.disconnect();

    await launchInLanguage('es');

    expect(await screen.findByText('Registra solo hechos.')).toBeOnTheScreen();
  });

  it('shows the terms of an organization as they were written', async () => {
    scenario.server.publishTerms({ orgId: scenario.orgId, version: '2', body: 'Wear a harness.' });

    await launchInLanguage('pt', scenario.agent);

    expect(await screen.findByText('Wear a harness.')).toBeOnTheScreen();
  });

  it('shows the original offline when an earlier release cached it', async () => {
    await launchInLanguage('en', scenario.agent);
    const { workspace, unacceptedTerms } = scenario.getState();
    const cachedTerms = { ...unacceptedTerms, translations: undefined };
    await workspace.cache.setValue(getTermsCacheKey(scenario.orgId), cachedTerms);
    scenario.disconnect();

    await launchInLanguage('pt');

    expect(await screen.findByText('Record only facts.')).toBeOnTheScreen();
  });

  it('does not ask again after a change of language', async () => {
    await launchInLanguage('en', scenario.agent);
    scenario.disconnect();
    await pressButton('Accept');
    await screen.findByRole('heading', { name: 'Projects' });

    await launchInLanguage('pt');

    expect(await screen.findByRole('heading', { name: 'Projetos' })).toBeOnTheScreen();
  });
});

it('downloads the translated PDF although the original is cached', async () => {
  await launchInLanguage('en', scenario.agent);
  await viewPdf('View PDF');
  await launchInLanguage('pt');

  await viewPdf('Ver PDF');

  expect(listPdfQueries()).toEqual([{}, { language: 'pt-BR' }]);
});

it('starts the first terms of an organization from the translation', async () => {
  await launchInLanguage('pt', scenario.administrator);
  await navigateTo('TermsAcceptances');

  await pressButton(/nova versão/);

  expect(await screen.findByDisplayValue('Registre apenas fatos.')).toBeOnTheScreen();
});
