import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing } from '../theme';
import AppText from './AppText';

// Same geometry as assets/logo.svg.
const PIN_PATH =
  'M24 3C14.6 3 7 10.4 7 19.6 7 30.9 19.3 41.7 22.7 44.5a2 2 0 0 0 2.6 0C28.7 41.7 41 30.9 41 19.6 41 10.4 33.4 3 24 3Z';
const CHECK_PATH = 'm16.5 20.5 5.2 5.2 10-11';

const Logo = ({ size = 44, hasWordmark = false }) => {
  const { t } = useTranslation('common');

  return (
    <View style={styles.row} accessible role="img" aria-label={t('appName')}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={PIN_PATH} fill={colors.primary} />
        <Path
          d={CHECK_PATH}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {hasWordmark && <AppText variant="display">{t('appName')}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default Logo;
