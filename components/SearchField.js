import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { inputStyles } from './inputStyles';

/** `label` is the accessible name, such as "Search projects". */
const SearchField = ({ label, value, onChangeText, style, ...inputProps }) => {
  const { t } = useTranslation('common');

  return (
    <View style={[inputStyles.row, styles.field, style]}>
      <Icon name="search-outline" color={colors.textOnTint} />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('actions.search')}
        placeholder={t('actions.search')}
        placeholderTextColor={colors.textOnTint}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        cursorColor={colors.primary}
        style={[inputStyles.text, styles.input]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('actions.clearSearch')}
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radii.card, backgroundColor: colors.fill },
  input: { paddingHorizontal: spacing.sm },
});

export default SearchField;
