import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import IconButton from '../IconButton';
import Row from '../Row';
import RowGroup from '../RowGroup';

const moveUp = (categories, index) => [
  ...categories.slice(0, index - 1),
  categories[index],
  categories[index - 1],
  ...categories.slice(index + 1),
];

/** Reorders and removes `categories`. */
const CategoryList = ({ categories, onChange }) => {
  const { t } = useTranslation('team');

  const renderControls = (name, index) => (
    <View style={styles.controls}>
      {index > 0 && (
        <IconButton
          icon="arrow-up"
          label={t('settings.moveCategory', { name })}
          color={colors.textSecondary}
          onPress={() => onChange(moveUp(categories, index))}
        />
      )}
      <IconButton
        icon="remove-circle-outline"
        label={t('settings.removeCategory', { name })}
        color={colors.danger}
        onPress={() => onChange(categories.filter((category) => category !== name))}
      />
    </View>
  );

  return (
    <RowGroup title={t('settings.categories')} footer={t('settings.categoriesHint')}>
      {categories.map((name, index) => (
        <Row key={name} label={name} accessory={renderControls(name, index)} style={styles.row} />
      ))}
      {categories.length === 0 && <Row isDisabled label={t('settings.noCategories')} />}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  controls: { flexDirection: 'row', marginRight: -spacing.md },
});

export default CategoryList;
