import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FormScrollView from '../../components/FormScrollView';
import Header from '../../components/Header';
import OfflineBanner from '../../components/OfflineBanner';
import BrandingFields from '../../components/reports/BrandingFields';
import FieldChoiceList from '../../components/reports/FieldChoiceList';
import TemplatePreview from '../../components/reports/TemplatePreview';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import useTemplateForm from '../../hooks/useTemplateForm';
import { colors, spacing } from '../../theme';
import { showErrorToast } from '../../utils/toast';

const TAB_NAMES = ['branding', 'fields'];

const TemplateFormScreen = ({ navigation, route }) => {
  const template = route.params?.template;
  const { t } = useTranslation('reports');
  const [tabName, setTabName] = useState('branding');
  const form = useTemplateForm(template);

  const handleSaveTemplate = async () => {
    // The invalid field can be on the other tab or scrolled out of view.
    if (!form.validateFields(Object.keys(form.values))) showErrorToast('validation_failed');
    if (!(await form.submit())) setTabName('branding');
  };

  return (
    <Screen
      backgroundColor={colors.card}
      header={
        <Header
          title={t(template ? 'templateForm.editTitle' : 'templates.create')}
          onClose={navigation.goBack}
        />
      }
      actions={
        <Button
          label={t('templateForm.save')}
          isLoading={form.isSubmitting}
          onPress={handleSaveTemplate}
        />
      }
    >
      {form.errorText ? (
        <Banner isFullWidth tone="danger" message={form.logo.errorText ?? form.errorText} />
      ) : (
        <OfflineBanner message={t('templates.offline')} />
      )}
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={styles.fullWidth}>
          <TemplatePreview template={form.previewTemplate} logoUri={form.logo.uri} />
          <SegmentedTabs
            tabs={TAB_NAMES.map((value) => ({ value, label: t(`templateForm.${value}Tab`) }))}
            value={tabName}
            onChange={setTabName}
          />
        </View>
        {tabName === 'branding' ? (
          <BrandingFields form={form} />
        ) : (
          <FieldChoiceList choices={form.fieldChoices} onChange={form.setFieldChoices} />
        )}
      </FormScrollView>
      <ConfirmSheet {...form.discardSheetProps} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  fullWidth: { marginHorizontal: -spacing.gutter },
});

export default TemplateFormScreen;
