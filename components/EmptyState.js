import { ScrollView, StyleSheet, View } from 'react-native';

import useLayoutSpace from '../hooks/useLayoutSpace';
import { colors, radii, spacing, tones } from '../theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

/** Fills its parent and scrolls when it does not fit. `children` are Buttons. */
const EmptyState = ({ icon, tone = 'primary', title, message, children }) => {
  // In a short window, the full layout would push the message and buttons out of view.
  const { isShort } = useLayoutSpace();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
    >
      {isShort ? (
        <IconCircle icon={icon} tone={tone} size={40} />
      ) : (
        <View style={styles.illustration}>
          <View style={[styles.ring, { backgroundColor: tones[tone].background }]} />
          <IconCircle icon={icon} tone={tone} size={76} />
        </View>
      )}
      <AppText variant="displaySmall" role="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isShort ? 'body' : 'bodyLarge'}
          color={colors.textSecondary}
          align="center"
        >
          {message}
        </AppText>
      ) : null}
      {children ? (
        <View style={[styles.actions, isShort && styles.shortActions]}>{children}</View>
      ) : null}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  shortContent: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
  illustration: { marginBottom: spacing.sm, padding: spacing.lg },
  ring: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.45 },
  actions: { gap: spacing.md, minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
  shortActions: { marginTop: spacing.sm },
});

export default EmptyState;
