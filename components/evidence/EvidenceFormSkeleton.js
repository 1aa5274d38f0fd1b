import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import Skeleton from '../Skeleton';

const FIELD_HEIGHTS = [sizes.touchTarget, sizes.touchTarget, sizes.touchTarget, 120];

/** The loading state of the editor, in the layout of its form. */
const EvidenceFormSkeleton = () => {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.form}>
      <View style={styles.tiles}>
        <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
        <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
      </View>
      <Skeleton height={40} />
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="25%" />
          <Skeleton height={height} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  form: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  field: { gap: spacing.sm },
});

export default EvidenceFormSkeleton;
