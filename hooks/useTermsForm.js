import { TEAM_FIELD_RULES } from '../utils/teamFields';
import useApi from './useApi';
import useSession from './useSession';
import useSessionStore from './useSessionStore';
import useTermsDraft from './useTermsDraft';
import useTextForm from './useTextForm';

/** A `useTextForm` that publishes `version` and `body`, and stores every edit as the draft. */
const useTermsForm = (initialTexts) => {
  const api = useApi();
  const { orgId } = useSession();
  const refreshAccount = useSessionStore((state) => state.refreshAccount);
  const { draft, storeDraft } = useTermsDraft();

  const form = useTextForm({
    rules: { version: TEAM_FIELD_RULES.termsVersion, body: TEAM_FIELD_RULES.termsBody },
    initialTexts,
    onSubmit: async (values) => {
      await api.terms.publishTerms(orgId, values);
      await storeDraft(null);
      refreshAccount();
    },
  });

  const getFieldProps = (name) => {
    const fieldProps = form.getFieldProps(name);
    const onChangeText = (text) => {
      fieldProps.onChangeText(text);
      storeDraft({ ...form.texts, [name]: text });
    };
    return { ...fieldProps, onChangeText };
  };

  return { ...form, getFieldProps, hasDraft: Boolean(draft), discardDraft: () => storeDraft(null) };
};

export default useTermsForm;
