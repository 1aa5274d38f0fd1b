import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTaskQueue } from '../utils/createTaskQueue';
import { showErrorToast, showToast } from '../utils/toast';
import useApi from './useApi';
import useReportError from './useReportError';
import useSession from './useSession';

/**
 * Returns the commands of the template list. They run in call order, and each calls `reload`, then
 * shows its outcome.
 */
const useTemplateActions = (reload) => {
  const { t } = useTranslation('reports');
  const { templates } = useApi();
  const { orgId } = useSession();
  const reportError = useReportError();
  const [enqueueTask] = useState(createTaskQueue);

  const runCommand = async (sendRequest, templateId, successKey) => {
    try {
      await enqueueTask(() => sendRequest(orgId, templateId).finally(reload));
      showToast(t(successKey));
    } catch (error) {
      reportError(error);
      showErrorToast(error);
    }
  };

  return {
    duplicateTemplate: (id) => runCommand(templates.duplicateTemplate, id, 'templates.duplicated'),
    deleteTemplate: (id) => runCommand(templates.deleteTemplate, id, 'templates.deleted'),
  };
};

export default useTemplateActions;
