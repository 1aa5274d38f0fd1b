import { useTranslation } from 'react-i18next';

import { selectTermsText } from '../utils/termsTranslation';
import { showToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useApi from './useApi';
import useWorkspace from './useWorkspace';

/** Returns functions on the PDF of `terms`. Versions are immutable, so each text downloads once. */
const useTermsPdf = () => {
  const { t } = useTranslation('menu');
  const api = useApi();
  const { files, sharing } = useAdapters();
  const { directoryPath } = useWorkspace();

  const cachePdf = async (terms) => {
    const { language } = selectTermsText(terms);
    const fileName = language ? `${terms.id}.${language}.pdf` : `${terms.id}.pdf`;
    const path = `${directoryPath}/terms/${fileName}`;
    if (!(await files.hasFile(path))) {
      await files.writeBytes(path, await api.terms.downloadTermsPdf(terms.id, language));
    }
    return path;
  };

  return {
    getPdfUri: async (terms) => files.getUri(await cachePdf(terms)),

    savePdf: async (terms) => {
      const options = { mimeType: 'application/pdf', fileName: t('terms.fileName') };
      if (await sharing.saveFile(await cachePdf(terms), options)) {
        showToast(t('terms.saved'));
      }
    },
  };
};

export default useTermsPdf;
