import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** The top bar. `onBack` shows a back arrow, `onClose` a cross; `right` is an IconButton. */
const Header = ({ title, titleLineCount = 2, onBack, onClose, right }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.side}>
        {onBack && <IconButton icon="arrow-back" label={t('actions.back')} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
      </View>
      <View style={styles.title}>
        {title ? (
          <AppText
            variant="header"
            role="heading"
            align="center"
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.card,
  },
  side: { flexDirection: 'row', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
});

export default Header;
