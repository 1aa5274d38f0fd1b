import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import PinCard from './PinCard';

/** The card of the selected pin, or a list of the records that share one position. */
const PinPreview = ({ pins, onClose }) => {
  const { t } = useTranslation('map');

  if (pins.length === 1) {
    return (
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
          <PinCard pin={pins[0]} style={styles.flatCard} />
        </ScrollView>
      </Card>
    );
  }

  return (
    <Card style={[styles.card, styles.listCard]}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          {t('coincidentCount', { count: pins.length })}
        </AppText>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          color={colors.textSecondary}
          onPress={onClose}
        />
      </View>
      {/* FlashList cannot take its height from its content. */}
      <FlatList
        data={pins}
        initialNumToRender={4}
        renderItem={({ item }) => <PinCard pin={item} style={styles.row} />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1, maxHeight: 300, padding: 0, ...shadows.raised },
  listCard: { paddingBottom: spacing.xs },
  scrollView: { borderRadius: radii.card },
  flatCard: { boxShadow: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  title: { flex: 1 },
  row: { borderTopWidth: 1, borderTopColor: colors.fill, borderRadius: 0, boxShadow: 'none' },
});

export default PinPreview;
