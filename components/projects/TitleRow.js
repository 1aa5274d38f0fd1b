import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import StatusBadge from '../StatusBadge';

/** The name of a project or event beside its status. The badge wraps below a long name. */
const TitleRow = ({ title, status, variant = 'title', ...textProps }) => (
  <View style={styles.row}>
    <AppText variant={variant} style={styles.title} {...textProps}>
      {title}
    </AppText>
    <StatusBadge status={status} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '55%' },
});

export default TitleRow;
