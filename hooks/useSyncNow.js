import { showErrorToast } from '../utils/toast';
import useAsyncAction from './useAsyncAction';
import useWorkspace from './useWorkspace';

/** The "Sync now" action. It shows a toast when the sync fails as a whole. */
const useSyncNow = () => {
  const { sync } = useWorkspace();

  return useAsyncAction(async () => {
    const { errorCode } = await sync.syncNow();
    if (errorCode) {
      showErrorToast(errorCode);
    }
  });
};

export default useSyncNow;
