import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ErrorState from './ErrorState';
import Header from './Header';
import NotPermittedState from './NotPermittedState';
import Screen from './Screen';
import SkeletonList from './SkeletonList';

/** Replaces a screen whose `query` is loading, failed or found nothing. */
const PendingScreen = ({ query, title, missingTitle }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  const renderState = () => {
    if (query.error) return <ErrorState onRetry={query.reload} />;
    if (query.data === undefined) return <SkeletonList />;
    return <NotPermittedState title={missingTitle} message={t('states.unavailableMessage')} />;
  };

  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>{renderState()}</Screen>
  );
};

export default PendingScreen;
