import { useTranslation } from 'react-i18next';

import TermsDocument from '../../components/account/TermsDocument';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import Header from '../../components/Header';
import DownloadTermsButton from '../../components/menu/DownloadTermsButton';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import useCurrentTerms from '../../hooks/useCurrentTerms';

const TermsScreen = ({ navigation }) => {
  const { t } = useTranslation('menu');
  const { data: terms, isLoading, errorText, reload } = useCurrentTerms();

  const actions = terms && (
    <>
      <DownloadTermsButton variant="secondary" terms={terms} />
      <Button
        icon="document-outline"
        label={t('terms.view')}
        onPress={() => navigation.navigate('TermsPdf', { terms })}
      />
    </>
  );

  const renderTerms = () => {
    if (isLoading) return <SkeletonList hasThumbnail={false} />;
    if (!terms) return <ErrorState message={errorText} onRetry={reload} />;
    return <TermsDocument terms={terms} />;
  };

  return (
    <Screen
      header={<Header title={t('account:terms.title')} onBack={navigation.goBack} />}
      actions={actions}
    >
      {renderTerms()}
    </Screen>
  );
};

export default TermsScreen;
