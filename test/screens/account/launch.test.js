import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { setUpAppScenario } from '../../support/renderApp';

const scenario = setUpAppScenario();

describe('when the database does not open', () => {
  beforeEach(async () => {
    const { sqlite, crashReporter } = scenario.adapters;
    jest.spyOn(sqlite, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    jest.spyOn(crashReporter, 'recordError').mockReturnValue();
    await scenario.renderApp({ user: scenario.agent });
  });

  it('says that nothing was deleted', async () => {
    expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen();
  });

  it('opens the projects on "Try again"', async () => {
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });
});
