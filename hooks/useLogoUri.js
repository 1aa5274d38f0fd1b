import useAdapters from './useAdapters';
import useApi from './useApi';
import useServerResource from './useServerResource';
import useSession from './useSession';
import useWorkspace from './useWorkspace';

/** Returns the local URI of the logo of `template`, or null. Downloads it once per revision. */
const useLogoUri = (template) => {
  const api = useApi();
  const { orgId } = useSession();
  const { files } = useAdapters();
  const { directoryPath } = useWorkspace();
  const path = template?.hasLogo
    ? `${directoryPath}/logos/${template.id}-${Date.parse(template.updatedAt)}.png`
    : null;

  const loadUri = async () => {
    if (path === null) return null;
    if (!(await files.hasFile(path))) {
      await files.writeBytes(path, await api.templates.downloadLogo(orgId, template.id));
    }
    return files.getUri(path);
  };

  return useServerResource(null, loadUri, [path]).data;
};

export default useLogoUri;
