import useLayoutSpace from '../../hooks/useLayoutSpace';
import SegmentedTabs from '../SegmentedTabs';

/** A `heading` above SegmentedTabs. A map does not scroll, so a short window omits its heading. */
const DetailTabs = ({ heading, value, ...tabProps }) => {
  const { isShort } = useLayoutSpace();

  const hasHeading = value !== 'map' || !isShort;

  return (
    <>
      {hasHeading && heading}
      <SegmentedTabs value={value} {...tabProps} />
    </>
  );
};

export default DetailTabs;
