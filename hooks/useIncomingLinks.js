import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { parseLink } from '../services/session/links';
import { showErrorToast, showToast } from '../utils/toast';
import useAsyncAction from './useAsyncAction';
import useSessionStore from './useSessionStore';

/** Acts on the sign-in and invite links that open the app, once the stored session is known. */
const useIncomingLinks = () => {
  const { t } = useTranslation('account');
  const status = useSessionStore((state) => state.status);
  const email = useSessionStore((state) => state.email);
  const signInToken = useSessionStore((state) => state.signInToken);
  const setSignInToken = useSessionStore((state) => state.setSignInToken);
  const setInviteCode = useSessionStore((state) => state.setInviteCode);
  const redeemMagicLink = useSessionStore((state) => state.redeemMagicLink);
  const redemption = useAsyncAction(redeemMagicLink, { onError: showErrorToast });

  useEffect(() => {
    const handleUrl = (url) => {
      const link = parseLink(url);
      if (link.signInToken) setSignInToken(link.signInToken);
      if (link.inviteCode) setInviteCode(link.inviteCode);
    };
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [setInviteCode, setSignInToken]);

  const consumeSignInToken = useEffectEvent(() => {
    setSignInToken(null);
    if (status === 'signedIn') {
      showToast(t('link.alreadySignedIn', { email }), 'info');
    } else {
      redemption.run({ token: signInToken });
    }
  });

  useEffect(() => {
    if (signInToken && status !== 'starting') {
      consumeSignInToken();
    }
  }, [signInToken, status]);
};

export default useIncomingLinks;
