import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import CardList from '../../../components/CardList';
import { enterText, pressButton } from '../../support/controls';
import { setUpBrowseScenario } from '../../support/setUpBrowseScenario';

const scenario = setUpBrowseScenario();

const expectTitles = (expectedTitles) =>
  waitFor(() => {
    const titles = screen.queryAllByText(/^(Wall crack|Blocked drain)$/);
    expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
  });

describe('Event filters', () => {
  beforeEach(async () => {
    scenario.createEvidence({ title: 'Wall crack', severity: 'high', category: 'Structure' });
    scenario.createEvidence({
      title: 'Blocked drain',
      severity: 'low',
      category: 'Drainage',
      description: 'Silt at the outfall',
    });
    await scenario.openRoute('EventDetail', { user: scenario.agent });
  });

  it('filters by severity', async () => {
    fireEvent.press(await screen.findByRole('radio', { name: 'High 1' }));

    await expectTitles(['Wall crack']);
  });

  it('searches descriptions', async () => {
    await pressButton('Search and filter');

    await enterText('Search evidence', 'SILT');

    await expectTitles(['Blocked drain']);
  });

  it('filters by category', async () => {
    await pressButton('Search and filter');
    await pressButton('Category');

    fireEvent.press(await screen.findByRole('radio', { name: /Drainage/ }));

    await expectTitles(['Blocked drain']);
  });

  it('clears filters that match nothing', async () => {
    fireEvent.press(await screen.findByRole('radio', { name: 'Medium 0' }));

    await pressButton('Clear filters');

    expect(await screen.findByText('Wall crack')).toBeVisible();
  });
});

describe('Event detail', () => {
  it('shows a record as waiting until it is sent', async () => {
    await scenario.openRoute('EventDetail', { user: scenario.agent });
    act(() => scenario.disconnect());

    await act(() => scenario.saveEvidence({ hasPhoto: true }));

    expect(await screen.findByText('Waiting to send')).toBeVisible();
  });

  it('disables "Add evidence" with the reason when the event is closed', async () => {
    scenario.updateRow('event', scenario.eventId, { status: 'closed' });

    await scenario.openRoute('EventDetail', { user: scenario.agent });

    expect(await screen.findByRole('button', { name: 'Add evidence' })).toBeDisabled();
    expect(screen.getByText(/This event is closed/)).toBeVisible();
  });

  it('closes the event after confirmation', async () => {
    await scenario.openRoute('EventDetail', { user: scenario.administrator });

    await pressButton('More actions');
    await pressButton('Close event');
    await screen.findByText('Close this event?');
    await pressButton('Close event');

    await waitFor(() => expect(scenario.listRows('event')).toMatchObject([{ status: 'closed' }]));
  });

  it('reopens a closed event', async () => {
    scenario.updateRow('event', scenario.eventId, { status: 'closed' });
    await scenario.openRoute('EventDetail', { user: scenario.administrator });

    await pressButton('More actions');
    await pressButton('Reopen event');

    await waitFor(() => expect(scenario.listRows('event')).toMatchObject([{ status: 'open' }]));
  });

  it('loads past the first page of 50 when the end of the list is in view', async () => {
    Array.from({ length: 60 }, () => scenario.createEvidence());

    // Rows have no height in Jest, so the end of the list is always in view.
    await scenario.openRoute('EventDetail', { user: scenario.agent });

    const getList = () => screen.UNSAFE_getAllByType(CardList).at(-1);
    await waitFor(() => expect(getList().props.items).toHaveLength(60));
  });

  it('lists deleted records on their own screen', async () => {
    const { id } = scenario.createEvidence({ title: 'Wall crack' });
    scenario.updateRow('evidence', id, { deleted: true });
    await scenario.openRoute('EventDetail', { user: scenario.administrator });
    await screen.findByText('No evidence yet');

    await pressButton('More actions');
    await pressButton(/Deleted records/);

    await expectTitles(['Wall crack']);
  });
});
