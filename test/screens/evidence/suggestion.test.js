import { screen } from '@testing-library/react-native';

import { pressButton, enterText } from '../../support/controls';
import { setUpCaptureScenario } from '../../support/setUpCaptureScenario';

const ROUTE = 'POST /ai/improve';

const scenario = setUpCaptureScenario();

const requestSuggestion = async (description) => {
  scenario.renderEditor();
  await enterText('Description', description);
  await pressButton('Improve with AI');
};

describe('Improve with AI', () => {
  it('shows both texts and the remaining quota', async () => {
    await requestSuggestion('crack runs to the top');

    expect(await screen.findByText('Crack runs to the top.')).toBeVisible();
    expect(screen.getByText('crack runs to the top')).toBeVisible();
    expect(screen.getByText('49 left today')).toBeVisible();
  });

  it('leaves the text unchanged on Discard', async () => {
    await requestSuggestion('crack runs to the top');

    await pressButton('Discard');

    expect(await scenario.saveRecord()).toMatchObject({
      description: 'crack runs to the top',
      aiImproved: false,
    });
  });

  it('sends an accepted suggestion with the original text', async () => {
    await requestSuggestion('crack runs to the top');

    await pressButton('Accept');
    await scenario.saveRecord();
    await scenario.device.syncOnce();

    expect(scenario.listRequests('POST /sync')[0].body.mutations[0].data).toMatchObject({
      description: 'Crack runs to the top.',
      aiImproved: true,
      aiOriginalText: 'crack runs to the top',
    });
  });

  it('sends no request for fewer than 10 characters', async () => {
    await requestSuggestion('  big crack  ');

    expect(screen.getByText('Write at least 10 characters to get a suggestion.')).toBeVisible();
    expect(scenario.listRequests(ROUTE)).toEqual([]);
  });

  it('says when the text already reads well', async () => {
    await requestSuggestion('Crack runs to the top.');

    expect(await screen.findByText('This already reads well')).toBeVisible();
  });

  it.each([
    ['disconnect', 'Needs a connection'],
    ['quota_exceeded', /More are available tomorrow/],
    ['unsupported_language', /only for text in English, Portuguese or Spanish/],
  ])('explains the failure %s', async (fault, expectedText) => {
    scenario.server.failNext(fault, { route: ROUTE });

    await requestSuggestion('crack runs to the top');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
