import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii } from '../theme';
import AppText from './AppText';

const getInitials = (name) => {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
};

/** Decorative initials; the name must appear as text nearby. */
const Avatar = ({ name, size = 36, style }) => (
  <View aria-hidden style={[styles.avatar, { width: size, height: size }, style]}>
    <AppText
      allowFontScaling={false}
      color={colors.onPrimaryTint}
      style={{ fontFamily: fonts.semibold, fontSize: size * 0.38, lineHeight: size * 0.5 }}
    >
      {getInitials(name ?? '')}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTintStrong,
  },
});

export default Avatar;
