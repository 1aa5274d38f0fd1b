import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import Button from '../Button';
import Field from '../Field';
import IconButton from '../IconButton';

/** `logo` comes from useLogoSelection. */
const LogoField = ({ logo }) => {
  const { t } = useTranslation('reports');

  return (
    <Field isOptional label={t('logo.label')} hint={t('logo.hint')} error={logo.errorText}>
      <View style={styles.row}>
        {logo.hasLogo && (
          <View accessible role="img" aria-label={t('logo.label')} style={styles.frame}>
            {logo.uri ? (
              <Image source={{ uri: logo.uri }} contentFit="contain" style={styles.image} />
            ) : null}
          </View>
        )}
        <Button
          isCompact
          variant="tonal"
          icon="image-outline"
          label={t(logo.hasLogo ? 'change' : 'logo.choose')}
          aria-label={t(logo.hasLogo ? 'logo.change' : 'logo.choose')}
          isLoading={logo.isSelecting}
          onPress={logo.selectLogo}
          style={styles.button}
        />
        {logo.hasLogo && (
          <IconButton
            icon="trash-outline"
            label={t('logo.remove')}
            color={colors.danger}
            onPress={logo.removeLogo}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  frame: {
    width: 2 * sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  image: { flex: 1 },
  button: { flexGrow: 1 },
});

export default LogoField;
