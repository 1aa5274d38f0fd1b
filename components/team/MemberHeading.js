import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import MemberAvatar from './MemberAvatar';
import MemberBadge from './MemberBadge';

const MemberHeading = ({ member }) => (
  <View style={styles.heading}>
    <MemberAvatar member={member} size={72} />
    <AppText
      variant={member.displayName ? 'displaySmall' : 'header'}
      role="heading"
      align="center"
      style={styles.text}
    >
      {member.name}
    </AppText>
    {member.displayName && member.email ? (
      <AppText selectable color={colors.textSecondary} align="center" style={styles.text}>
        {member.email}
      </AppText>
    ) : null}
    <MemberBadge member={member} />
  </View>
);

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch' },
});

export default MemberHeading;
