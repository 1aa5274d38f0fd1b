import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import EvidenceCard from '../../components/events/EvidenceCard';
import Screen from '../../components/Screen';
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

describe('pinned text', () => {
  it('limits the font scale of a pinned button', () => {
    render(<Screen actions={<Button label="Save" />} />);

    expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.5);
  });

  it('limits the font scale of a full-width banner', () => {
    render(<Banner isFullWidth message="Not saved" />);

    expect(screen.getByText('Not saved')).toHaveProp('maxFontSizeMultiplier', 1.5);
  });

  it('does not limit the content of a sheet that a pinned action renders', () => {
    const sheet = (
      <BottomSheet isVisible title="Language">
        <AppText>English</AppText>
      </BottomSheet>
    );

    render(<Screen actions={sheet} />);

    expect(screen.getByText('English')).not.toHaveProp('maxFontSizeMultiplier');
  });
});
