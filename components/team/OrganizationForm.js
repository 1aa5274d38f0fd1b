import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useOrganizationForm from '../../hooks/useOrganizationForm';
import { colors } from '../../theme';
import { MAX_LENGTHS } from '../../utils/limits';
import { findTimeZone } from '../../utils/timeZones';
import IconButton from '../IconButton';
import SettingsForm from '../menu/SettingsForm';
import PickerSheet from '../PickerSheet';
import Row from '../Row';
import RowGroup from '../RowGroup';
import CategoryList from './CategoryList';
import TimeZoneSheet from './TimeZoneSheet';
import ValidatedField from './ValidatedField';

const CHOICES = {
  reportLanguage: { icon: 'language-outline', values: ['en', 'pt-BR', 'es'] },
  paperSize: { icon: 'document-outline', values: ['a4', 'letter'] },
};

const OrganizationForm = ({ organization }) => {
  const { t } = useTranslation('team');
  const { form, settings, updateSettings, addCategory } = useOrganizationForm(organization);
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);

  return (
    <SettingsForm title={t('settings.title')} savedMessage={t('settings.saved')} form={form}>
      <ValidatedField
        label={t('settings.name')}
        characterLimit={MAX_LENGTHS.name}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
      <RowGroup title={t('settings.reports')} footer={t('settings.reportsHint')}>
        <Row
          icon="time-outline"
          label={t('settings.timeZone')}
          description={findTimeZone(settings.timeZone).label}
          onPress={() => setOpenSheet('timeZone')}
        />
        {Object.entries(CHOICES).map(([name, { icon }]) => (
          <Row
            key={name}
            icon={icon}
            label={t(`settings.${name}.label`)}
            description={t(`settings.${name}.${settings[name]}`)}
            onPress={() => setOpenSheet(name)}
          />
        ))}
      </RowGroup>
      <CategoryList
        categories={settings.categories}
        onChange={(categories) => updateSettings({ categories })}
      />
      <ValidatedField
        label={t('settings.newCategory')}
        characterLimit={MAX_LENGTHS.category}
        submitBehavior="submit"
        returnKeyType="next"
        onSubmitEditing={addCategory}
        right={
          <IconButton
            icon="add-circle"
            label={t('settings.addCategory')}
            color={colors.primary}
            onPress={addCategory}
          />
        }
        {...form.getFieldProps('newCategory')}
      />
      {openSheet === 'timeZone' && (
        <TimeZoneSheet
          value={settings.timeZone}
          onChange={(timeZone) => updateSettings({ timeZone })}
          onClose={closeSheet}
        />
      )}
      {Object.entries(CHOICES).map(([name, { values }]) => (
        <PickerSheet
          key={name}
          isVisible={openSheet === name}
          title={t(`settings.${name}.label`)}
          options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
          value={settings[name]}
          onChange={(value) => updateSettings({ [name]: value })}
          onClose={closeSheet}
        />
      ))}
    </SettingsForm>
  );
};

export default OrganizationForm;
