import { useContext } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { pressedStyle, radii, sizes, spacing, tones } from '../theme';
import AppText, { PinnedTextContext } from './AppText';
import Icon from './Icon';

const MIN_LONG_TEXT_WIDTH = 200;

const DEFAULT_ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** An inline message. `isFullWidth` makes it a strip for use directly below a Header. */
const Banner = ({
  tone = 'info',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle',
  title,
  message,
  actionLabel,
  onAction,
  isFullWidth = false,
  style,
}) => {
  const { fontScale } = useWindowDimensions();
  const isPinned = useContext(PinnedTextContext) || isFullWidth;
  const { foreground, background } = tones[tone];

  return (
    <PinnedTextContext value={isPinned}>
      <View
        style={[styles.banner, isFullWidth && styles.strip, { backgroundColor: background }, style]}
      >
        <Icon name={icon} color={foreground} />
        <View style={[styles.body, isFullWidth && styles.stripBody]}>
          <View
            accessible
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
            style={[
              styles.texts,
              title && message && { flexBasis: MIN_LONG_TEXT_WIDTH * fontScale },
            ]}
          >
            {title ? (
              <AppText variant="label" color={foreground}>
                {title}
              </AppText>
            ) : null}
            {message ? (
              <AppText variant={title ? 'body' : 'bodyMedium'} color={foreground}>
                {message}
              </AppText>
            ) : null}
          </View>
          {onAction && (
            <Pressable
              role="button"
              onPress={onAction}
              style={({ pressed }) => [styles.action, pressed && pressedStyle]}
            >
              <AppText variant="label" color={foreground} style={styles.underlinedLabel}>
                {actionLabel}
              </AppText>
            </Pressable>
          )}
        </View>
      </View>
    </PinnedTextContext>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  strip: { paddingHorizontal: spacing.gutter, borderRadius: 0 },
  // The action wraps below the text when it needs more than the remaining width.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  stripBody: { paddingVertical: spacing.sm + 2 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  // The target extends into the body's padding.
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -(spacing.sm + 2),
    paddingVertical: spacing.sm + 2,
  },
  underlinedLabel: { textDecorationLine: 'underline' },
});

export default Banner;
