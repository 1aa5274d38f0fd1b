import useAsyncAction from './useAsyncAction';
import useLocalQuery from './useLocalQuery';
import useWorkspace from './useWorkspace';

/** Loads the rejected local version of row `id`, with the two ways to resolve the conflict. */
const useConflict = (id) => {
  const { conflicts } = useWorkspace();
  const { data: conflict } = useLocalQuery(() => conflicts.getConflict(id), [id]);
  const resolution = useAsyncAction((resolve) => resolve(id));

  return {
    conflict,
    errorText: resolution.errorText,
    applyLocalVersion: () => resolution.run(conflicts.applyLocalVersion),
    dismissConflict: () => resolution.run(conflicts.dismissConflict),
  };
};

export default useConflict;
