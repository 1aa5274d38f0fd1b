import useApi from './useApi';
import useAutoReload from './useAutoReload';
import useServerResource from './useServerResource';
import useSession from './useSession';

/** Loads `{ terms, acceptances }` for the current version, again whenever the screen is focused. */
const useTermsAcceptances = () => {
  const api = useApi();
  const { orgId } = useSession();

  const resource = useServerResource(`termsAcceptances:${orgId}`, async () => {
    const [terms, acceptances] = await Promise.all([
      api.terms.getCurrentTerms(orgId),
      api.terms.listAcceptances(orgId),
    ]);
    return { terms, acceptances };
  });
  useAutoReload(resource.reload);

  return resource;
};

export default useTermsAcceptances;
