import { ApiError, NETWORK_ERROR } from '../services/api/ApiError';
import useAdapters from './useAdapters';
import useWorkspace from './useWorkspace';

// A failed transfer has a `status`, which is null without a response. A storage error has none.
const convertDownloadError = (error) => {
  if (error.status === undefined) return Object.assign(error, { code: 'storage_failed' });
  const code = error.status === null ? NETWORK_ERROR : 'service_unavailable';
  return new ApiError({ code, message: error.message, status: error.status });
};

/**
 * Returns the `path` of a report or archive on the device, and `download({ url, headers })`, which
 * writes it. A file can be hundreds of megabytes, so the device keeps only the last one.
 */
const useExportCache = (fileName) => {
  const { files } = useAdapters();
  const directoryPath = `${useWorkspace().directoryPath}/reports`;
  const path = `${directoryPath}/${fileName}`;

  const download = async (request) => {
    await files.deleteDirectory(directoryPath);
    await files.downloadFile({ ...request, path }).catch((error) => {
      throw convertDownloadError(error);
    });
  };

  return { path, download };
};

export default useExportCache;
