import { Pressable, StyleSheet, View } from 'react-native';

import { pressedStyle, radii, sizes, spacing, tones } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconLabel from '../IconLabel';

/**
 * A tinted status block with a row of `actions` below it: `[{ icon, label, accessibilityLabel,
 * onPress }]`, of which falsy entries are skipped. `detail` is a short text opposite the title.
 */
const Notice = ({ tone, icon, title, detail, message, actions = [], children }) => {
  const { foreground, background } = tones[tone];
  const visibleActions = actions.filter(Boolean);

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={foreground} style={styles.icon} />
        <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.texts}>
          {title ? (
            <View style={styles.heading}>
              <AppText variant="bodyMedium" color={foreground} style={styles.title}>
                {title}
              </AppText>
              {detail ? (
                <AppText variant="bodyMedium" color={foreground}>
                  {detail}
                </AppText>
              ) : null}
            </View>
          ) : null}
          {message ? <AppText color={foreground}>{message}</AppText> : null}
          {children}
        </View>
      </View>
      {visibleActions.length > 0 && (
        <View style={styles.actions}>
          {visibleActions.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              aria-label={action.accessibilityLabel ?? action.label}
              onPress={action.onPress}
              style={({ pressed }) => [styles.action, pressed && pressedStyle]}
            >
              <IconLabel
                icon={action.icon}
                label={action.label}
                variant="label"
                color={foreground}
              />
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { width: '100%', paddingHorizontal: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm + 2 },
  icon: { marginTop: 1 },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    marginTop: -spacing.md,
  },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
});

export default Notice;
