import { useTranslation } from 'react-i18next';

import { showToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useApi from './useApi';
import useWorkspace from './useWorkspace';

/** Returns functions on the PDF of a terms version. Versions are immutable, so it downloads once. */
const useTermsPdf = () => {
  const { t } = useTranslation('menu');
  const api = useApi();
  const { files, sharing } = useAdapters();
  const { directoryPath } = useWorkspace();

  const cachePdf = async (termsId) => {
    const path = `${directoryPath}/terms/${termsId}.pdf`;
    if (!(await files.hasFile(path))) {
      await files.writeBytes(path, await api.terms.downloadTermsPdf(termsId));
    }
    return path;
  };

  return {
    getPdfUri: async (termsId) => files.getUri(await cachePdf(termsId)),

    savePdf: async (termsId) => {
      const options = { mimeType: 'application/pdf', fileName: t('terms.fileName') };
      if (await sharing.saveFile(await cachePdf(termsId), options)) {
        showToast(t('terms.saved'));
      }
    },
  };
};

export default useTermsPdf;
