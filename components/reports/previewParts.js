import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

// A preview page is laid out at this size, in the proportions of A4, and then scaled.
const PAGE_WIDTH = 210;
const PAGE_HEIGHT = 297;

/** A decorative page that displays `children` scaled to `width`. */
export const PreviewPage = ({ width, children }) => {
  const scale = width / PAGE_WIDTH;

  return (
    <View aria-hidden style={[styles.frame, { width, height: PAGE_HEIGHT * scale }]}>
      <View style={[styles.page, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
};

export const PreviewText = (textProps) => (
  <AppText
    variant="meta"
    color={colors.textOnTint}
    allowFontScaling={false}
    numberOfLines={1}
    {...textProps}
  />
);

/** Represents a line of text. */
export const PreviewLine = ({ width, height = 5, color = colors.divider }) => (
  <View style={[styles.line, { width, height, backgroundColor: color }]} />
);

export const PreviewLogo = ({ uri, height }) => (
  <View style={{ width: 3 * height, height }}>
    {uri ? (
      <Image
        source={{ uri }}
        recyclingKey={uri}
        contentFit="contain"
        contentPosition="left"
        style={StyleSheet.absoluteFill}
      />
    ) : null}
  </View>
);

export const PreviewPhoto = ({ uri, style }) => (
  <View style={[styles.photo, style]}>
    <Icon name="image" size={32} color={colors.outline} />
    {uri ? <Image source={{ uri }} contentFit="cover" style={StyleSheet.absoluteFill} /> : null}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  page: { width: PAGE_WIDTH, height: PAGE_HEIGHT, gap: spacing.sm, padding: spacing.lg },
  line: { borderRadius: radii.pill },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.divider,
  },
});
