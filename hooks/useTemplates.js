import useApi from './useApi';
import useAutoReload from './useAutoReload';
import useServerResource from './useServerResource';
import useSession from './useSession';

/** Loads the organization's report templates. The first is its default. */
const useTemplates = () => {
  const api = useApi();
  const { orgId } = useSession();
  const resource = useServerResource(`templates:${orgId}`, () =>
    api.templates.listTemplates(orgId),
  );
  useAutoReload(resource.reload);

  return resource;
};

export default useTemplates;
