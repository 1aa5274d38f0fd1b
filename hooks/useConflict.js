import { showErrorToast } from '../utils/toast';
import useAsyncAction from './useAsyncAction';
import useLocalQuery from './useLocalQuery';
import useWorkspace from './useWorkspace';

/** Loads the rejected local version of row `id`, with the two ways to resolve the conflict. */
const useConflict = (id) => {
  const { conflicts } = useWorkspace();
  const { data: conflict } = useLocalQuery(
    (workspace) => workspace.conflicts.getConflict(id),
    [id],
  );
  const options = { onError: showErrorToast };
  const applyLocalVersion = useAsyncAction(() => conflicts.applyLocalVersion(id), options).run;
  const dismissConflict = useAsyncAction(() => conflicts.dismissConflict(id), options).run;

  return { conflict, applyLocalVersion, dismissConflict };
};

export default useConflict;
