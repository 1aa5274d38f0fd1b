import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import Header from '../Header';
import Screen from '../Screen';
import Skeleton from '../Skeleton';

/** The loading state of the detail screen: a photo, badges, a title and a description. */
const EvidenceDetailSkeleton = ({ onBack }) => {
  const { t } = useTranslation('evidence');

  return (
    <Screen
      backgroundColor={colors.card}
      header={<Header title={t('detail.title')} onBack={onBack} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('common:states.loading')}
        style={styles.content}
      >
        <Skeleton height="30%" />
        <Skeleton width="45%" height={20} />
        <Skeleton width="80%" height={26} />
        <Skeleton />
        <Skeleton width="60%" />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default EvidenceDetailSkeleton;
