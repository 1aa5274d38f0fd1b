import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import FormScrollView from '../FormScrollView';
import IconButton from '../IconButton';
import Logo from '../Logo';
import Screen from '../Screen';

const DISC_DIAMETER = 340;
const MIN_TALL_WINDOW_HEIGHT = 740;

/** The frame of the screens that precede the tabs. `right` is an IconButton beside the logo. */
const AccountLayout = ({ title, subtitle, onBack, right, footer, children }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <Screen backgroundColor={colors.card}>
      <View style={[styles.disc, !isTall && styles.raisedDisc]} />
      <FormScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
      >
        <View style={[styles.topBar, isTall && styles.tallTopBar]}>
          {onBack ? (
            <IconButton
              icon="arrow-back"
              label={t('actions.back')}
              onPress={onBack}
              style={styles.backArrow}
            />
          ) : (
            <Logo hasWordmark />
          )}
          {right}
        </View>
        <View style={styles.titles}>
          <AppText variant="displayLarge" role="heading">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color={colors.textOnTint}>
            {subtitle}
          </AppText>
        </View>
        {children}
        <View style={styles.footer}>{footer}</View>
      </FormScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: -120,
    right: -120,
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  raisedDisc: { top: -220, right: -170 },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  tallTopBar: { marginTop: spacing.xl, marginBottom: spacing.xxl + spacing.md },
  backArrow: { marginLeft: -spacing.md },
  titles: { gap: spacing.xs, marginBottom: spacing.md },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});

export default AccountLayout;
