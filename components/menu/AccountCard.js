import { StyleSheet, View } from 'react-native';

import useLayoutSpace from '../../hooks/useLayoutSpace';
import { colors, MAX_COMPACT_FONT_SCALE, shadows, spacing } from '../../theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Card from '../Card';

/** The signed-in user, with their profile in the selected organization if there is one. */
const AccountCard = ({ user, profileName }) => {
  const { isVeryNarrow } = useLayoutSpace();

  return (
    <Card accessible style={styles.card}>
      {!isVeryNarrow && <Avatar name={user.displayName} size={56} />}
      <View style={styles.texts}>
        <AppText variant="title">{user.displayName}</AppText>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {user.email}
        </AppText>
        {profileName ? <Badge tone="primary" label={profileName} style={styles.badge} /> : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    ...shadows.raised,
  },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});

export default AccountCard;
