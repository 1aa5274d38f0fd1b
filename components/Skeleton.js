import { View } from 'react-native';

import { colors, radii } from '../theme';

/** A grey block in the position of content that is loading. */
const Skeleton = ({ width = '100%', height = 14, style }) => (
  <View
    style={[{ width, height, borderRadius: radii.input, backgroundColor: colors.divider }, style]}
  />
);

export default Skeleton;
