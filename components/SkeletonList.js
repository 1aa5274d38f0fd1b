import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';

/** The loading state of a list of cards, including the gutter. */
const SkeletonList = ({ rowCount = 4, hasThumbnail = true, style }) => {
  const { t } = useTranslation('common');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          {hasThumbnail && <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />}
          <View style={styles.lines}>
            <Skeleton width="75%" height={16} />
            <Skeleton width="50%" height={12} />
            <Skeleton width="30%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonList;
