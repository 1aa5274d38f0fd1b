import { useTranslation } from 'react-i18next';

import useAsyncAction from '../../hooks/useAsyncAction';
import useSessionStore from '../../hooks/useSessionStore';
import useSyncStatus from '../../hooks/useSyncStatus';
import Banner from '../Banner';
import ConfirmSheet from '../ConfirmSheet';

/** Confirms signing out, and warns about unsent work. Props override those of the ConfirmSheet. */
const SignOutSheet = ({ isVisible, onReviewUnsent, ...sheetProps }) => {
  const { t } = useTranslation('account');
  const { unsentCount, isLoading } = useSyncStatus();
  const signOut = useAsyncAction(useSessionStore((state) => state.signOut));
  const hasUnsentWork = unsentCount > 0;

  return (
    <ConfirmSheet
      isVisible={isVisible && !isLoading}
      title={t('signOut.title')}
      message={t(hasUnsentWork ? 'signOut.unsentMessage' : 'signOut.message')}
      confirmLabel={t(hasUnsentWork ? 'signOut.confirmAnyway' : 'signOut.confirm')}
      isDestructive={hasUnsentWork}
      isLoading={signOut.isRunning}
      error={signOut.errorText}
      onConfirm={signOut.run}
      {...sheetProps}
    >
      {hasUnsentWork && (
        <Banner
          tone="warning"
          message={t('signOut.unsentWarning', { count: unsentCount })}
          actionLabel={t('signOut.review')}
          onAction={onReviewUnsent}
        />
      )}
    </ConfirmSheet>
  );
};

export default SignOutSheet;
