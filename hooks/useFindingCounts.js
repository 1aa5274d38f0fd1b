import { getCurrentDate } from '../utils/formatDate';
import useLocalQuery from './useLocalQuery';

/** Returns a project's `{ openCount, overdueCount }`, or undefined until they have loaded. */
const useFindingCounts = (projectId) =>
  useLocalQuery(
    ({ findings }) => findings.countOpenFindings(projectId, getCurrentDate()),
    [projectId],
  ).data;

export default useFindingCounts;
