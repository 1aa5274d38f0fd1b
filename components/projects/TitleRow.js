import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import StatusBadge from '../StatusBadge';

/**
 * A title (`children`) beside the `status` of its project or event. The badge wraps below when it
 * would leave less than `minTitleWidth`, multiplied by the font scale.
 */
const TitleRow = ({ status, minTitleWidth = 104, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <View style={[styles.title, { flexBasis: minTitleWidth * fontScale }]}>{children}</View>
      <StatusBadge status={status} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default TitleRow;
