import { useTranslation } from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';

/** A failed load. `title` and `message` override the default sentences. */
const ErrorState = ({ title, message, onRetry }) => {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('actions.retry')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
};

export default ErrorState;
