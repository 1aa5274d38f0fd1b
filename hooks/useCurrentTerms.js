import { getTermsCacheKey } from '../services/session/terms';
import useApi from './useApi';
import useServerResource from './useServerResource';
import useSession from './useSession';

/** Loads the terms that apply in the selected organization, from the cache when offline. */
const useCurrentTerms = () => {
  const api = useApi();
  const { orgId } = useSession();
  return useServerResource(getTermsCacheKey(orgId), () => api.terms.getCurrentTerms(orgId));
};

export default useCurrentTerms;
