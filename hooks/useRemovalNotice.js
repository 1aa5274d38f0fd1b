import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../utils/toast';
import useSession from './useSession';

/** Explains why the app left the selected organization when the user's membership ends. */
const useRemovalNotice = () => {
  const { t } = useTranslation('account');
  const { user, organization, organizations } = useSession();
  const previousOrganizationRef = useRef(null);

  useEffect(() => {
    const previous = previousOrganizationRef.current;
    previousOrganizationRef.current = organization;
    if (user && previous && !organizations.some(({ id }) => id === previous.id)) {
      showToast(t('organization.removed', { name: previous.name }), 'info');
    }
  }, [organization, organizations, t, user]);
};

export default useRemovalNotice;
