import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import useSyncStatus from '../../hooks/useSyncStatus';
import { colors, pressedStyle, radii, sizes, spacing } from '../../theme';
import IconLabel from '../IconLabel';

/** Counts the saved work that has not reached the server. Renders nothing when there is none. */
const UnsentButton = () => {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { unsentCount, errorCount, draftCount } = useSyncStatus();

  const queuedCount = unsentCount - draftCount;
  if (queuedCount <= 0) return null;

  const content =
    errorCount > 0
      ? {
          icon: 'alert-circle',
          color: colors.danger,
          label: t('refusedCount', { count: errorCount }),
        }
      : {
          icon: 'cloud-upload-outline',
          color: colors.primary,
          label: t('unsentCount', { count: queuedCount }),
        };

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SyncStatus')}
      style={({ pressed }) => [styles.target, pressed && pressedStyle]}
    >
      <IconLabel variant="metaStrong" style={styles.pill} {...content} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  pill: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});

export default UnsentButton;
