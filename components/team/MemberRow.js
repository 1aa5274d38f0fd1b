import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import useLayoutSpace from '../../hooks/useLayoutSpace';
import { colors, pressedStyle, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import MemberAvatar from './MemberAvatar';
import MemberBadge from './MemberBadge';
import { formatProfileName } from './teamText';

const NAME_PROPS = { variant: 'title' };
const EMAIL_PROPS = { variant: 'label', numberOfLines: 1, ellipsizeMode: 'middle' };

const MemberRow = ({ member, isCurrentUser, onPress }) => {
  const { t } = useTranslation('team');
  const { isVeryNarrow } = useLayoutSpace();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {!isVeryNarrow && <MemberAvatar member={member} size={40} />}
      <View style={styles.texts}>
        <AppText {...(member.displayName ? NAME_PROPS : EMAIL_PROPS)}>
          {isCurrentUser ? t('member.ownName', { name: member.name }) : member.name}
        </AppText>
        <View style={styles.details}>
          <AppText color={colors.textSecondary} style={styles.profile}>
            {member.status === 'removed' ? member.email : formatProfileName(member.profile)}
          </AppText>
          {member.status !== 'active' && <MemberBadge member={member} />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  profile: { flexShrink: 1 },
});

export default MemberRow;
