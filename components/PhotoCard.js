import { StyleSheet, View } from 'react-native';

import useLayoutSpace from '../hooks/useLayoutSpace';
import { sizes, spacing } from '../theme';
import Card from './Card';
import PhotoThumbnail from './PhotoThumbnail';

/**
 * A list card: a thumbnail beside `children` and a `footer`, whose two ends wrap when needed. In a
 * very narrow layout, `children` take the full width above the thumbnail and the footer.
 */
const PhotoCard = ({ photo, icon, footer, style, children, ...cardProps }) => {
  const { isNarrow, isVeryNarrow } = useLayoutSpace();

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {isVeryNarrow && <View style={styles.texts}>{children}</View>}
      <View style={styles.row}>
        <PhotoThumbnail
          photo={photo}
          icon={icon}
          size={isNarrow ? sizes.mainAction : sizes.thumbnail}
          style={styles.thumbnail}
        />
        <View style={styles.body}>
          {!isVeryNarrow && <View style={styles.texts}>{children}</View>}
          <View style={styles.footer}>{footer}</View>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { alignSelf: 'flex-start' },
  body: { flex: 1, gap: spacing.xs + 2 },
  texts: { gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default PhotoCard;
