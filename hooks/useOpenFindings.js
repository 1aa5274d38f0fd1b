import { getCurrentDate } from '../utils/formatDate';
import usePagedQuery from './usePagedQuery';

/** Loads a project's open findings in pages, earliest due date first. */
const useOpenFindings = (projectId, { isOverdueOnly }) => {
  const dueBefore = isOverdueOnly ? getCurrentDate() : undefined;

  return usePagedQuery(
    ({ findings }, limit) => findings.listOpenFindings(projectId, { dueBefore, limit }),
    [projectId, dueBefore],
  );
};

export default useOpenFindings;
