import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorState from '../../components/ErrorState';
import Header from '../../components/Header';
import DownloadTermsButton from '../../components/menu/DownloadTermsButton';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import useAdapters from '../../hooks/useAdapters';
import useServerResource from '../../hooks/useServerResource';
import useTermsPdf from '../../hooks/useTermsPdf';

const TermsPdfScreen = ({ navigation, route }) => {
  const { terms } = route.params;
  const { t } = useTranslation('menu');
  const { PdfViewer } = useAdapters();
  const { getPdfUri } = useTermsPdf();
  const pdf = useServerResource(null, () => getPdfUri(terms), [terms.id]);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  const renderPdf = () => {
    if (pdf.isLoading) return <SkeletonList hasThumbnail={false} />;
    if (!pdf.data) return <ErrorState message={pdf.errorText} onRetry={pdf.reload} />;
    if (hasViewerFailed) {
      return (
        <ErrorState message={t('terms.viewerFailed')} onRetry={() => setHasViewerFailed(false)} />
      );
    }
    return <PdfViewer uri={pdf.data} onError={() => setHasViewerFailed(true)} />;
  };

  return (
    <Screen
      header={<Header title={t('terms.pdfTitle')} onBack={navigation.goBack} />}
      actions={pdf.data && <DownloadTermsButton terms={terms} />}
    >
      {renderPdf()}
    </Screen>
  );
};

export default TermsPdfScreen;
