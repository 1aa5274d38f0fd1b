import { formatArchiveName } from '../utils/reports';
import useAdapters from './useAdapters';
import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useExportCache from './useExportCache';
import useSession from './useSession';

/** Returns the action that downloads the current archive of `event` and opens the share sheet. */
const useArchiveSharing = (event) => {
  const api = useApi();
  const { orgId } = useSession();
  const { sharing } = useAdapters();
  const fileName = formatArchiveName(event);
  // The file already has its final name, which spares the share sheet a second copy.
  const { path, download } = useExportCache(fileName);

  return useAsyncAction(async () => {
    await download(await api.reports.prepareArchiveDownload(orgId, event.id));
    await sharing.shareFile(path, { title: fileName, mimeType: 'application/zip' });
  });
};

export default useArchiveSharing;
