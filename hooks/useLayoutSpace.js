import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 220;
const MIN_REGULAR_HEIGHT = 660;

/** Classifies the window relative to the font scale: large text makes any device narrow and short. */
const useLayoutSpace = () => {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isVeryNarrow: width / fontScale < MIN_NARROW_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
};

export default useLayoutSpace;
