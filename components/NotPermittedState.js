import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

const NotPermittedState = ({ title, message }) => {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon="lock-closed-outline"
      title={title ?? t('states.notPermittedTitle')}
      message={message ?? t('states.notPermittedMessage')}
    />
  );
};

export default NotPermittedState;
