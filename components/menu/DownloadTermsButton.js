import { useTranslation } from 'react-i18next';

import useAsyncAction from '../../hooks/useAsyncAction';
import useTermsPdf from '../../hooks/useTermsPdf';
import { showErrorToast } from '../../utils/toast';
import Button from '../Button';

/** Saves a copy of the terms PDF outside the app. */
const DownloadTermsButton = ({ terms, variant }) => {
  const { t } = useTranslation('menu');
  const download = useAsyncAction(useTermsPdf().savePdf, { onError: showErrorToast });

  return (
    <Button
      variant={variant}
      icon="download-outline"
      label={t('terms.download')}
      isLoading={download.isRunning}
      onPress={() => download.run(terms)}
    />
  );
};

export default DownloadTermsButton;
