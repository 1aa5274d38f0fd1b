import { Pressable, StyleSheet, View } from 'react-native';

import useLayoutSpace from '../hooks/useLayoutSpace';
import { colors, MAX_COMPACT_FONT_SCALE, pressedStyle, sizes, spacing } from '../theme';
import AppText from './AppText';

/** `tabs` is `[{ value, label }]`. */
const SegmentedTabs = ({ tabs, value, onChange }) => {
  const { isNarrow } = useLayoutSpace();

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={({ pressed }) => [
              styles.tab,
              isNarrow ? styles.labelWidthTab : styles.equalWidthTab,
              isSelected && styles.selectedTab,
              pressed && pressedStyle,
            ]}
          >
            <AppText
              variant={isSelected ? 'label' : 'bodyMedium'}
              color={isSelected ? colors.primary : colors.textSecondary}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {tab.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  equalWidthTab: { flex: 1 },
  labelWidthTab: { flexGrow: 1, flexShrink: 1 },
  selectedTab: { borderBottomColor: colors.primary },
});

export default SegmentedTabs;
