import { useTranslation } from 'react-i18next';

import { ApiError, NETWORK_ERROR } from '../services/api/ApiError';
import { REPORT_FORMATS } from '../utils/reports';
import { showErrorToast, showToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useSession from './useSession';
import useWorkspace from './useWorkspace';

// A failed transfer has a `status`, which is null without a response. A storage error has none.
const convertDownloadError = (error) => {
  if (error.status === undefined) return Object.assign(error, { code: 'storage_failed' });
  const code = error.status === null ? NETWORK_ERROR : 'service_unavailable';
  return new ApiError({ code, message: error.message, status: error.status });
};

/**
 * Returns the `share` and `save` actions of a finished report. A file can be hundreds of
 * megabytes, so the device keeps only the one that it downloaded last.
 */
const useReportFile = ({ id, format, fileName }) => {
  const { t } = useTranslation('reports');
  const api = useApi();
  const { orgId } = useSession();
  const { files, sharing } = useAdapters();
  const reportDirectoryPath = `${useWorkspace().directoryPath}/reports`;
  const options = { fileName, title: fileName, mimeType: REPORT_FORMATS[format].mimeType };

  const cacheFile = async () => {
    const path = `${reportDirectoryPath}/${id}.${format}`;
    if (await files.hasFile(path)) return path;
    const request = await api.reports.prepareFileDownload(orgId, id);
    await files.deleteDirectory(reportDirectoryPath);
    await files.downloadFile({ ...request, path }).catch((error) => {
      throw convertDownloadError(error);
    });
    return path;
  };

  const shareFile = async () => sharing.shareFile(await cacheFile(), options);

  const saveFile = async () => {
    if (await sharing.saveFile(await cacheFile(), options)) showToast(t('report.saved'));
  };

  return {
    share: useAsyncAction(shareFile, { onError: showErrorToast }),
    save: useAsyncAction(saveFile, { onError: showErrorToast }),
  };
};

export default useReportFile;
