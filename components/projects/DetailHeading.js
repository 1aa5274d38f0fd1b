import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import TitleRow from './TitleRow';

/** The top of a project or event screen. `children` are its facts: IconLabels and DetailLinks. */
const DetailHeading = ({ title, status, description, onDescriptionPress, children }) => (
  <View style={styles.heading}>
    <TitleRow
      title={title}
      status={status}
      minTitleWidth={160}
      variant="displaySmall"
      role="heading"
    />
    {description ? (
      <Pressable
        role="button"
        onPress={onDescriptionPress}
        style={({ pressed }) => [styles.description, pressed && pressedStyle]}
      >
        <AppText color={colors.textOnTint} numberOfLines={2}>
          {description}
        </AppText>
      </Pressable>
    ) : null}
    <View style={styles.facts}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
  },
  description: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, columnGap: spacing.lg },
});

export default DetailHeading;
