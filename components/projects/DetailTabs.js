import { useWindowDimensions } from 'react-native';

import SegmentedTabs from '../SegmentedTabs';

const MIN_HEIGHT_FOR_MAP_HEADING = 660;

/** A `heading` above SegmentedTabs. A map does not scroll, so a short window omits its heading. */
const DetailTabs = ({ heading, value, ...tabProps }) => {
  const { height, fontScale } = useWindowDimensions();

  const hasHeading = value !== 'map' || height / fontScale >= MIN_HEIGHT_FOR_MAP_HEADING;

  return (
    <>
      {hasHeading && heading}
      <SegmentedTabs value={value} {...tabProps} />
    </>
  );
};

export default DetailTabs;
