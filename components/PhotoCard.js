import { StyleSheet, View } from 'react-native';

import useLayoutSpace from '../hooks/useLayoutSpace';
import { sizes, spacing } from '../theme';
import Card from './Card';
import PhotoThumbnail from './PhotoThumbnail';

/** A list card: a thumbnail beside `children` and a `footer`, whose two ends wrap when needed. */
const PhotoCard = ({ photo, icon, footer, style, children, ...cardProps }) => {
  const { isNarrow } = useLayoutSpace();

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
