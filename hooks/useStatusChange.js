import { showErrorToast, showToast } from '../utils/toast';
import useAsyncAction from './useAsyncAction';

/** Returns `changeStatus(status, successText)`, which calls `update({ status })` and reports it. */
const useStatusChange = (update) =>
  useAsyncAction(
    async (status, successText) => {
      await update({ status });
      showToast(successText);
    },
    { onError: showErrorToast },
  ).run;

export default useStatusChange;
