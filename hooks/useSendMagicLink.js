import { useTranslation } from 'react-i18next';

import useApi from './useApi';
import useSessionStore from './useSessionStore';

/**
 * Returns `sendMagicLink({ email, purpose })`, where `purpose` is `signIn`, `createAccount` or
 * `recoverAccount`. The email is the same for all three; the purpose selects what follows sign-in.
 */
const useSendMagicLink = () => {
  const { i18n } = useTranslation();
  const api = useApi();
  const setIsResettingPassword = useSessionStore((state) => state.setIsResettingPassword);

  return async ({ email, purpose }) => {
    await api.auth.sendMagicLink({ email, language: i18n.language });
    setIsResettingPassword(purpose === 'recoverAccount');
  };
};

export default useSendMagicLink;
