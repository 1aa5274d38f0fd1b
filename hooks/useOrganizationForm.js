import { useState } from 'react';

import { FIELD_RULES } from '../utils/accountFields';
import { createNewCategoryRule } from '../utils/teamFields';
import useApi from './useApi';
import useSessionStore from './useSessionStore';
import useTextForm from './useTextForm';
import useWorkspace from './useWorkspace';

/** Edits `organization`. Settings that the user leaves alone follow its later values. */
const useOrganizationForm = (organization) => {
  const api = useApi();
  const { sync } = useWorkspace();
  const refreshAccount = useSessionStore((state) => state.refreshAccount);
  const [changes, setChanges] = useState({});

  const settings = { ...organization, ...changes };
  const updateSettings = (values) => setChanges((current) => ({ ...current, ...values }));
  const appendCategory = (name) => [...settings.categories, name].filter(Boolean);

  const form = useTextForm({
    rules: {
      name: FIELD_RULES.organizationName,
      newCategory: createNewCategoryRule(settings.categories),
    },
    initialTexts: { name: organization.name },
    onSubmit: async ({ name, newCategory }) => {
      const { id, ...data } = { ...settings, name, categories: appendCategory(newCategory) };
      await api.organizations.updateOrganization(id, data);
      sync.requestSync();
      refreshAccount();
    },
  });

  const addCategory = () => {
    if (form.validateFields(['newCategory'])) {
      updateSettings({ categories: appendCategory(form.values.newCategory) });
      form.getFieldProps('newCategory').onChangeText('');
      form.validateFields([]);
    }
  };

  const hasChanges = form.hasChanges || JSON.stringify(settings) !== JSON.stringify(organization);
  return { form: { ...form, hasChanges }, settings, updateSettings, addCategory };
};

export default useOrganizationForm;
