import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { templateColors } from '../theme';
import {
  createFieldChoices,
  listIncludedFields,
  parseColor,
  TEMPLATE_FIELDS,
  TEMPLATE_RULES,
} from '../utils/templates';
import { showToast } from '../utils/toast';
import useApi from './useApi';
import useDiscardGuard from './useDiscardGuard';
import useLogoSelection from './useLogoSelection';
import useSession from './useSession';
import useTemplates from './useTemplates';
import useTextForm from './useTextForm';

const NEW_TEMPLATE = { primaryColor: templateColors.blue, fields: TEMPLATE_FIELDS };

/** The state of the form that edits `template`, or creates one when it is undefined. */
const useTemplateForm = (template) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { templates } = useApi();
  const { orgId } = useSession();
  const { reload: reloadTemplates } = useTemplates();
  const initialValues = template ?? NEW_TEMPLATE;
  const [fieldChoices, setFieldChoices] = useState(() => createFieldChoices(initialValues.fields));
  const logo = useLogoSelection(template);
  // The logo is a second request. If it fails, the next save updates the template just created.
  const templateIdRef = useRef(template?.id);
  const fields = listIncludedFields(fieldChoices);

  const saveTemplate = async (values) => {
    const data = { ...values, fields };
    const { id } = await (templateIdRef.current
      ? templates.updateTemplate(orgId, templateIdRef.current, data)
      : templates.createTemplate(orgId, data));
    templateIdRef.current = id;
    await logo.saveLogo(id);
  };

  const textForm = useTextForm({
    rules: TEMPLATE_RULES,
    initialTexts: initialValues,
    onSubmit: saveTemplate,
  });
  const guard = useDiscardGuard(
    textForm.hasChanges || logo.isChanged || fields.join() !== initialValues.fields.join(),
  );

  /** Resolves with whether the template was saved. */
  const submit = async () => {
    if (!(await textForm.submit())) return false;
    showToast(t('templateForm.saved'));
    guard.allowRemoval();
    // The user can close the form during the request. The list has then reloaded before the save.
    if (navigation.isFocused()) navigation.goBack();
    else reloadTemplates();
    return true;
  };

  const primaryColor = parseColor(textForm.values.primaryColor) ?? initialValues.primaryColor;
  return {
    ...textForm,
    submit,
    logo,
    fieldChoices,
    setFieldChoices,
    previewTemplate: { ...textForm.values, primaryColor, fields },
    discardSheetProps: guard.sheetProps,
  };
};

export default useTemplateForm;
