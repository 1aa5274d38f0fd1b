import { useTranslation } from 'react-i18next';

import { REPORT_FORMATS } from '../utils/reports';
import { showErrorToast, showToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useExportCache from './useExportCache';
import useSession from './useSession';

/** Returns the `share` and `save` actions of a finished report. */
const useReportFile = ({ id, format, fileName }) => {
  const { t } = useTranslation('reports');
  const api = useApi();
  const { orgId } = useSession();
  const { files, sharing } = useAdapters();
  const { path, download } = useExportCache(`${id}.${format}`);
  const options = { fileName, title: fileName, mimeType: REPORT_FORMATS[format].mimeType };

  const cacheFile = async () => {
    if (!(await files.hasFile(path))) {
      await download(await api.reports.prepareFileDownload(orgId, id));
    }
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
