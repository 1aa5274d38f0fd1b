import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { REPORT_FORMATS } from '../../utils/reports';
import AppText from '../AppText';
import Icon from '../Icon';

/** A file icon with the extension of `format`. */
const FormatTile = ({ format }) => (
  <View style={styles.tile}>
    <Icon name={REPORT_FORMATS[format].icon} size={26} color={colors.primary} />
    <AppText variant="metaStrong" color={colors.onPrimaryTint} maxFontSizeMultiplier={1.2}>
      {format.toUpperCase()}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: 56,
    height: 68,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
});

export default FormatTile;
