import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { REQUIRED_TEMPLATE_FIELDS } from '../../utils/templates';
import CheckRow from '../CheckRow';
import Field from '../Field';
import Icon from '../Icon';
import IconButton from '../IconButton';

const getIconProps = (isRequired, isIncluded) => {
  if (isRequired) return { name: 'lock-closed', color: colors.textSecondary };
  if (isIncluded) return { name: 'checkbox', color: colors.primary };
  return { name: 'square-outline', color: colors.outline };
};

/** Selects and orders a template's fields. `choices` is `[{ name, isIncluded }]`. */
const FieldChoiceList = ({ choices, onChange }) => {
  const { t } = useTranslation('reports');

  const toggleChoice = (toggled) =>
    onChange(
      choices.map((choice) =>
        choice === toggled ? { ...choice, isIncluded: !choice.isIncluded } : choice,
      ),
    );

  const moveChoice = (moved, targetIndex) => {
    const reordered = choices.filter((choice) => choice !== moved);
    reordered.splice(targetIndex, 0, moved);
    onChange(reordered);
    AccessibilityInfo.announceForAccessibility(
      t('templateForm.moved', { label: t(`fields.${moved.name}`), position: targetIndex + 1 }),
    );
  };

  const renderChoice = (choice, index) => {
    const label = t(`fields.${choice.name}`);
    const isRequired = REQUIRED_TEMPLATE_FIELDS.includes(choice.name);
    return (
      <View key={choice.name} style={styles.row}>
        <CheckRow
          label={label}
          description={isRequired ? t('templateForm.required') : undefined}
          isChecked={choice.isIncluded}
          disabled={isRequired}
          left={<Icon size={24} {...getIconProps(isRequired, choice.isIncluded)} />}
          right={null}
          onPress={() => toggleChoice(choice)}
          style={styles.checkRow}
        />
        <IconButton
          icon="chevron-up"
          label={t('templateForm.moveUp', { label })}
          color={colors.textOnTint}
          isDisabled={index === 0}
          onPress={() => moveChoice(choice, index - 1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('templateForm.moveDown', { label })}
          color={colors.textOnTint}
          isDisabled={index === choices.length - 1}
          onPress={() => moveChoice(choice, index + 1)}
        />
      </View>
    );
  };

  return (
    <Field hint={t('templateForm.fieldsHint')} style={styles.list}>
      <View>{choices.map(renderChoice)}</View>
    </Field>
  );
};

const styles = StyleSheet.create({
  list: { marginTop: -spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  checkRow: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 0,
  },
});

export default FieldChoiceList;
