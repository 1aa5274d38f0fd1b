import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import useLayoutSpace from '../hooks/useLayoutSpace';
import { colors, MAX_COMPACT_FONT_SCALE, pressedStyle, sizes, spacing } from '../theme';
import AppText from './AppText';

// The mean width that a label and its padding need at a font scale of 1, in any language.
const MIN_TAB_WIDTH = 68;

/** `tabs` is `[{ value, label }]`. Tabs that do not fit in one row form two columns. */
const SegmentedTabs = ({ tabs, value, onChange }) => {
  const { isNarrow } = useLayoutSpace();
  const { width, fontScale } = useWindowDimensions();

  const labelScale = Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const isGrid = tabs.length * MIN_TAB_WIDTH * labelScale > width;
  // Half a row holds any word, so the labels of two tabs wrap instead of shrinking.
  const isPair = tabs.length === 2;
  const rowTabStyle = isNarrow && !isPair ? styles.labelWidthTab : styles.equalWidthTab;

  return (
    <View role="tablist" style={[styles.tabs, isGrid && styles.grid]}>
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
              isGrid ? styles.gridTab : rowTabStyle,
              isSelected && styles.selectedTab,
              isSelected && isGrid && styles.selectedGridTab,
              pressed && pressedStyle,
            ]}
          >
            <AppText
              variant={isSelected ? 'label' : 'bodyMedium'}
              color={isSelected ? colors.primary : colors.textSecondary}
              align="center"
              numberOfLines={isPair ? 2 : 1}
              adjustsFontSizeToFit={!isPair}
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
  grid: { flexWrap: 'wrap' },
  tab: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  equalWidthTab: { flex: 1 },
  labelWidthTab: { flexGrow: 1, flexShrink: 1 },
  gridTab: { width: '50%', borderTopWidth: 1, borderTopColor: colors.divider },
  selectedTab: { borderBottomColor: colors.primary },
  selectedGridTab: { backgroundColor: colors.primaryTint },
});

export default SegmentedTabs;
