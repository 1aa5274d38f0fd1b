import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ErrorState from './ErrorState';
import Header from './Header';
import NotPermittedState from './NotPermittedState';
import Screen from './Screen';
import SkeletonList from './SkeletonList';

/** Replaces a screen whose `query` is loading, failed or found nothing. `isForm` matches a form's frame. */
const PendingScreen = ({ query, title, missingTitle, isForm = false }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  const renderState = () => {
    if (query.error) return <ErrorState onRetry={query.reload} />;
    if (query.data === undefined) return <SkeletonList hasThumbnail={!isForm} />;
    return <NotPermittedState title={missingTitle} message={t('states.unavailableMessage')} />;
  };

  const exitProps = isForm ? { onClose: navigation.goBack } : { onBack: navigation.goBack };

  return <Screen header={<Header title={title} {...exitProps} />}>{renderState()}</Screen>;
};

export default PendingScreen;
