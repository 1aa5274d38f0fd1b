import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../utils/toast';
import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useSession from './useSession';

/** Returns the commands of the template list. Each calls `reload`, then shows its outcome. */
const useTemplateActions = (reload) => {
  const { t } = useTranslation('reports');
  const { templates } = useApi();
  const { orgId } = useSession();

  const { run } = useAsyncAction(
    async (sendRequest, templateId, successKey) => {
      await sendRequest(orgId, templateId).finally(reload);
      showToast(t(successKey));
    },
    { onError: showErrorToast },
  );

  return {
    duplicateTemplate: (id) => run(templates.duplicateTemplate, id, 'templates.duplicated'),
    deleteTemplate: (id) => run(templates.deleteTemplate, id, 'templates.deleted'),
  };
};

export default useTemplateActions;
