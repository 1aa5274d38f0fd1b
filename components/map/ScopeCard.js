import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

/** Names the project and event that the Map tab shows. */
const ScopeCard = ({ project, event, onPress }) => {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();

  return (
    <Card
      accessibilityHint={t('chooseScope')}
      onPress={onPress}
      style={[styles.card, { marginTop: insets.top + spacing.md }]}
    >
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {project.name}
        </AppText>
        <AppText
          variant="meta"
          color={colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {event?.title ?? t('allEvents')}
        </AppText>
      </View>
      <Icon name="chevron-down" color={colors.textSecondary} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
});

export default ScopeCard;
