import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import EvidenceCard from '../../components/events/EvidenceCard';
import SegmentedTabs from '../../components/SegmentedTabs';
import '../../locales';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('../../components/Icon', () => () => null);
jest.mock('../../components/PhotoThumbnail', () => () => null);

const setWindow = ({ width, fontScale }) =>
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });

const renderTabs = (labels) =>
  render(<SegmentedTabs tabs={labels.map((label) => ({ value: label, label }))} value="Map" />);

describe('SegmentedTabs', () => {
  it('arranges four tabs in two columns at width 320 and font scale 2', () => {
    setWindow({ width: 320, fontScale: 2 });

    renderTabs(['Checklist', 'Evidence', 'Map', 'Reports']);

    expect(screen.getByRole('tab', { name: 'Map' })).toHaveStyle({ width: '50%' });
  });

  it('keeps four tabs in one row at width 320 and font scale 1', () => {
    setWindow({ width: 320, fontScale: 1 });

    renderTabs(['Checklist', 'Evidence', 'Map', 'Reports']);

    expect(screen.getByRole('tab', { name: 'Map' })).toHaveStyle({ flexGrow: 1 });
  });

  it('keeps three tabs in one row at width 320 and font scale 2', () => {
    setWindow({ width: 320, fontScale: 2 });

    renderTabs(['Evidence', 'Map', 'Reports']);

    expect(screen.getByRole('tab', { name: 'Map' })).toHaveStyle({ flexGrow: 1 });
  });
});

describe('EvidenceCard', () => {
  it('sets no line limit on its title at width 320 and font scale 2', () => {
    setWindow({ width: 320, fontScale: 2 });
    const title = 'Spalling with exposed reinforcement under the deck at pier 4';

    render(<EvidenceCard evidence={{ title, severity: 'high', syncState: 'synced' }} />);

    expect(screen.getByText(title)).not.toHaveProp('numberOfLines');
  });
});
