import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DENIED_PERMISSION } from '../../support/fakeCaptureAdapters';
import { pressButton, enterText } from '../../support/controls';
import { setUpCaptureScenario } from '../../support/setUpCaptureScenario';

const scenario = setUpCaptureScenario();

const emitPartial = (text) => act(async () => scenario.adapters.speech.emitPartial(text));
const emitFinal = (text) => act(async () => scenario.adapters.speech.emitFinal(text));
const emitError = (errorCode) => act(async () => scenario.adapters.speech.emitError(errorCode));
const getRecognitionOptions = () => scenario.adapters.speech.startRecognition.mock.lastCall[0];

describe('dictation', () => {
  it('appends to the description when no field is focused', async () => {
    scenario.renderEditor();
    await enterText('Description', 'Bay 3:');
    await pressButton('Dictate');

    await emitFinal('crack at the top');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Bay 3: crack at the top');
  });

  it('appends to the focused title', async () => {
    scenario.renderEditor();
    fireEvent(await screen.findByLabelText('Title'), 'focus');
    await pressButton('Dictate');

    await emitFinal('Blocked gully');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blocked gully');
  });

  it('shows partial text while listening', async () => {
    scenario.renderEditor();
    await pressButton('Dictate');

    await emitPartial('crack at');

    expect(screen.getByText('crack at')).toBeVisible();
  });

  it('saves partial text when Save is pressed while listening', async () => {
    scenario.renderEditor();
    await pressButton('Dictate');
    await emitPartial('crack at the top');

    expect((await scenario.saveRecord()).description).toBe('crack at the top');
  });

  it('stores partial text in the draft when the app enters the background', async () => {
    scenario.renderEditor();
    await pressButton('Dictate');
    await emitPartial('crack at the top');

    await scenario.enterBackground();

    await waitFor(async () =>
      expect(await scenario.listDrafts()).toMatchObject([
        { fields: { description: 'crack at the top' } },
      ]),
    );
  });

  it('keeps partial text in its field when another field is focused', async () => {
    scenario.renderEditor();
    await pressButton('Dictate');
    await emitPartial('crack at the top');

    await act(async () => fireEvent(screen.getByLabelText('Title'), 'focus'));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('crack at the top');
  });

  it('keeps text past the limit and says how much to remove', async () => {
    scenario.renderEditor();
    await enterText('Description', 'a'.repeat(4998));
    await pressButton('Dictate');

    await emitFinal('crack');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(`${'a'.repeat(4998)} crack`);
    expect(screen.getByText('Too long by 4 characters. Shorten it to save.')).toBeVisible();
  });

  it('recognizes on the device while offline', async () => {
    scenario.renderEditor({}, { isOnline: false });

    await pressButton('Dictate');

    expect(getRecognitionOptions().requiresOnDevice).toBe(true);
  });

  it('recognizes on the device after a network failure on a link that reports online', async () => {
    scenario.renderEditor();
    await pressButton('Dictate');
    await emitError('network');

    await pressButton('Dictate');

    expect(getRecognitionOptions().requiresOnDevice).toBe(true);
  });

  it('names the missing offline model and leaves typed text untouched', async () => {
    scenario.renderEditor({}, { isOnline: false });
    await enterText('Description', 'Bay 3');
    await pressButton('Dictate');

    await emitError('language-not-supported');

    expect(screen.getByText(/needs the English \(UK\) speech pack/)).toBeVisible();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Bay 3');
  });

  it('announces a model download before it ends', async () => {
    scenario.adapters.speech.downloadModel.mockReturnValue(new Promise(() => {}));
    scenario.renderEditor({}, { isOnline: false });
    await pressButton('Dictate');
    await emitError('language-not-supported');

    fireEvent.press(screen.getByRole('button', { name: 'Download' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'The phone is downloading English (UK).',
    );
  });

  it('uses the language that the user chose', async () => {
    scenario.renderEditor();
    await pressButton('Dictate');

    await pressButton('Dictation language: English (UK)');
    await act(async () =>
      fireEvent.press(screen.getByRole('radio', { name: 'Português (Brasil)' })),
    );
    await pressButton('Dictate');

    expect(getRecognitionOptions().languageTag).toBe('pt-BR');
  });

  it('explains a denied permission and opens the system settings', async () => {
    scenario.adapters.speech.getPermission.mockResolvedValue(DENIED_PERMISSION);
    scenario.renderEditor();

    await pressButton('Dictate');
    await pressButton('Open settings');

    expect(screen.getByText('Allow the microphone')).toBeVisible();
    expect(scenario.adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });
});
