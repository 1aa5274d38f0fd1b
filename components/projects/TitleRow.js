import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import StatusBadge from '../StatusBadge';

const MAX_TITLE_LENGTH_BESIDE_BADGE = 40;

/**
 * A `title` beside the `status` of its project or event. The badge wraps below a long title, and
 * when it would leave less than `minTitleWidth`, multiplied by the font scale.
 */
const TitleRow = ({ title, status, minTitleWidth = 104, ...textProps }) => {
  const { fontScale } = useWindowDimensions();

  const isLong = title.length > MAX_TITLE_LENGTH_BESIDE_BADGE;
  const flexBasis = isLong ? '100%' : minTitleWidth * fontScale;

  return (
    <View style={styles.row}>
      <View style={[styles.title, { flexBasis }]}>
        <AppText variant="title" {...textProps}>
          {title}
        </AppText>
      </View>
      <StatusBadge status={status} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default TitleRow;
