import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../theme';
import AppText from './AppText';

const CARD_OVERLAP = 44;
const MIN_TITLE_WIDTH = 130;

/** The violet heading of a tab. `card` overlaps its lower edge. */
const Hero = ({ eyebrow, title, right, card, children }) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { fontScale } = useWindowDimensions();

  // `right` wraps below the title when it would break the title's word.
  const flexBasis = MIN_TITLE_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);

  return (
    <View>
      {isFocused && <StatusBar style="light" />}
      <View
        style={[styles.hero, { paddingTop: insets.top + spacing.lg }, card && styles.heroWithCard]}
      >
        <View style={styles.row}>
          <View style={[styles.titles, { flexBasis }]}>
            {eyebrow ? (
              <AppText
                variant="bodyMedium"
                color={colors.onPrimary}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {eyebrow}
              </AppText>
            ) : null}
            <AppText variant="display" role="heading" color={colors.onPrimary}>
              {title}
            </AppText>
          </View>
          {right}
        </View>
        {children}
      </View>
      {card ? <View style={styles.card}>{card}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.primary,
  },
  heroWithCard: { paddingBottom: CARD_OVERLAP + spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  card: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.gutter },
});

export default Hero;
