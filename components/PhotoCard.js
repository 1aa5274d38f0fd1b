import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';
import Card from './Card';
import PhotoThumbnail from './PhotoThumbnail';

const NARROW_WIDTH = 360;

/** A list card: a thumbnail beside `children` and a `footer`, whose two ends wrap when needed. */
const PhotoCard = ({ photo, icon, footer, style, children, ...cardProps }) => {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <PhotoThumbnail
        photo={photo}
        icon={icon}
        size={isNarrow ? sizes.mainAction : sizes.thumbnail}
      />
      <View style={styles.body}>
        {children}
        <View style={styles.footer}>{footer}</View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});

export default PhotoCard;
